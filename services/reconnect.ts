import { call } from './api';
import { queryClient } from './queryClient';

/** Tries the server again. Any answer takes the retry banner down and sets the app's clock. */
export function reconnect(): void {
  void Promise.allSettled([
    call('members.ping', {}),
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    }),
  ]);
}
