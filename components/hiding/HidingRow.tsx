import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function HidingRow() {
  return (
    <ListRow
      icon={EyeOff}
      title={t('hiding.title')}
      subtitle={t('hiding.count', { count: useMe().user.hiddenNumbers.length })}
      onPress={() => router.push('/settings/people-i-know')}
    />
  );
}
