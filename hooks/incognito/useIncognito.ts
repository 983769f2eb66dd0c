import { openPaywall } from '@/hooks/billing/openPaywall';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';

export function useIncognito() {
  const { user, tier } = useMe();
  const { mutate } = useChange('incognito.set');
  const isVip = tier === 'vip';

  async function setOn(on: boolean) {
    if (isVip || (await openPaywall('incognito'))) mutate({ on });
  }

  return {
    /** What the server holds, never a guess: nobody should believe they are hidden before they are. */
    on: user.incognito && isVip,
    /** It ended with the plan, and the member has yet to say that they know. */
    lapsed: user.incognito ? !isVip : user.incognitoLapse?.seen === false,
    setOn,
  };
}
