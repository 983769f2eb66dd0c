import { isPaused, pauseStart } from '@/domain/member/listing';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { serverNow } from '@/services/clock';

export function usePause() {
  // It changes with the tier, so a pause that a lapse brings shows at that moment.
  const me = useMe();
  const { mutate, isPending } = useChange('pause.set', {
    refreshes: ['members.cards', 'likes.count', 'likes.list'],
  });
  return {
    /** What the server holds, never a guess. */
    on: isPaused({ pausedFrom: pauseStart(me) }, serverNow()),
    setOn: (on: boolean) => mutate({ on }),
    isPending,
  };
}
