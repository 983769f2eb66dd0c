import { refuse } from '@/domain/errors';
import { useConnection } from '@/store/connection';
import { loadFirestore, throwAsRefusal, withinTimeLimit } from './documents';
import { liveKey } from './live';
import { queryClient } from './queryClient';

/** In insertion order, so that a later write's fields override an earlier one's. */
const pendingWrites = new Set<{ path: string; fields: object }>();

function mergePendingWritesIntoCache(path: string): void {
  const queryKey = liveKey(path);
  if (queryClient.getQueryData(queryKey) === undefined) return;
  for (const write of pendingWrites) {
    if (write.path !== path) continue;
    queryClient.setQueryData<object | null>(queryKey, (cached) => ({ ...cached, ...write.fields }));
  }
}

/** Merges `fields` into the document at `path`, which the signed-in user owns. */
export async function saveOwnDocument<Data extends object>(
  path: string,
  fields: Partial<Data>,
): Promise<void> {
  if (!useConnection.getState().online) refuse('offline');
  const firestore = await loadFirestore();
  const write = { path, fields };
  pendingWrites.add(write);
  try {
    await withinTimeLimit(firestore.merge(path, fields).catch(throwAsRefusal));
    // Writes use their own stream, so one can commit while the listen stream is disconnected.
    mergePendingWritesIntoCache(path);
  } finally {
    pendingWrites.delete(write);
  }
}
