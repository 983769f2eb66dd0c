import { useMemo, useState } from 'react';
import type { Match } from '@/domain/chat/records';
import { useLiveList } from '@/hooks/server/useLive';
import { useMe } from '@/hooks/session/useMe';
import { matchesOf } from '@/services/chat/sources';

const FIRST_PAGE = 25;

/** The latest first, live. Only the first page is kept on the device. `whole` pages to the end. */
export function useMatchList(kind: 'new' | 'started', { whole = false } = {}) {
  const { id } = useMe();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useLiveList<Match>(matchesOf(id, kind === 'started', limit), {
    keep: limit === FIRST_PAGE ? 'always' : undefined,
    keepPrevious: true,
  });
  const hasMore = query.data?.length === limit;
  // A longer list is read afresh. Doubling keeps the cost in step with what is shown.
  const loadMore = () => {
    if (hasMore) setLimit(2 * limit);
  };
  if (whole) loadMore();
  return { query, loadMore };
}

/** The first page of both lists, which every screen of a member's app shares. */
export function useRecentMatches(): Match[] | undefined {
  const fresh = useMatchList('new').query.data;
  const started = useMatchList('started').query.data;
  return useMemo(() => fresh && started && [...fresh, ...started], [fresh, started]);
}
