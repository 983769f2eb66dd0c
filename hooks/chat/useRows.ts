import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { hasArrived } from '@/domain/chat/outgoing';
import type { Message } from '@/domain/chat/records';
import { rowsOf } from '@/domain/chat/rows';
import { useMe } from '@/hooks/session/useMe';
import { discardOutgoing } from '@/services/chat/outbox';
import { useOutbox } from '@/store/outbox';

const dayOf = (at: number) => new Date(at).toDateString();

/** The messages, followed by the outbox. A message leaves the outbox only once the chat shows it. */
export function useRows(matchId: string, messages: Message[] | undefined) {
  const me = useMe();
  const outbox = useOutbox(
    useShallow(({ items }) => items.filter((item) => item.matchId === matchId)),
  );
  useEffect(() => {
    if (messages) discardOutgoing((item) => outbox.includes(item) && hasArrived(item, messages));
  }, [messages, outbox]);
  return useMemo(() => rowsOf(messages ?? [], outbox, me.id, dayOf), [messages, outbox, me.id]);
}
