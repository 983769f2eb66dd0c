import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useState } from 'react';
import { Replies } from '@/components/lounge/Replies';
import { ReplyComposer } from '@/components/lounge/ReplyComposer';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { isRefusal } from '@/domain/errors';
import type { PostView } from '@/domain/lounge/post';
import { useLoungePages } from '@/hooks/lounge/useLoungePages';
import { usePostMarks } from '@/hooks/lounge/usePostMarks';
import { t } from '@/i18n';

export function Thread({ id }: { id: string }) {
  const pages = useLoungePages('lounge.thread', { threadId: id });
  const [sentId, setSentId] = useState<string>();
  const isGone = isRefusal(pages.query.error, 'postUnavailable', 'invalidInput');
  const thread = isGone ? undefined : pages.query.data?.thread;

  return (
    <Screen
      padded={!thread}
      header={
        <Header
          back="/lounge"
          title={t(thread ? `lounge.topics.${thread.topic}` : 'lounge.title')}
          actions={thread && <FollowChip thread={thread} />}
        />
      }
      footer={thread && <ReplyComposer thread={thread} onSent={setSentId} />}
    >
      {isGone ? (
        <EmptyState
          icon={MessageSquareOff}
          title={t('lounge.thread.unavailable')}
          message={t('lounge.thread.unavailableMessage')}
          action={{ label: t('lounge.thread.back'), onPress: () => router.dismissTo('/lounge') }}
        />
      ) : (
        <QueryState
          query={pages.query}
          skeleton={[68, 180, 140].map((height) => (
            <Skeleton key={height} height={height} />
          ))}
        >
          {(data) => (
            <Replies
              {...data}
              sentId={sentId}
              onEarlier={pages.query.hasNextPage ? pages.loadMore : undefined}
              loadingEarlier={pages.query.isFetchingNextPage}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function FollowChip({ thread }: { thread: PostView }) {
  return (
    <Chip
      role="switch"
      icon={thread.following ? BellRing : Bell}
      label={t(thread.following ? 'lounge.thread.following' : 'lounge.thread.follow')}
      selected={thread.following}
      onPress={usePostMarks(thread).toggleFollowing}
    />
  );
}
