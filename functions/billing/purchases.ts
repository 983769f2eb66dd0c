import type { PurchaseRecord } from '@/domain/billing/purchase';
import { collection } from '../core/firestore';
import type { Server } from '../core/server';

export const purchases = collection<PurchaseRecord>('purchases');

export const purchasesOf = (server: Server, userId: string) =>
  purchases(server).where('userId', '==', userId);

export const FORFEITED = { userId: null, forfeited: true, warnAt: null };

/** Unties a deleted member's purchases from them, so that neither these nor their renewals grant anything again. */
export async function forfeitPurchases(server: Server, userId: string): Promise<void> {
  const { docs } = await purchasesOf(server, userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update(FORFEITED)));
}
