import { HistoryList } from '@/components/moderation/HistoryList';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/server/useCall';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function MemberHistory({ userId }: { userId: string }) {
  const isOwn = useMe().id === userId;
  const history = useCall('moderation.history', isOwn ? null : { userId }, { staleTime: 0 });
  return (
    <>
      <SectionLabel title={t('moderation.history.title')} />
      {isOwn ? (
        <Text tone="muted">{t('errors.ownHistory')}</Text>
      ) : (
        <QueryState query={history} skeleton={<SkeletonRows count={2} avatar={36} />}>
          {(lines) => <HistoryList lines={lines} />}
        </QueryState>
      )}
    </>
  );
}
