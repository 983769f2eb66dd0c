import {
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unique } from '@/domain/lists';
import { MINUTE } from '@/domain/time';
import { loadCard, type KnownCard } from '@/services/memberCards';
import { keeping } from '@/services/queryClient';

const cardQuery = (id: string | null | undefined, staleTime: number) =>
  queryOptions({
    queryKey: ['members.cards', id],
    queryFn: id ? () => loadCard(id) : skipToken,
    staleTime,
    ...keeping('recent'),
  });

/** One member's card, checked again whenever it is shown. Its data is null if they are not available. */
export const useCard = (id: string | null | undefined) => useQuery(cardQuery(id, 0));

function combine(queries: UseQueryResult<KnownCard | null>[]) {
  const cards = queries.flatMap(({ data }) => data ?? []);
  const isPending = queries.some((query) => query.data === undefined);
  return {
    data:
      isPending && cards.length === 0 ? undefined : new Map(cards.map((card) => [card.id, card])),
    isPending,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** The cards of those who are available, by id. A list that grows asks only for its new members. */
export const useCards = (ids: string[]) =>
  useQueries({ queries: unique(ids).map((id) => cardQuery(id, 10 * MINUTE)), combine });
