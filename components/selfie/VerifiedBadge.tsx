import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

export const VerifiedBadge = () => (
  <Pill icon={BadgeCheck} tone="primary" label={t('selfie.badge')} style={styles.badge} />
);

/** For the corner of a photo that has no room for the word. */
export const VerifiedMark = () => (
  <View accessible role="img" aria-label={t('selfie.badge')} style={[styles.badge, styles.mark]}>
    <IconTile round icon={BadgeCheck} tone="onPhoto" size={32} />
  </View>
);

const styles = StyleSheet.create({
  badge: { pointerEvents: 'none' },
  mark: { alignSelf: 'flex-start', margin: space.md },
});
