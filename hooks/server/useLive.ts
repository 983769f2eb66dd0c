import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ListSource, Source } from '@/services/firestore';
import { follow, liveKey } from '@/services/live';
import { keeping, type Keep } from '@/services/queryClient';

interface LiveOptions {
  keep?: Keep;
  /** Goes on showing the last source's data while a new one loads, as when a list's limit grows. */
  keepPrevious?: boolean;
}

function useLive<Data>(source: Source | null, { keep, keepPrevious }: LiveOptions = {}) {
  return useQuery<Data>({
    queryKey: liveKey(source),
    queryFn: source === null ? skipToken : ({ signal }) => follow(source, signal) as Promise<Data>,
    // Asking again is free while the listener lives, and starts a new one when it does not.
    staleTime: 0,
    retry: false,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...keeping(keep),
  });
}

/** A document, live. Its data is null when it does not exist or may no longer be read. */
export const useLiveDocument = <Data>(path: string | null, options?: LiveOptions) =>
  useLive<Data | null>(path, options);

/** A query, live. Its data is empty when it may no longer be read. */
export const useLiveList = <Item>(source: ListSource | null, options?: LiveOptions) =>
  useLive<Item[]>(source, options);
