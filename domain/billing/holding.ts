import { TIERS, tierAt, type Entitlement } from './entitlement';
import { planOf } from './plans';
import { accessEndsAt, newestFirst, replaces, type Purchase } from './purchase';

function grantOf(userId: string, purchase: Purchase): Entitlement | null {
  const { productId, renewsAs, state, periodStartedAt } = purchase;
  const plan = planOf(productId);
  if (!plan || state === 'pending') return null;
  const willRenew = renewsAs !== null && state !== 'expired' && state !== 'refunded';
  return {
    userId,
    tier: plan.tier,
    productId,
    periodStartedAt,
    expiresAt: accessEndsAt(purchase),
    willRenew,
    ...(willRenew && renewsAs !== productId && { nextProductId: renewsAs }),
    ...(willRenew && state !== 'active' && { paymentFailed: true }),
  };
}

/** The one plan that a member's purchases come to: the best that runs, or else the last to have ended. */
export function entitlementFrom(
  userId: string,
  purchases: Purchase[],
  now: number,
): Entitlement | null {
  const rank = (entitlement: Entitlement) => TIERS.indexOf(tierAt(entitlement, now));
  const [best, ...others] = purchases
    .filter((purchase) => !purchases.some((other) => replaces(other, purchase)))
    .sort(newestFirst)
    .flatMap((purchase) => grantOf(userId, purchase) ?? [])
    .sort((a, b) => rank(b) - rank(a) || b.expiresAt - a.expiresAt);
  if (!best) return null;
  const hasLaterExpiry = others.some(({ expiresAt }) => expiresAt > best.expiresAt);
  return hasLaterExpiry ? { ...best, recomputeAt: best.expiresAt } : best;
}
