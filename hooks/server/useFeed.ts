import { useEffect } from 'react';
import type { Feed, Revision } from '@/domain/feeds';
import type { OperationName } from '@/services/api';
import { refresh } from './useCall';
import { useLiveDocument } from './useLive';

/** Keeps an operation's replies live, by asking again whenever the feed's revision mark moves. */
export function useFeed(feed: Feed | null, name: OperationName): void {
  const count = useLiveDocument<Revision>(feed && `revisions/${feed}`).data?.count;
  useEffect(() => {
    if (count !== undefined) void refresh(name);
  }, [count, name]);
}
