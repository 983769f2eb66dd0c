import type { KeptMessage } from './report';
import type { Party } from './sealedChat';

/**
 * `sealedRequests/{id}`, found by `toId` and `sender.id`: a request that left its recipient's list
 * with no match. It does not record why.
 */
export interface SealedRequest {
  /** A keyed hash of the two ids, so that the recipient can name the seal but not its sender. */
  id: string;
  toId: string;
  sender: Party;
  message: KeptMessage;
  expiresAt: number;
}
