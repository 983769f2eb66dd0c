import type { Entitlement } from '@/domain/billing/entitlement';
import type { PlanChange } from '@/domain/billing/plans';
import { isRefusal, isTransient, refuse } from '@/domain/errors';
import { call } from './api';
import { reportError } from './crashReports';
import { liveKey } from './live';
import { askStore, type StoreTransaction } from './providers/billing';
import { queryClient } from './queryClient';

const UNPAID = {
  cancelled: 'purchaseCancelled',
  refused: 'purchaseRefused',
  pending: 'purchasePending',
} as const;

/** Unlocks the app on the server's reply, without waiting for the listener to say the same. */
function hold(entitlement: Entitlement | null): void {
  if (!entitlement) return;
  queryClient.setQueryData(liveKey(`entitlements/${entitlement.userId}`), entitlement);
}

/** A transaction is finished only once it is granted, so the store offers it again until then. */
export async function deliver(transaction: StoreTransaction): Promise<void> {
  hold(await call('billing.claim', { receipt: transaction.receipt }));
  await transaction.finish().catch(reportError);
}

export async function buyPlan(accountToken: string, productId: string): Promise<PlanChange> {
  const receipts = await askStore((store) => store.restore());
  const { entitlement, change, replacing } = await call('billing.check', { productId, receipts });
  hold(entitlement);
  if (change === 'none') return change;

  const starts = change === 'switch' ? 'atRenewal' : 'now';
  const outcome = await askStore((store) =>
    store.purchase(productId, { accountToken, replacing, starts }),
  );
  if (typeof outcome === 'string') refuse(UNPAID[outcome]);
  try {
    await deliver(outcome);
  } catch (error) {
    if (isTransient(error) || isRefusal(error, 'storeUnreachable')) refuse('purchaseUnconfirmed');
    throw error;
  }
  return change;
}

export async function restorePlan(): Promise<Entitlement> {
  const receipts = await askStore((store) => store.restore());
  const entitlement = await call('billing.restore', { receipts });
  hold(entitlement);
  return entitlement;
}
