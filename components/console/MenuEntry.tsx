import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { Queue } from '@/domain/staff/queues';
import { useQueueLength } from '@/hooks/console/useQueueLength';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';
import { closeConsoleMenu } from '@/store/consoleMenu';

interface MenuEntryProps {
  label: string;
  icon: LucideIcon;
  queue?: Queue;
  current?: boolean;
  onPress: () => void;
}

export function MenuEntry({ label, icon, queue, current, onPress }: MenuEntryProps) {
  const styles = useStyles();
  const { count, figure } = useQueueLength(queue);
  const tone = current ? 'accent' : 'muted';
  return (
    <Touchable
      aria-label={count > 0 ? t('console.withCount', { label, figure }) : label}
      aria-current={current}
      onPress={() => {
        closeConsoleMenu();
        if (!current) onPress();
      }}
      style={[styles.entry, current && styles.current]}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Text variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
      {count > 0 && <Text tone={tone}>{figure}</Text>}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  current: { backgroundColor: colors.surfaceAlt },
  label: { flex: 1 },
}));
