import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { memberItem, MOST_HELD, withNextAd } from '@/domain/discover/deck';
import { SECOND } from '@/domain/time';
import { useMe } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { call } from '@/services/api';
import { addPage, startDeck, useDeck } from '@/store/deck';
import { useSwipes } from '@/store/swipes';
import { useBrowsing } from './useBrowsing';

// Enough for the fastest thumb to keep swiping while the next page and its photos arrive.
const REFILL_AT = 12;
const LOOK_FOR_NEWCOMERS_EVERY = 60 * SECOND;

function heldIds(): string[] {
  const dealt = useDeck.getState().cards.map(({ id }) => id);
  const unsent = useSwipes.getState().unsent.map(({ swipe }) => swipe.toId);
  return [...dealt, ...unsent].slice(0, MOST_HELD);
}

/** Everything that decides who is dealt. When it changes, the deck starts over. */
function useScope(): string | null {
  const { data: profile } = useMyProfile();
  const { filters, visiting } = useBrowsing();
  if (!profile) return null;
  const { gender, interestedIn, homeLat, homeLng, overrideLat, overrideLng } = profile;
  const position = visiting ? [overrideLat, overrideLng] : [homeLat, homeLng];
  const { goal, children, faith, interests } = profile.intentions;
  const rankedBy = [goal, children, faith, interests, profile.education];
  return JSON.stringify([filters, position, gender, interestedIn, rankedBy]);
}

/** Keeps the deck filled. Its data is the deck from the top down, with the next ad in its place. */
export function useDealing() {
  const { tier } = useMe();
  const { filters } = useBrowsing();
  const profile = useMyProfile();
  const scope = useScope();
  const deck = useDeck();
  const focused = useIsFocused();
  useEffect(() => startDeck(scope), [scope]);

  const page = useQuery({
    queryKey: ['discover.page', deck.deal],
    async queryFn() {
      addPage(deck.deal, await call('discover.page', { filters, heldIds: heldIds() }));
      return null;
    },
    enabled: scope !== null && scope === deck.scope && deck.more && deck.cards.length <= REFILL_AT,
    gcTime: 0,
  });
  const { error, isPaused, isFetching, refetch } = scope === null ? profile : page;

  const isSpent = deck.cards.length === 0 && !deck.more;
  useEffect(() => {
    if (!isSpent || !focused) return;
    void refetch();
    const timer = setInterval(() => refetch(), LOOK_FOR_NEWCOMERS_EVERY);
    return () => clearInterval(timer);
  }, [isSpent, focused, refetch]);

  const members = deck.cards.map(memberItem);
  const items = tier === 'free' ? withNextAd(members, deck) : members;
  const data = items.length > 0 || isSpent ? items : undefined;
  return { data, error, isPaused, isFetching, refetch };
}
