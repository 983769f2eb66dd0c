import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useDeletion } from '@/store/deletion';

function finish() {
  useDeletion.setState({ farewell: null });
  router.replace('/welcome');
}

export function Farewell({ hadPlan }: { hadPlan: boolean }) {
  return (
    <Screen plum footer={<Button label={t('common.done')} onPress={finish} />}>
      <EmptyState
        icon={DoorOpen}
        title={t('account.delete.done.title')}
        message={t('account.delete.done.message')}
      />
      {hadPlan && <Banner icon={Crown} message={t('account.delete.done.plan')} />}
    </Screen>
  );
}
