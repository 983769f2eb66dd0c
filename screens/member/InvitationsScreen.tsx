import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { HowItWorks } from '@/components/vouching/HowItWorks';
import { InvitationList } from '@/components/vouching/InvitationList';
import { InvitationSheet } from '@/components/vouching/InvitationSheet';
import { useCall } from '@/hooks/server/useCall';
import { t } from '@/i18n';

const SKELETON = (
  <>
    <Skeleton height={74} />
    <Skeleton height={190} />
  </>
);

export function InvitationsScreen() {
  const query = useCall('vouching.mine', {});
  const [writing, setWriting] = useState(false);
  const footer = Boolean(query.data?.left) && (
    <Button icon={PenLine} label={t('vouching.write.action')} onPress={() => setWriting(true)} />
  );
  return (
    <Screen scroll header={<Header title={t('vouching.title')} back="/profile" />} footer={footer}>
      <Question title={t('vouching.heading')} hint={t('vouching.message')} />
      <QueryState query={query} skeleton={SKELETON}>
        {(mine) => (
          <>
            <InvitationList {...mine} />
            {mine.items.length === 0 && <HowItWorks />}
          </>
        )}
      </QueryState>
      <InvitationSheet visible={writing} onClose={() => setWriting(false)} />
    </Screen>
  );
}
