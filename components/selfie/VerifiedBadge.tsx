import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, type ViewProps } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/i18n';

export const VerifiedBadge = ({ style }: Pick<ViewProps, 'style'>) => (
  <Pill icon={BadgeCheck} tone="primary" label={t('selfie.badge')} style={[styles.badge, style]} />
);

const styles = StyleSheet.create({ badge: { pointerEvents: 'none' } });
