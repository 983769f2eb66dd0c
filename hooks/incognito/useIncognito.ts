import { openPaywall } from '@/hooks/billing/openPaywall';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';

/** `on` is what the server holds, never a guess: nobody should believe they are hidden before they are. */
export function useIncognito() {
  const { user, tier } = useMe();
  const { mutate } = useChange('incognito.set');
  const isVip = tier === 'vip';

  async function setOn(on: boolean) {
    if (isVip || (await openPaywall('incognito'))) mutate({ on });
  }

  return { on: user.incognito && isVip, setOn };
}
