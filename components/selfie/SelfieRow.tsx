import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { ListRow } from '@/components/ui/ListRow';
import { selfieStage } from '@/domain/selfie/check';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function SelfieRow() {
  const stage = selfieStage(useMe().user);
  return (
    <ListRow
      icon={BadgeCheck}
      title={t(`selfie.${stage}.row`)}
      subtitle={t(`selfie.${stage}.hint`)}
      onPress={() => router.push('/selfie')}
    />
  );
}
