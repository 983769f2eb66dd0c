import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isTransient } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import { useConnection } from '@/store/connection';

/** Whether a query is kept on the device: `always`, or while it is `recent` enough to fit. */
export type Keep = 'always' | 'recent';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keep?: Keep };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      retry: (failures, error) => isTransient(error) && failures < 2,
    },
    // A change made offline is refused at once, not held back to surprise someone later.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** Tells React Query when the app comes to the front, and when the network comes and goes. */
export function watchDevice(): void {
  // NetInfo's own probe goes to an outside host. Our calls show whether the server can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** The options of a query that is kept on the device. */
export const keeping = (keep: Keep | undefined) => keep && { meta: { keep }, gcTime: Infinity };
