import type { Tier } from '../billing/entitlement';

export const FREE_ALLOWANCE = { likesUsed: 25, dmsUsed: 3 } as const;
export type Allowance = keyof typeof FREE_ALLOWANCE;

/** `dailyCounters/{uid}`: the latest local day on which the member spent anything. */
export interface DailyCounter extends Record<Allowance, number> {
  userId: string;
  localDate: string;
  /** The local midnight that ends this day. */
  resetsAt: number;
}

/** Null when the tier has no limit. */
export function allowanceLeft(
  counter: DailyCounter | null,
  allowance: Allowance,
  tier: Tier,
  now: number,
): number | null {
  if (tier !== 'free') return null;
  const used = counter && now < counter.resetsAt ? counter[allowance] : 0;
  return Math.max(0, FREE_ALLOWANCE[allowance] - used);
}
