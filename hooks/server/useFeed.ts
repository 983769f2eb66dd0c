import { useEffect, useRef } from 'react';
import type { Feed, Revision } from '@/domain/feeds';
import { SECOND } from '@/domain/time';
import type { OperationName } from '@/services/api';
import { serverNow } from '@/services/clock';
import { recheck, refresh } from './useCall';
import { useLiveDocument } from './useLive';

// The reply that a screen opens with is sure to include a change this old.
const LONG_AGO = 30 * SECOND;

/** Keeps an operation's replies live, by asking again whenever the feed's revision mark moves. */
export function useFeed(feed: Feed | null, name: OperationName): void {
  const revision = useLiveDocument<Revision>(feed && `revisions/${feed}`).data;
  const isFollowing = useRef(false);

  useEffect(() => {
    if (feed) void recheck(name);
  }, [feed, name]);

  useEffect(() => {
    const isOldNews = !isFollowing.current && revision && serverNow() > revision.movedAt + LONG_AGO;
    if (revision && !isOldNews) void refresh(name);
    isFollowing.current = revision !== undefined;
  }, [revision, name]);
}
