import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { DeletionSteps } from '@/components/account/DeletionSteps';
import { ForfeitWarning } from '@/components/account/ForfeitWarning';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function ConfirmDeletion() {
  const ending = useMe().user.phone?.slice(-4);
  const { plan, ask, busy } = useDeleteAccount();
  return (
    <Screen
      scroll
      header={<Header title={t('account.delete.title')} back="/" />}
      footer={
        <>
          <Button
            variant="danger"
            label={t('account.delete.action')}
            loading={busy}
            onPress={ask}
          />
          <Text variant="small" tone="muted" align="center">
            {ending ? t('account.delete.which', { ending }) : t('account.delete.whichApple')}
          </Text>
        </>
      }
    >
      <Question title={t('account.delete.heading')} hint={t('account.delete.intro')} />
      {plan && <ForfeitWarning tier={plan.tier} />}
      <DeletionSteps />
      <ListGroup>
        <ListRow
          icon={Download}
          title={t('account.delete.exportFirst')}
          onPress={() => router.push('/export')}
        />
      </ListGroup>
    </Screen>
  );
}
