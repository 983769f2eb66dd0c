import { useEffect, useState } from 'react';
import { isRefusal } from '@/domain/errors';
import type { KnownCard } from '@/services/memberCards';
import { dropFromDeck, useDeck } from '@/store/deck';
import { useCard } from './useCards';

/** A member's profile. One opened from the deck shows at once, and is placed as its card was. */
export function useProfileView(id: string, from: string | undefined) {
  const { data: known, error, isPaused, refetch } = useCard(id);
  const [dealt] = useState(() =>
    from === 'discover' ? useDeck.getState().cards.find((card) => card.id === id) : undefined,
  );
  const isGone = known === null || isRefusal(error, 'invalidInput');
  useEffect(() => {
    if (isGone) dropFromDeck(id);
  }, [isGone, id]);

  const card: KnownCard | null | undefined = dealt
    ? {
        matched: false,
        approachable: true,
        ...dealt,
        ...known,
        km: dealt.km,
        visiting: dealt.visiting,
      }
    : known;
  return { data: isGone ? null : card, error, isPaused, refetch, inDeck: dealt !== undefined };
}
