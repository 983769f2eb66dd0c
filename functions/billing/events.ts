import type { Server } from '../core/server';
import type { StoreRequest } from '../providers/billing';
import { recordPurchase } from './record';

/** Resolves to the HTTP status. A store sends an event again until it is answered with a success. */
export async function receiveStoreEvent(server: Server, request: StoreRequest): Promise<number> {
  const { billing } = server.providers;
  if (!billing) return 503;
  const told = await billing.readEvent(request);
  if (!told) return 400;
  for (const verified of told) await recordPurchase(server, verified);
  return 200;
}
