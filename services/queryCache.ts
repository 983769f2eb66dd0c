import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';

// Android reads at most 2 MB from one key, and a character can take three bytes.
const MOST_CHARACTERS = 600_000;

type Stored = PersistedClient['clientState']['queries'][number];

const rankOf = ({ meta, state }: Stored) =>
  meta?.keep === 'always' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** Keeps the last good data of a query whose refresh has since failed. */
function withoutFailure(query: Stored): Stored {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeBounded(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = client.clientState.queries
    .map(withoutFailure)
    .sort((a, b) => rankOf(b) - rankOf(a))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores an account's cached server data and keeps it saved. Resolves to a way to stop. */
export async function keepCacheFor(userId: string): Promise<() => void> {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: accountStorage(userId),
      key: 'cache',
      serialize: serializeBounded,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keep !== undefined && state.data !== undefined,
    },
  });
  // A cache that cannot be read is discarded by the library, and the app goes on without it.
  await Promise.allSettled([restored]);
  return stop;
}
