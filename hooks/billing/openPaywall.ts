import { router } from 'expo-router';
import type { PaywallReason } from '@/domain/billing/paywall';

let waiting: ((unlocked: boolean) => void) | undefined;

export function answerPaywall(unlocked: boolean): void {
  waiting?.(unlocked);
  waiting = undefined;
}

/** Resolves once the member is back on their screen: to true if they now hold the tier for `reason`. */
export function openPaywall(reason: PaywallReason): Promise<boolean> {
  answerPaywall(false);
  return new Promise((resolve) => {
    waiting = resolve;
    router.navigate(`/paywall?reason=${reason}`);
  });
}
