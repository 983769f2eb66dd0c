import type { Transaction } from 'firebase-admin/firestore';
import {
  isRunning,
  newestFirst,
  replaces,
  type Purchase,
  type PurchaseRecord,
  type VerifiedPurchase,
} from '@/domain/billing/purchase';
import { readAll, readQuery, writeChange } from '../core/firestore';
import type { Server } from '../core/server';
import { readMember } from '../members/save';
import { purchaseRef, purchases } from './purchases';
import { updateEntitlement } from './updateEntitlement';

async function readLiving(server: Server, transaction: Transaction, id: string | null) {
  const member = id ? await readMember(server, id, transaction) : null;
  return member?.user.deletedAt === null ? member : null;
}

/** The purchases whose place this one took, newest first. */
async function readReplaced(server: Server, purchase: Purchase) {
  const related = await readQuery(
    purchases(server).where('purchase.subscriptionId', '==', purchase.subscriptionId),
  );
  return related
    .filter((record) => replaces(purchase, record.purchase))
    .sort((a, b) => newestFirst(a.purchase, b.purchase));
}

/**
 * Keeps the store's newest word on a purchase, binds it to one account for good, and writes that
 * account's entitlement. `claimantId` gets only a purchase that nothing ties to anyone else.
 */
export async function recordPurchase(
  server: Server,
  { purchase: told, accountToken }: VerifiedPurchase,
  claimantId: string | null = null,
): Promise<PurchaseRecord> {
  const ref = purchaseRef(server, told.id);
  const replaced = await readReplaced(server, told);
  // Every later purchase made in the store's settings reuses the deleted account's `accountToken`.
  const deletedAt = replaced.find(({ forfeitedAt }) => forfeitedAt)?.forfeitedAt ?? Infinity;
  const followsDeletion = deletedAt < told.purchasedAt;

  const record = await server.db.runTransaction(async (transaction) => {
    const [stored = null] = await readAll(transaction, [ref]);
    const purchase = stored && newestFirst(stored.purchase, told) <= 0 ? stored.purchase : told;
    const namedId = stored?.userId ?? accountToken;
    const named = await readLiving(server, transaction, namedId);
    const isOrphan = namedId !== null && !named && (Boolean(stored?.userId) || !followsDeletion);
    const forfeitedAt = stored?.forfeitedAt ?? (isOrphan ? server.now() : null);
    const owner = forfeitedAt
      ? null
      : (named ?? (await readLiving(server, transaction, replaced[0]?.userId ?? claimantId)));

    if (owner) await updateEntitlement(server, transaction, owner, purchase);
    const latest = { purchase, userId: owner?.user.id ?? null, forfeitedAt };
    writeChange(transaction, ref, stored, latest);
    return latest;
  });

  // A store need not report the end of what it replaced, and one payment must not serve two accounts.
  for (const { purchase, userId } of replaced) {
    if (!userId || userId === record.userId || !isRunning(purchase, server.now())) continue;
    const end = { renewsAs: null, expiresAt: told.purchasedAt, signedAt: told.signedAt };
    const ended: Purchase = { ...purchase, ...end, state: 'expired' };
    await recordPurchase(server, { purchase: ended, accountToken: userId });
  }
  return record;
}
