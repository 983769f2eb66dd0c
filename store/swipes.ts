import type { SwipeAction } from '@/domain/pair/pair';
import { createAccountStore } from './accountStore';

export interface OwnSwipe {
  id: string;
  toId: string;
  action: SwipeAction;
}

interface UnsentSwipe {
  swipe: OwnSwipe;
  takeBack?: () => void;
}

interface Swipes {
  /** Waiting for their turn, or for the server's answer. The oldest comes first, in every list. */
  unsent: UnsentSwipe[];
  /** Stored since the app was opened: what rewind steps back through. */
  stored: OwnSwipe[];
  /** The last to fail. The server may have stored it all the same, so a second try reuses its id. */
  failed: OwnSwipe | null;
}

export const useSwipes = createAccountStore<Swipes>({ unsent: [], stored: [], failed: null });

/** How a member has been answered since the app was opened, if at all. */
export function latestAction({ stored, unsent }: Swipes, memberId: string) {
  const swipes = [...stored, ...unsent.map(({ swipe }) => swipe)];
  return swipes.findLast(({ toId }) => toId === memberId)?.action;
}

/** False once the swipe has been taken back, or its member has signed out. */
export const isNext = (swipe: OwnSwipe) => useSwipes.getState().unsent[0]?.swipe === swipe;

export function addUnsent(entry: UnsentSwipe): void {
  useSwipes.setState(({ unsent }) => ({ unsent: [...unsent, entry], failed: null }));
}

export function finishSwipe(swipe: OwnSwipe, { isStored }: { isStored: boolean }): void {
  useSwipes.setState(({ unsent, stored }) => ({
    unsent: unsent.slice(1),
    stored: isStored ? [...stored, swipe] : stored,
  }));
}

/** The swipes behind a failed one go back with it, so that the deck keeps its order. */
export function takeBackUnsent(failed: OwnSwipe): void {
  const { unsent } = useSwipes.getState();
  useSwipes.setState({ unsent: [], failed });
  for (const { takeBack } of [...unsent].reverse()) takeBack?.();
}

export function forgetSwipe(swipe: OwnSwipe): void {
  useSwipes.setState(({ stored }) => ({ stored: stored.filter((other) => other !== swipe) }));
}
