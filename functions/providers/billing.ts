import type { IncomingHttpHeaders } from 'node:http';
import type { VerifiedPurchase } from '@/domain/billing/purchase';

/** A request to the `storeEvents` function, which anyone on the internet can make. */
export interface StoreRequest {
  body: string;
  headers: IncomingHttpHeaders;
}

/** Each call resolves to null for what the store did not sign for this app, and rejects when the store cannot be asked. */
export interface BillingServer {
  verify(receipt: string): Promise<VerifiedPurchase | null>;
  /** The purchases that the event tells of, which may be none. */
  readEvent(request: StoreRequest): Promise<VerifiedPurchase[] | null>;
}
