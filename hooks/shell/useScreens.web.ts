import { useEffect } from 'react';
import { create } from 'zustand';
import { useSession } from '@/store/session';
import type { Loaded } from './useScreens';

const useLoaded = create<Loaded>(() => ({}));

// One import for them all, because Expo puts whatever two lazy files share into the first load.
function load() {
  if (useLoaded.getState().screens) return;
  import('@/screens').then(
    (screens) => useLoaded.setState({ screens }, true),
    () => useLoaded.setState({ retry: load }),
  );
}

useSession.subscribe(({ userId }) => userId && load());

/** A browser shows Welcome without the other screens, and fetches them once one is needed. */
export function useScreens(needed: boolean): Loaded {
  useEffect(() => {
    if (needed) load();
  }, [needed]);
  return useLoaded();
}
