import { QueryClient } from '@tanstack/react-query';
import { isTransient } from '@/domain/errors';
import { SECOND } from '@/domain/time';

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

/** The options of a query that is kept on the device. */
export const keeping = (keep: Keep | undefined) => keep && { meta: { keep }, gcTime: Infinity };
