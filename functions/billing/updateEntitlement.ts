import type { Transaction } from 'firebase-admin/firestore';
import { entitlementFrom } from '@/domain/billing/holding';
import type { Purchase } from '@/domain/billing/purchase';
import type { Member } from '@/domain/member/listing';
import { forEachIn, readQuery } from '../core/firestore';
import type { Server } from '../core/server';
import { entitlements } from '../members/collections';
import { readMember, saveMember } from '../members/save';
import { purchasesOf } from './purchases';
import { warn, withWarningDue } from './warnings';

/**
 * Recomputes the entitlement of `owner` from their purchases. `uncommittedPurchase` is one that
 * `transaction` also writes, and overrides its stored version.
 */
export async function updateEntitlement(
  server: Server,
  transaction: Transaction,
  owner: Member,
  uncommittedPurchase?: Purchase,
): Promise<void> {
  const { id } = owner.user;
  const storedPurchases = (await readQuery(purchasesOf(server, id)))
    .map((record) => record.purchase)
    .filter((purchase) => purchase.id !== uncommittedPurchase?.id);
  const purchases = storedPurchases.concat(uncommittedPurchase ?? []);
  const computed = entitlementFrom(id, purchases, server.now());
  const entitlement = computed && withWarningDue(owner.entitlement, computed);
  const savedMember = await saveMember(server, transaction, owner, { ...owner, entitlement });
  // Written even when unchanged, to serialize concurrent updates of one member's purchases.
  if (entitlement) transaction.set(entitlements(server).doc(id), entitlement);
  if (entitlement?.paymentFailed && !owner.entitlement?.paymentFailed) {
    warn(server, transaction, savedMember);
  }
}

/** Updates each entitlement whose `recomputeAt` has passed, since a store's expiry event can be days late. */
export async function recomputeDueEntitlements(server: Server): Promise<void> {
  const dueQuery = entitlements(server)
    .where('recomputeAt', '<=', server.now())
    .orderBy('recomputeAt');
  await forEachIn(dueQuery, ({ userId }) =>
    server.db.runTransaction(async (transaction) => {
      const owner = await readMember(server, userId, transaction);
      if (owner?.entitlement) await updateEntitlement(server, transaction, owner);
    }),
  );
}
