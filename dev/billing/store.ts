import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { env } from '@/dev/guard';
import { HttpError } from '@/dev/hub/http';
import { settings } from '@/dev/hub/settings';
import type { VerifiedPurchase } from '@/domain/billing/purchase';

import { canHappen, type Order, type StoreAccount, type StoreEvent } from './account';
import { afterEvent, afterOrder } from './ledger';
import { sign } from './signing';

const file = resolve(env('AKOMA_DATA_DIR'), 'store.json');
const accounts = new Map<string, StoreAccount>(
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [],
);

export const accountNamed = (name: string): StoreAccount =>
  accounts.get(name) ?? {
    name,
    plan: null,
    unfinished: false,
    awaitingApproval: null,
    nextPayment: 'paid',
  };

export function update(name: string, change: Partial<StoreAccount>): StoreAccount {
  const account = { ...accountNamed(name), ...change };
  accounts.set(name, account);
  writeFileSync(`${file}.new`, JSON.stringify([...accounts]));
  renameSync(`${file}.new`, file);
  return account;
}

export const payerOf = (userId: string) =>
  [...accounts.values()].findLast(({ plan }) => plan?.accountToken === userId)?.name ?? null;

async function tellServer(plan: VerifiedPurchase) {
  const address = new URL('storeEvents', settings.apiUrl);
  const { ok, status } = await fetch(address, { method: 'POST', body: await sign('event', plan) });
  if (!ok) throw new HttpError(502, `The server answered the store’s event with ${status}.`);
}

function charge(name: string, order: Order, now: number) {
  const plan = afterOrder(accountNamed(name).plan, order, now);
  update(name, { plan, unfinished: true, awaitingApproval: null });
  return plan;
}

/** Sends no event, as if it were late, so that a purchase depends on the app handing in its receipt. */
export async function placeOrder(name: string, order: Order, now = Date.now()) {
  const outcome = accountNamed(name).nextPayment;
  update(name, { nextPayment: 'paid', awaitingApproval: outcome === 'pending' ? order : null });
  return outcome === 'paid'
    ? { receipt: await sign('receipt', charge(name, order, now)) }
    : outcome;
}

export async function approve(name: string) {
  const order = accountNamed(name).awaitingApproval;
  if (!order) throw new HttpError(409, 'No payment is waiting.');
  await tellServer(charge(name, order, Date.now()));
}

export async function bringAbout(name: string, event: StoreEvent) {
  const before = accountNamed(name).plan;
  if (!before || !canHappen(event, before.purchase, Date.now())) {
    throw new HttpError(409, 'That cannot happen to this store account’s plan.');
  }
  const plan = afterEvent(before, event, Date.now());
  update(name, { plan });
  await tellServer(plan);
}
