import type { Transaction } from 'firebase-admin/firestore';
import { entitlementFrom } from '@/domain/billing/holding';
import {
  isRunning,
  newestFirst,
  replaces,
  type Purchase,
  type PurchaseRecord,
  type VerifiedPurchase,
} from '@/domain/billing/purchase';
import type { Member } from '@/domain/member/listing';
import { readAll, readQuery, writeChange } from '../core/firestore';
import type { Server } from '../core/server';
import { entitlements } from '../members/collections';
import { readMember, saveMember } from '../members/save';
import { purchaseRef, purchases, purchasesOf } from './purchases';
import { warn, withWarningDue } from './warnings';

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

async function entitle(server: Server, transaction: Transaction, owner: Member, latest: Purchase) {
  const { id } = owner.user;
  const others = (await readQuery(purchasesOf(server, id)))
    .map((record) => record.purchase)
    .filter((purchase) => purchase.id !== latest.id);
  const held = entitlementFrom(id, [latest, ...others], server.now());
  const entitlement = held && withWarningDue(owner.entitlement, held);
  const saved = await saveMember(server, transaction, owner, { ...owner, entitlement });
  // Written even when unchanged, so that two changes to one member's purchases never overlap.
  if (entitlement) transaction.set(entitlements(server).doc(id), entitlement);
  if (held?.paymentFailed && !owner.entitlement?.paymentFailed) warn(server, transaction, saved);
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
  // Subscribing again in the store's own settings repeats the token of the deleted account.
  const followsDeletion = (replaced[0]?.forfeitedAt ?? Infinity) < told.purchasedAt;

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

    if (owner) await entitle(server, transaction, owner, purchase);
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
