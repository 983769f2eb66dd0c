import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function NotFound() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
