import type { Entitlement, Tier } from '../billing/entitlement';

/** A plan that gives access, or that the store is still trying to charge for. */
export function planAtStake(holder: { tier: Tier; entitlement: Entitlement | null }) {
  return holder.tier !== 'free' || holder.entitlement?.paymentFailed ? holder.entitlement : null;
}
