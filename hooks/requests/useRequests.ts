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

/** The requests that await an answer, newest first and live, without those whose sender is hidden. */
export function useRequests() {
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
  const senders = useCards(waiting.data?.map(({ fromId }) => fromId) ?? []);
  const { query: chosen, preferences } = usePreferences();

  const sorted: Record<'shown' | 'hidden', ReceivedRequest[]> = { shown: [], hidden: [] };
  for (const request of waiting.data ?? []) {
    const sender = senders.data?.get(request.fromId);
    const isHidden = holdsHiddenWord(request.text, preferences.hiddenWords);
    if (sender) sorted[isHidden ? 'hidden' : 'shown'].push({ ...request, sender });
  }

  const parts = [waiting, senders, chosen];
  return {
    query: {
      data: parts.every(({ data }) => data !== undefined) ? sorted : undefined,
      error: parts.find(({ error }) => error)?.error ?? null,
      isPaused: parts.some(({ isPaused }) => isPaused),
      refetch: () => Promise.all(parts.map((part) => part.refetch())),
    },
    loadMore() {
      if (waiting.data?.length === limit) setLimit(limit + CARDS_PER_CALL);
    },
  };
}

export const useRequestCount = () => useRequests().query.data?.shown.length ?? 0;

export function useRequestFrom(senderId: string): ReceivedRequest | undefined {
  const { shown = [], hidden = [] } = useRequests().query.data ?? {};
  return [...shown, ...hidden].find(({ fromId }) => fromId === senderId);
}
