import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface EmptySlotProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  label: string;
  hideLabel?: boolean;
}

/** The place of a photo or a prompt that is still to be added. */
export function EmptySlot({ label, hideLabel, onPress, style }: EmptySlotProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.slot, style]}>
      <Icon icon={Plus} size={24} tone="accent" />
      {!hideLabel && (
        <Text variant="bodyStrong" tone="accent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 96,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.accent}66`,
    backgroundColor: colors.accentTint,
  },
}));
