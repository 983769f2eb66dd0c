import { createHash } from 'node:crypto';
import type { PurchaseRecord } from '@/domain/billing/purchase';
import { collection } from '../core/firestore';
import type { Server } from '../core/server';

export const purchases = collection<PurchaseRecord>('purchases');

// A store's id may hold characters that a document's cannot.
export const purchaseRef = (server: Server, id: string) =>
  purchases(server).doc(createHash('sha256').update(id).digest('hex'));

export const purchasesOf = (server: Server, userId: string) =>
  purchases(server).where('userId', '==', userId);

/** Unties a deleted member's purchases from them, so that neither these nor their renewals grant anything again. */
export async function forfeitPurchases(server: Server, userId: string): Promise<void> {
  const { docs } = await purchasesOf(server, userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ userId: null, forfeitedAt: server.now() })));
}
