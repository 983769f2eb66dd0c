import { useState } from 'react';
import { CARDS_PER_CALL, type Card } from '@/domain/member/card';
import type { DirectMessage } from '@/domain/pair/records';
import { holdsHiddenWord } from '@/domain/requests/hiddenWords';
import { useCards } from '@/hooks/member/useCards';
import { usePreferences } from '@/hooks/notifications/usePreferences';
import { useLiveList } from '@/hooks/server/useLive';
import { useMe } from '@/hooks/session/useMe';

export interface ReceivedRequest extends DirectMessage {
  sender: Card;
}

/** The requests that await an answer, newest first and live. It asks for nobody's card. */
function useWaiting() {
  const { id } = useMe();
  const [limit, setLimit] = useState(CARDS_PER_CALL);
  const waiting = useLiveList<DirectMessage>(
    {
      collection: 'directMessages',
      where: [
        ['toId', '==', id],
        ['status', '==', 'pending'],
        ['withheld', '==', false],
      ],
      orderBy: ['sentAt', 'desc'],
      limit,
    },
    { keep: limit === CARDS_PER_CALL ? 'recent' : undefined, keepPrevious: true },
  );
  const { query: chosen, preferences } = usePreferences();
  return {
    requests: waiting.data ?? [],
    queries: [waiting, chosen],
    isHidden: ({ text }: DirectMessage) => holdsHiddenWord(text, preferences.hiddenWords),
    loadMore() {
      if (waiting.data?.length === limit) setLimit(limit + CARDS_PER_CALL);
    },
  };
}

const areLoaded = (queries: { data: unknown }[]) => queries.every(({ data }) => data !== undefined);

/** The waiting requests with their senders, without those whose sender is hidden. */
export function useRequests() {
  const { requests, queries, isHidden, loadMore } = useWaiting();
  const senders = useCards(requests.map(({ fromId }) => fromId));

  const sorted: Record<'shown' | 'hidden', ReceivedRequest[]> = { shown: [], hidden: [] };
  for (const request of requests) {
    const sender = senders.data?.get(request.fromId);
    if (sender) sorted[isHidden(request) ? 'hidden' : 'shown'].push({ ...request, sender });
  }

  const parts = [...queries, senders];
  return {
    query: {
      data: areLoaded(parts) ? sorted : undefined,
      error: parts.find(({ error }) => error)?.error ?? null,
      isPaused: parts.some(({ isPaused }) => isPaused),
      refetch: () => Promise.all(parts.map((part) => part.refetch())),
    },
    loadMore,
  };
}

export function useRequestCount(): number {
  const { requests, queries, isHidden } = useWaiting();
  return areLoaded(queries) ? requests.filter((request) => !isHidden(request)).length : 0;
}

export function useRequestFrom(senderId: string): ReceivedRequest | undefined {
  const request = useWaiting().requests.find(({ fromId }) => fromId === senderId);
  const sender = useCards(request ? [senderId] : []).data?.get(senderId);
  return request && sender && { ...request, sender };
}
