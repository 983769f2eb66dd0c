import { unreadIn } from '@/domain/chat/match';
import { useRequestCount } from '@/hooks/requests/useRequests';
import { useMe } from '@/hooks/session/useMe';
import { useRecentMatches } from './useMatchList';

/** How many people are waiting to be read: in conversations and in requests. */
export function useMatchesBadge(): number {
  const { id } = useMe();
  const unread = useRecentMatches()?.filter((match) => unreadIn(match, id) > 0) ?? [];
  return unread.length + useRequestCount();
}
