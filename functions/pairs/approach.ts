import type { Transaction } from 'firebase-admin/firestore';
import type { Allowance } from '@/domain/member/allowance';
import { spend } from '@/domain/member/spending';
import { pairId, type Pair } from '@/domain/pair/pair';
import { reducePair, type PairEvent } from '@/domain/pair/reducer';
import { t } from '@/i18n';
import { readAll } from '../core/firestore';
import type { Caller } from '../core/operation';
import type { Server } from '../core/server';
import { dailyCounters } from '../members/collections';
import type { Meeting } from '../members/encounters';
import { notify } from '../notifications/notify';
import { savePair } from './change';

function costOf({ mine: before }: Pair, { mine: after }: Pair): Allowance | null {
  if (after.request && !before.request) return 'dmsUsed';
  return after.like && !before.like ? 'likesUsed' : null;
}

/**
 * Applies a swipe, a direct message or an acceptance: it spends the caller's allowance, saves the
 * pair and tells the other person of a match. It reads, so it comes before the transaction's writes.
 */
export async function approach(
  server: Server,
  transaction: Transaction,
  caller: Caller,
  { viewer, target, pair: before }: Meeting,
  event: PairEvent,
): Promise<Pair> {
  const after = reducePair(before, event, server.now());
  const cost = costOf(before, after);
  if (cost) {
    const ref = dailyCounters(server).doc(caller.id);
    const [counter = null] = await readAll(transaction, [ref]);
    transaction.set(ref, spend(counter, cost, caller, server.now()));
  }
  savePair(server, transaction, before, after);

  if (before.match !== after.match) {
    notify(server, transaction, {
      toId: target.id,
      about: { id: viewer.id, setting: 'chat' },
      kind: 'match',
      title: t('member.matchPush.title'),
      body: t('member.matchPush.body', { name: viewer.firstName }),
      path: `/chat/${pairId(viewer.id, target.id)}`,
    });
  }
  return after;
}
