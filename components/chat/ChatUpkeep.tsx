import { useEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { partnerIn } from '@/domain/chat/match';
import { unique } from '@/domain/lists';
import { useMatch } from '@/hooks/chat/useMatch';
import { useRecentMatches } from '@/hooks/matches/useMatchList';
import { useMe } from '@/hooks/session/useMe';
import { deliverOutbox } from '@/services/chat/delivery';
import { cachedChatIds, uncacheMatchesExcept, uncacheMessages } from '@/services/chat/forget';
import { useChatDrafts } from '@/store/chatDrafts';
import { useOutbox } from '@/store/outbox';

/** On every screen of a member's app, sends what waits in the outbox and erases chats that end. */
export function ChatUpkeep() {
  const me = useMe();
  const recent = useRecentMatches();
  const { items } = useOutbox();
  const drafted = useChatDrafts(useShallow((drafts) => Object.keys(drafts)));

  useEffect(() => deliverOutbox(), [items]);
  useEffect(() => {
    if (recent) uncacheMatchesExcept(recent.map((match) => partnerIn(match, me.id)));
  }, [recent, me.id]);

  return unique([...cachedChatIds(), ...drafted, ...items.map(({ matchId }) => matchId)])
    .filter((id) => recent?.every((match) => match.id !== id))
    .map((id) => <UnlistedChat key={id} id={id} />);
}

/** A chat that is not among the recent ones has either ended or grown old. Its match tells which. */
function UnlistedChat({ id }: { id: string }) {
  const isOld = Boolean(useMatch(id).data);
  useEffect(() => {
    if (isOld) uncacheMessages(id, 'inactive');
  }, [isOld, id]);
  return null;
}
