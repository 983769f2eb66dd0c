import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { DetailPage } from '@/components/console/DetailPage';
import { OverseenPost } from '@/components/lounge/OverseenPost';
import { summaryOf, wordsOf } from '@/components/lounge/wording';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { space } from '@/constants/theme';
import type { ShownPost } from '@/domain/lounge/post';
import { hasAccess } from '@/domain/member/access';
import { useChange } from '@/hooks/server/useChange';
import { usePages } from '@/hooks/server/usePages';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function OverseenThread({ thread }: { thread: ShownPost }) {
  const { id: postId, pinned, locked, replyCount } = thread;
  const { query, loadMore } = usePages('lounge.oversee', { threadId: postId });
  const pin = useChange('lounge.pin', { refreshes: ['lounge.oversee'] });
  const lock = useChange('lounge.lock', { refreshes: ['lounge.oversee'] });

  const controls = hasAccess(useMe(), 'reviewer') && (
    <View style={styles.controls}>
      <Button
        variant="secondary"
        icon={Pin}
        label={t(pinned ? 'lounge.staff.unpin' : 'lounge.staff.pin')}
        loading={pin.isPending}
        onPress={() => pin.mutate({ postId, on: !pinned })}
      />
      <Button
        variant="secondary"
        icon={Lock}
        label={t(locked ? 'lounge.staff.unlock' : 'lounge.staff.lock')}
        loading={lock.isPending}
        onPress={() => lock.mutate({ postId, on: !locked })}
      />
    </View>
  );

  return (
    <DetailPage title={wordsOf(thread).title} subtitle={summaryOf(thread)} footer={controls}>
      {thread.author !== 'gone' && <OverseenPost post={thread} />}
      <SectionLabel title={t('lounge.replies', { count: replyCount })} />
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('lounge.thread.earlier')}
          loading={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {({ items }) =>
          items.map((reply) => <OverseenPost key={reply.id} post={reply} />).reverse()
        }
      </QueryState>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.md },
});
