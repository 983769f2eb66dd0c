import { isRunning, type Purchase, type VerifiedPurchase } from '@/domain/billing/purchase';

export const PRICES: Record<string, number> = {
  deluxe_1m: 24.99,
  deluxe_3m: 56.97,
  deluxe_6m: 89.94,
  vip_1m: 39.99,
  vip_3m: 89.97,
  vip_6m: 149.94,
};

/** Where a device keeps, in AsyncStorage, the store account that was picked for it. */
export const STORE_ACCOUNT_KEY = 'dev.storeAccount';

export const PAYMENTS = ['paid', 'refused', 'pending'] as const;

export const STORE_EVENTS = [
  'renew',
  'cancel',
  'resume',
  'endSoon',
  'grace',
  'retry',
  'lapse',
  'refund',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export interface Order {
  productId: string;
  accountToken: string | null;
  starts: 'now' | 'atRenewal';
}

/** An Apple ID or Google account, which knows nothing of who is signed in to Akoma. */
export interface StoreAccount {
  name: string;
  plan: VerifiedPurchase | null;
  /** The app has yet to finish the plan's transaction. */
  unfinished: boolean;
  awaitingApproval: Order | null;
  nextPayment: (typeof PAYMENTS)[number];
}

export function canHappen(event: StoreEvent, purchase: Purchase, now: number): boolean {
  const { state, productId, renewsAs } = purchase;
  if (event === 'resume') return isRunning(purchase, now) && renewsAs !== productId;
  if (event === 'renew' || event === 'cancel') return renewsAs !== null;
  if (event === 'grace') return state === 'active' && renewsAs !== null;
  if (event === 'retry') return state === 'grace';
  return isRunning(purchase, now) && (event !== 'endSoon' || state === 'active');
}

export const storePath = (name: string, action = '') =>
  `/store/accounts/${encodeURIComponent(name)}/${action}`;
