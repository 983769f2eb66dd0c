export const TIERS = ['free', 'deluxe', 'vip'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

/** `entitlements/{uid}` */
export interface Entitlement {
  userId: string;
  tier: PaidTier;
  /** When access ends, a grace period included. */
  expiresAt: number;
  willRenew: boolean;
  productId: string;
  /** Present when another plan takes over at the renewal. */
  nextProductId?: string;
  /** Present while the store is trying to collect a payment that failed. */
  paymentFailed?: true;
  /** When the period that was last paid for began. */
  periodStartedAt?: number;
  /** When to tell the member that their tier is about to end. Gone once they are told. */
  warnAt?: number;
  /** Equals `expiresAt`. Set only if a lower-tier purchase from another store account expires later. */
  recomputeAt?: number;
}

type Held = Pick<Entitlement, 'tier' | 'expiresAt'> | null;

export function tierAt(entitlement: Held, now: number): Tier {
  return entitlement && now < entitlement.expiresAt ? entitlement.tier : 'free';
}

export function includesTier(held: Tier, needed: Tier): boolean {
  return TIERS.indexOf(held) >= TIERS.indexOf(needed);
}

/** Until when the features of `tier` hold, or 0 if the entitlement never gave them. */
export function heldUntil(entitlement: Held, tier: PaidTier): number {
  return entitlement && includesTier(entitlement.tier, tier) ? entitlement.expiresAt : 0;
}
