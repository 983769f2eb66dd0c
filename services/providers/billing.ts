import { provider } from '@provider/billing/app';
import { Refusal, refuse } from '@/domain/errors';

export interface Product {
  /** One of the ids in `PLANS`. */
  id: string;
  /** The sum billed for a whole period, such as 89.97. */
  price: number;
  /** ISO 4217. */
  currency: string;
}

/** A payment that the store holds open until the server has granted it. */
export interface StoreTransaction {
  receipt: string;
  finish(): Promise<void>;
}

export interface PurchaseTerms {
  /** The member's id, a UUID, which the store signs into the purchase. */
  accountToken: string;
  /** The receipt of the running plan that this one takes over from. */
  replacing: string | null;
  starts: 'now' | 'atRenewal';
}

export type Unpaid = 'cancelled' | 'refused' | 'pending';

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string, terms: PurchaseTerms): Promise<StoreTransaction | Unpaid>;
  /** The latest receipt of each subscription of the store account, ended or not. It must not prompt. */
  restore(): Promise<string[]>;
  /** Gives a new listener every unfinished transaction, and then each that arrives outside `purchase`. Returns an unsubscribe. */
  onEntitlementChange(listener: (transaction: StoreTransaction) => void): () => void;
  /** Opens the store's own page for cancelling and for payment methods. */
  manage(): Promise<void>;
}

/** Calls the store. It rejects only with a `Refusal`, whose message is fit to show. */
export async function askStore<Answer>(ask: (store: Billing) => Promise<Answer>): Promise<Answer> {
  try {
    return await ask(provider ?? refuse('notConfigured'));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('storeUnreachable');
  }
}
