import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { changeBetween, planOf } from '@/domain/billing/plans';
import { isRunning, replaces, type PurchaseRecord } from '@/domain/billing/purchase';
import { tierAt } from '@/domain/billing/entitlement';
import { refuse } from '@/domain/errors';
import { feature } from '../core/feature';
import { readAll, readQuery } from '../core/firestore';
import { operation, type Caller } from '../core/operation';
import { requireProvider, type Server } from '../core/server';
import { entitlements } from '../members/collections';
import { personalData } from './personalData';
import { purchasesOf } from './purchases';
import { recordPurchase } from './record';
import { recomputeDueEntitlements } from './updateEntitlement';
import { warnOfEndingPlans } from './warnings';

const receiptSchema = z.string().min(1).max(20_000);
const receiptsSchema = z.array(receiptSchema).max(10);

async function present(server: Server, receipt: string, caller: Caller) {
  const verified = await requireProvider(server, 'billing')
    .verify(receipt)
    .catch((error: unknown) => {
      logger.error('The store could not verify a receipt', error);
      return refuse('storeUnreachable');
    });
  if (!verified || !planOf(verified.purchase.productId)) refuse('purchaseNotVerified');
  return recordPurchase(server, verified, caller.id);
}

/** Records what a store account owns, and gives the purchases that still run. */
async function presentAll(server: Server, receipts: string[], caller: Caller) {
  requireProvider(server, 'billing');
  const records = [];
  for (const receipt of receipts) {
    records.push({ receipt, ...(await present(server, receipt, caller)) });
  }
  return records.filter(({ purchase }) => isRunning(purchase, server.now()));
}

function refuseToMove({ forfeitedAt }: PurchaseRecord): never {
  refuse(forfeitedAt ? 'purchaseForfeited' : 'purchaseOfAnother');
}

async function readHeld(server: Server, caller: Caller) {
  const [entitlement = null] = await readAll(server.db, [entitlements(server).doc(caller.id)]);
  return tierAt(entitlement, server.now()) === 'free' ? null : entitlement;
}

/** Runs before the store's sheet opens, so that nobody pays for nothing, or for two plans. */
const check = operation({
  access: 'member',
  input: z.object({ productId: z.string().max(100), receipts: receiptsSchema }),
  hourlyLimit: 120,
  async run(server, { productId, receipts }, caller) {
    const wanted = planOf(productId) ?? refuse('nothingOnSale');
    const here = await presentAll(server, receipts, caller);
    if (here.some(({ userId }) => userId && userId !== caller.id)) refuse('purchaseOfAnother');

    const own = (await readQuery(purchasesOf(server, caller.id))).map(({ purchase }) => purchase);
    const runsElsewhere = own.some(
      (mine) =>
        isRunning(mine, server.now()) &&
        !own.some((other) => replaces(other, mine)) &&
        !here.some(({ purchase }) => purchase.id === mine.id),
    );
    if (runsElsewhere) refuse('planElsewhere');

    const entitlement = await readHeld(server, caller);
    const change = changeBetween(planOf(entitlement?.productId), wanted);
    return { entitlement, change, replacing: here[0]?.receipt ?? null };
  },
});

const claim = operation({
  access: 'member',
  input: z.object({ receipt: receiptSchema }),
  hourlyLimit: 600,
  async run(server, { receipt }, caller) {
    const record = await present(server, receipt, caller);
    if (record.userId !== caller.id) refuseToMove(record);
    if (record.purchase.state === 'pending') refuse('purchasePending');
    return readHeld(server, caller);
  },
});

const restore = operation({
  access: 'member',
  input: z.object({ receipts: receiptsSchema }),
  hourlyLimit: 120,
  async run(server, { receipts }, caller) {
    const running = await presentAll(server, receipts, caller);
    const found = running.find(({ userId }) => userId === caller.id) ?? running[0];
    if (found && found.userId !== caller.id) refuseToMove(found);
    return (found && (await readHeld(server, caller))) ?? refuse('nothingToRestore');
  },
});

export const billing = feature({
  operations: { 'billing.check': check, 'billing.claim': claim, 'billing.restore': restore },
  tidy: [warnOfEndingPlans, recomputeDueEntitlements],
  personalData,
});
