import type { PaidTier, Tier } from './entitlement';

export const PAYWALL_REASONS = [
  'likes',
  'directMessages',
  'rewind',
  'likesYou',
  'secondChance',
  'city',
  'ads',
  'incognito',
  'lounge',
  'upgrade',
] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** The lowest tier that gives a member what they came to the paywall for. */
export function tierNeeded(reason: PaywallReason, held: Tier): PaidTier {
  if (reason === 'upgrade') return held === 'free' ? 'deluxe' : 'vip';
  return reason === 'incognito' || reason === 'lounge' ? 'vip' : 'deluxe';
}
