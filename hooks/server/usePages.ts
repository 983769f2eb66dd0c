import { useInfiniteQuery } from '@tanstack/react-query';
import type { Cursor, Page } from '@/domain/paging';
import { call, type InputOf, type OperationName, type ReplyOf } from '@/services/api';

type Paged<Name extends OperationName> = ReplyOf<Name> & Page<unknown>;
export type ItemOf<Name extends OperationName> =
  ReplyOf<Name> extends Page<infer Item> ? Item : never;

/** Reads an operation that takes `after` and answers with a `Page`. Its data is the first reply, with the items of all. */
export function usePages<Name extends OperationName>(
  name: Name,
  input: InputOf<Name> & object,
  options: { enabled?: boolean; staleTime?: number } = {},
) {
  const query = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) => call(name, { ...input, after: pageParam }) as Promise<Paged<Name>>,
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) =>
      ({ ...pages[0], items: pages.flatMap(({ items }) => items) }) as ReplyOf<Name>,
    ...options,
  });
  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A list reaches its end only once, so this waits out a refresh instead of being dropped.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  return { query, loadMore };
}
