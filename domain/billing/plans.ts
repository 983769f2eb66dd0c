import { includesTier, type PaidTier } from './entitlement';

export const PAID_TIERS = ['deluxe', 'vip'] as const satisfies PaidTier[];
const PERIODS = [1, 3, 6];

export interface Plan {
  /** The product's id in every store. */
  id: string;
  tier: PaidTier;
  months: number;
}

export const PLANS: Plan[] = PAID_TIERS.flatMap((tier) =>
  PERIODS.map((months) => ({ id: `${tier}_${months}m`, tier, months })),
);

export const planOf = (productId: string | undefined) => PLANS.find(({ id }) => id === productId);

/** Joining and upgrading start now. A switch, to a lower tier or another period, waits for the renewal. */
export type PlanChange = 'join' | 'upgrade' | 'switch' | 'none';

export function changeBetween(held: Plan | undefined, wanted: Plan): PlanChange {
  if (!held) return 'join';
  if (held.id === wanted.id) return 'none';
  return includesTier(held.tier, wanted.tier) ? 'switch' : 'upgrade';
}
