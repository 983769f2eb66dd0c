import { toast } from '@/components/ui/toast';
import type { Card } from '@/domain/member/card';
import type { SwipeAction } from '@/domain/pair/pair';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useAllowance } from '@/hooks/session/useAllowance';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';
import { useConnection } from '@/store/connection';
import { sendSwipe } from './swipeLine';

/** Likes or passes. It resolves to whether the swipe went ahead, without waiting for the server. */
export function useSwipe({ inDeck = false } = {}) {
  const { left } = useAllowance('likesUsed');

  return async (card: Card, action: SwipeAction): Promise<boolean> => {
    if (!useConnection.getState().online) {
      haptics.error();
      toast(t('discover.offline'));
      return false;
    }
    if (action === 'like' && left === 0 && !(await openPaywall('likes'))) return false;
    haptics.impact();
    sendSwipe(card, action, { inDeck });
    return true;
  };
}
