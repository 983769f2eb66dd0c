import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { call, type InputOf, type OperationName, type ReplyOf } from '@/services/api';
import { keeping, queryClient, type Keep } from '@/services/queryClient';

interface CallOptions {
  keep?: Keep;
  /** Goes on showing the last input's reply while a new one loads, as in a search. */
  keepPrevious?: boolean;
  staleTime?: number;
}

/** Reads through a server operation. A null input waits. The query's key is `[name, input]`. */
export function useCall<Name extends OperationName>(
  name: Name,
  input: InputOf<Name> | null,
  { keep, keepPrevious, ...options }: CallOptions = {},
) {
  return useQuery<ReplyOf<Name>>({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => call(name, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...keeping(keep),
    ...options,
  });
}

/** For a screen that opens: like `refresh`, but a call that is already on its way will do. */
export async function recheck(...names: OperationName[]): Promise<void> {
  await Promise.all(
    names.map((name) =>
      queryClient.invalidateQueries({ queryKey: [name] }, { cancelRefetch: false }),
    ),
  );
}

async function invalidate(name: OperationName): Promise<void> {
  const queryKey = [name];
  // React Query joins a first load instead of restarting it, and its reply may predate the change.
  const isFirstLoad =
    queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined }) > 0;
  await queryClient.invalidateQueries({ queryKey });
  if (isFirstLoad) await recheck(name);
}

/** Marks these operations' replies as out of date, and asks again for those on screen. */
export async function refresh(...names: OperationName[]): Promise<void> {
  await Promise.all(names.map(invalidate));
}
