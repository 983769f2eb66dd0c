/** `active` and `grace` give access. `retrying` is a failed payment with no grace left. */
type PurchaseState = 'pending' | 'active' | 'grace' | 'retrying' | 'expired' | 'refunded';

/** All that the store says of one purchase at one moment, in a receipt or an event. */
export interface Purchase {
  /** Renewals keep it, even into another plan. Upgrading or subscribing again makes a new one. */
  id: string;
  /** Shared by the purchases that replace one another: Apple's original transaction id, or Google's first token. */
  subscriptionId: string;
  productId: string;
  /** The product that the next renewal buys, or null when there will be none. */
  renewsAs: string | null;
  state: PurchaseState;
  purchasedAt: number;
  periodStartedAt: number;
  /** The end of the paid period, or of the grace that follows it. */
  expiresAt: number;
  /** When the store said so, by its own clock. */
  signedAt: number;
}

export interface VerifiedPurchase {
  purchase: Purchase;
  /** The member's id, as the app sent it. Null for a purchase made outside the app, as with an offer code. */
  accountToken: string | null;
}

/** `purchases/{hash of the purchase's id}`: the store's latest word on a purchase, and whose it is. */
export interface PurchaseRecord {
  purchase: Purchase;
  /** Null until somebody claims it, and again once it is forfeited. */
  userId: string | null;
  forfeitedAt: number | null;
}

export function accessEndsAt({ state, expiresAt, signedAt }: Purchase): number {
  return state === 'active' || state === 'grace' ? expiresAt : Math.min(expiresAt, signedAt);
}

/** Whether it gives access, or the store is still trying to charge for it. */
export function isRunning(purchase: Purchase, now: number): boolean {
  const { state, renewsAs } = purchase;
  if (state === 'retrying') return renewsAs !== null;
  return state !== 'pending' && now < accessEndsAt(purchase);
}

export function replaces(later: Purchase, earlier: Purchase): boolean {
  return (
    later.state !== 'pending' &&
    later.id !== earlier.id &&
    later.subscriptionId === earlier.subscriptionId &&
    later.purchasedAt > earlier.purchasedAt
  );
}

/** Events come late, twice and out of order, so only the store's own times decide. */
export function newestFirst(a: Purchase, b: Purchase): number {
  return (
    b.purchasedAt - a.purchasedAt || b.signedAt - a.signedAt || accessEndsAt(a) - accessEndsAt(b)
  );
}
