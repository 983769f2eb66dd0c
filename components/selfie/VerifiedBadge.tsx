import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/i18n';

export const VerifiedBadge = () => (
  <Pill icon={BadgeCheck} tone="primary" label={t('selfie.badge')} />
);
