import { hashKey } from '@tanstack/react-query';
import { Refusal } from '@/domain/errors';
import { isDenied, loadFirestore, withinTimeLimit } from './documents';
import type { Source } from './firestore';
import { queryClient } from './queryClient';

interface Listener {
  firstWord: Promise<void>;
  stop?: () => void;
}

const listeners = new Map<string, Listener>();

export const liveKey = (source: Source | null) => ['live', source] as const;

// A listener lasts as long as something on screen reads its query.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' || (type === 'observerRemoved' && query.getObserversCount() === 0)) {
    listeners.get(query.queryHash)?.stop?.();
    listeners.delete(query.queryHash);
  }
});

function startListener(listen: typeof import('./firestore').listen, source: Source): Listener {
  const queryKey = liveKey(source);
  let stop: Listener['stop'];
  const firstWord = new Promise<void>((resolve, reject) => {
    const deliver = (data: unknown) => {
      queryClient.setQueryData(queryKey, data);
      resolve();
    };
    stop = listen(source, deliver, (error) => {
      listeners.delete(hashKey(queryKey));
      // What the rules no longer allow is gone, from the device's cache too.
      if (isDenied(error)) return deliver(typeof source === 'string' ? null : []);
      reject(new Refusal('unreachable'));
      void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    });
  });
  return { firstWord, stop };
}

/** The query function of a live query. It starts the listener, which keeps the query's data current. */
export async function follow(source: Source, signal: AbortSignal): Promise<unknown> {
  const { listen } = await loadFirestore();
  if (signal.aborted) return null;
  const hash = hashKey(liveKey(source));
  const listener = listeners.get(hash) ?? startListener(listen, source);
  listeners.set(hash, listener);
  await withinTimeLimit(listener.firstWord);
  // A reply may have put something newer there than the listener has heard.
  return queryClient.getQueryData(liveKey(source));
}
