import { router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-round-x';
import { MemberProfile } from '@/components/member/MemberProfile';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius } from '@/constants/theme';
import { useProfileView } from '@/hooks/member/useProfileView';
import { t } from '@/i18n';

export function MemberScreen() {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const view = useProfileView(id, from);
  if (view.data) {
    return <MemberProfile card={view.data} inDeck={view.inDeck} passed={from === 'secondChance'} />;
  }

  const skeleton = (
    <>
      <Skeleton height={440} radius={radius.lg} />
      <Skeleton height={150} />
    </>
  );
  return (
    <Screen header={<Header back="/discover" />}>
      <QueryState query={view} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={UserX}
            title={t('member.unavailable.title')}
            message={t('member.unavailable.message')}
            action={{
              label: t('member.unavailable.action'),
              onPress: () => router.dismissTo('/discover'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
