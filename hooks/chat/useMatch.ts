import { useEffect } from 'react';
import type { Match } from '@/domain/chat/records';
import { useRecentMatches } from '@/hooks/matches/useMatchList';
import { useLiveDocument } from '@/hooks/server/useLive';
import { forgetChat } from '@/services/chat/forget';
import { matchPath } from '@/services/chat/sources';

// The id comes from a link, and Firestore throws on a path that it cannot read.
const PAIR_OF_IDS = /^[\da-z-]{1,36}_[\da-z-]{1,36}$/;

/** A match, live. Once it has ended its data is null, and its chat is erased from the device. */
export function useMatch(id: string) {
  const path = PAIR_OF_IDS.test(id) ? matchPath(id) : null;
  const listed = useRecentMatches()?.find((match) => match.id === id);
  const { data = listed, error, isPaused, refetch } = useLiveDocument<Match>(path);
  const hasEnded = path === null || data === null;

  useEffect(() => {
    if (hasEnded) forgetChat(id);
  }, [hasEnded, id]);

  return { data: hasEnded ? null : data, error, isPaused, refetch };
}
