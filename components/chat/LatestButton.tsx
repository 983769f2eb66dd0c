import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { radius, shadows, space } from '@/constants/theme';
import { t } from '@/i18n';

/** The way back down a chat. It says how many messages have come meanwhile. */
export function LatestButton({ count, onPress }: { count: number; onPress: () => void }) {
  const button = { icon: ArrowDown, onPress, style: styles.floating };
  return count > 0 ? (
    <Button {...button} size="small" label={t('chat.newMessages', { count })} />
  ) : (
    <IconButton {...button} label={t('chat.toLatest')} />
  );
}

const styles = StyleSheet.create({
  floating: {
    ...shadows.raised,
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});
