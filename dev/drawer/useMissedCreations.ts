import { useQuery } from '@tanstack/react-query';

import { SECOND } from '@/domain/time';
import { liveKey } from '@/services/live';
import { queryClient } from '@/services/queryClient';

const isAbsent = (path: string) => queryClient.getQueryData(liveKey(path)) === null;

/** A match is never awaited: when one is absent, the rules have closed it. */
const awaitedPaths = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['live'], type: 'active' })
    .map(({ queryKey: [, source] }) => source)
    .filter((source) => typeof source === 'string')
    .filter((path) => isAbsent(path) && !path.startsWith('matches/'));

async function lookFor(path: string) {
  const { readDocument } = await import('./readDocument');
  const data = await readDocument(path);
  if (data && isAbsent(path)) queryClient.setQueryData(liveKey(path), data);
}

/**
 * When two commits overlap, the emulator can report a document absent as of a time after its
 * creation. The SDK then drops the creation as outdated, so absent documents are asked for again.
 */
export function useMissedCreations() {
  useQuery({
    queryKey: ['dev', 'missedCreations'],
    queryFn: () => Promise.allSettled(awaitedPaths().map(lookFor)),
    refetchInterval: 4 * SECOND,
  });
}
