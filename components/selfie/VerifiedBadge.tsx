import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/i18n';

export const VerifiedBadge = () => (
  <Pill icon={BadgeCheck} tone="primary" label={t('selfie.badge')} style={styles.badge} />
);

/** For where there is no room for the word. */
export const VerifiedMark = ({ style }: Pick<ViewProps, 'style'>) => (
  <View accessible role="img" aria-label={t('selfie.badge')} style={[styles.badge, style]}>
    <IconTile round icon={BadgeCheck} tone="accent" size={28} />
  </View>
);

const styles = StyleSheet.create({
  badge: { pointerEvents: 'none' },
});
