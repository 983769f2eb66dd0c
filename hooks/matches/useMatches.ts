import { partnerIn } from '@/domain/chat/match';
import type { Match } from '@/domain/chat/records';
import type { Card } from '@/domain/member/card';
import { fold } from '@/domain/text';
import { useCards } from '@/hooks/member/useCards';
import { useMe } from '@/hooks/session/useMe';
import { useMatchList } from './useMatchList';

export interface MatchEntry {
  match: Match;
  /** Missing when it could not be loaded. */
  card: Card | undefined;
}

/** New matches and conversations, each with the other person's card, narrowed by name. */
export function useMatches(search: string) {
  const me = useMe();
  const wanted = fold(search);
  const fresh = useMatchList('new', { whole: wanted !== '' });
  const started = useMatchList('started', { whole: wanted !== '' });
  const lists = [fresh.query, started.query];
  // Waiting for both lists lets one call bring every card.
  const all = fresh.query.data && started.query.data?.concat(fresh.query.data);
  const cards = useCards(all?.map((match) => partnerIn(match, me.id)) ?? []);
  const cardsOnTheWay = cards.isPending && !cards.isPaused && !cards.error;

  const entriesOf = (matches: Match[] = []): MatchEntry[] =>
    matches
      .map((match) => ({ match, card: cards.data?.get(partnerIn(match, me.id)) }))
      .filter(
        ({ card }) => (card || !cardsOnTheWay) && fold(card?.firstName ?? '').includes(wanted),
      );
  const newMatches = entriesOf(all && fresh.query.data);
  const conversations = entriesOf(all && started.query.data);
  const isGrowing = lists.some((list) => list.isPlaceholderData && list.isFetching);

  return {
    newMatches,
    conversations,
    moreNewMatches: fresh.loadMore,
    moreConversations: started.loadMore,
    /** Has data once an empty list really is empty. */
    query: {
      data: cardsOnTheWay || isGrowing ? undefined : all,
      error: fresh.query.error ?? started.query.error,
      isPaused: lists.some((list) => list.isPaused),
      refetch: () => lists.forEach((list) => void list.refetch()),
    },
  };
}
