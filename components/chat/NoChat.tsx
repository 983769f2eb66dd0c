import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { useMatch } from '@/hooks/chat/useMatch';
import { leaveChat } from '@/hooks/chat/useUnmatch';
import { t } from '@/i18n';

/** Stands in for a chat that is loading, did not load, or has ended. */
export function NoChat({ query }: { query: ReturnType<typeof useMatch> }) {
  return (
    <Screen padded={false} header={<Header back="/matches" />}>
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {() => (
          <EmptyState
            icon={MessageCircleOff}
            title={t('chat.ended.title')}
            message={t('chat.ended.message')}
            action={{ label: t('chat.ended.action'), onPress: leaveChat }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
