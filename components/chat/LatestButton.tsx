import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { radius, shadows, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

/** The way back down a chat. It says how many messages have come meanwhile. */
export function LatestButton({ count, onPress }: { count: number; onPress: () => void }) {
  const styles = useStyles();
  const button = { icon: ArrowDown, onPress, style: styles.floating };
  return count > 0 ? (
    <Button {...button} variant="secondary" size="small" label={t('chat.newMessages', { count })} />
  ) : (
    <IconButton {...button} label={t('chat.toLatest')} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  floating: {
    ...shadows.raised,
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
