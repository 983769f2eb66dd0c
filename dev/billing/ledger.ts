import moment from 'moment';
import { randomUUID } from 'node:crypto';

import { planOf } from '@/domain/billing/plans';
import type { Purchase, VerifiedPurchase } from '@/domain/billing/purchase';
import { DAY, MINUTE } from '@/domain/time';

import type { Order, StoreEvent } from './account';

const GRACE = 6 * DAY;

const periodEnd = (start: number, productId: string) =>
  moment.utc(start).add(planOf(productId)?.months, 'months').valueOf();

/** No two statements about one subscription carry the same time. */
const timeAfter = (last: VerifiedPurchase | null, now: number) =>
  Math.max(now, (last?.purchase.signedAt ?? 0) + 1);

function renewal(
  { productId, renewsAs, state, expiresAt }: Purchase,
  now: number,
): Partial<Purchase> {
  const next = renewsAs ?? productId;
  const periodStartedAt = state === 'active' ? Math.min(now, expiresAt) : now;
  const paidUntil = state === 'active' && next === productId ? expiresAt : periodStartedAt;
  return {
    state: 'active',
    productId: next,
    renewsAs: next,
    periodStartedAt,
    expiresAt: periodEnd(paidUntil, next),
  };
}

const CHANGES: Record<StoreEvent, (purchase: Purchase, now: number) => Partial<Purchase>> = {
  renew: renewal,
  cancel: () => ({ renewsAs: null }),
  resume: ({ productId }) => ({ renewsAs: productId }),
  endSoon: (_, now) => ({ renewsAs: null, expiresAt: now + MINUTE }),
  grace: (_, now) => ({ state: 'grace', expiresAt: now + GRACE }),
  retry: (_, now) => ({ state: 'retrying', expiresAt: now }),
  lapse: (_, now) => ({ state: 'expired', renewsAs: null, expiresAt: now }),
  refund: () => ({ state: 'refunded', renewsAs: null }),
};

/** What the store says of a plan after an event. */
export function afterEvent(
  plan: VerifiedPurchase,
  event: StoreEvent,
  now: number,
): VerifiedPurchase {
  const change = CHANGES[event](plan.purchase, now);
  return { ...plan, purchase: { ...plan.purchase, ...change, signedAt: timeAfter(plan, now) } };
}

/** What it says after an order. Like Apple, it keeps one subscription id for a store account. */
export function afterOrder(
  plan: VerifiedPurchase | null,
  { productId, accountToken, starts }: Order,
  now: number,
): VerifiedPurchase {
  const signedAt = timeAfter(plan, now);
  if (plan && starts === 'atRenewal') {
    return { ...plan, purchase: { ...plan.purchase, renewsAs: productId, signedAt } };
  }
  const purchase: Purchase = {
    id: randomUUID(),
    subscriptionId: plan?.purchase.subscriptionId ?? randomUUID(),
    productId,
    renewsAs: productId,
    state: 'active',
    purchasedAt: signedAt,
    periodStartedAt: signedAt,
    expiresAt: periodEnd(now, productId),
    signedAt,
  };
  return { purchase, accountToken };
}
