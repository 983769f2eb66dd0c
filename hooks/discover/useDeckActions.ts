import { router } from 'expo-router';
import type { DeckItem } from '@/domain/discover/deck';
import type { Card } from '@/domain/member/card';
import type { SwipeAction } from '@/domain/pair/pair';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useMe } from '@/hooks/session/useMe';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { haptics } from '@/services/haptics';
import { throwAd } from '@/store/deck';
import { sendRewind } from './swipeLine';
import { useBrowsing } from './useBrowsing';
import { useSwipe } from './useSwipe';

export const openFromDeck = ({ id }: Card) => router.navigate(`/member/${id}?from=discover`);

/** What the buttons, the keys and a drag can do to the deck. */
export function useDeckActions(top: DeckItem | undefined) {
  const { tier } = useMe();
  const { filters } = useBrowsing();
  const swipeCard = useSwipe({ inDeck: true });
  const card = top && 'card' in top ? top.card : undefined;

  async function swipe(action: SwipeAction): Promise<boolean> {
    if (card) return swipeCard(card, action);
    if (top) throwAd(action);
    return top !== undefined;
  }

  async function rewind() {
    if (tier === 'free' && !(await openPaywall('rewind'))) return;
    haptics.select();
    sendRewind(filters);
  }

  useHotkeys({
    ArrowLeft: () => swipe('pass'),
    ArrowRight: () => swipe('like'),
    ArrowUp: () => card && openFromDeck(card),
    Backspace: rewind,
  });
  return { card, swipe, rewind };
}
