import { setTimeout as wait } from 'node:timers/promises';
import { afterEvent, afterOrder } from '@/dev/billing/ledger';
import { sign } from '@/dev/billing/signing';
import { receiveStoreEvent } from '@/functions/billing/events';
import { HOUSTON } from '../support/samples';

/** What a simulated member may do next, with how often. Each notes what the server told them. */
const MOVES = {
  like: [8, (me) => approach(me, 'discover.swipe', { action: 'like' }, me.likes)],
  pass: [1, (me) => approach(me, 'discover.swipe', { action: 'pass' }, [])],
  request: [3, (me) => approach(me, 'requests.send', { text: 'Good evening' }, me.requests)],
  accept: [1, accept],
  write: [10, write],
  read: [2, (me) => inChat(me, (matchId) => me.call('chat.read', { matchId, upTo: 1e6 }))],
  rewind: [1, (me) => me.lastSwipeId && me.call('discover.rewind', { id: me.lastSwipeId })],
  buy: [0.7, buy],
  borrowPlan: [1, borrowPlan],
  refund: [0.3, refund],
  incognito: [1, (me) => me.plan && me.call('incognito.set', { on: me.random.next() < 0.7 })],
  visit: [1, (me) => me.plan && me.call('discover.visit', { cityId: HOUSTON.cityId })],
  unmatch: [0.2, (me) => inChat(me, (matchId) => me.call('chat.unmatch', { matchId }))],
  block: [0.3, (me) => me.call('safety.block', { memberId: me.random.pick(me.circle).id })],
  unblock: [0.5, (me) => me.call('safety.unblock', { memberId: me.random.pick(me.circle).id })],
} as const;

const LOTS = Object.values(MOVES).flatMap(([weight, move]) => Array(weight * 10).fill(move));

const inChat = (me, act) => me.matchIds.size > 0 && act(me.random.pick([...me.matchIds]));

function noteMatch(me, other, { reply }) {
  if (reply?.matchId) for (const party of [me, other]) party.matchIds.add(reply.matchId);
}

async function approach(me, name, details, ledger) {
  const [other, id] = [me.random.pick(me.circle), me.random.id()];
  const outcome = await me.call(name, { id, toId: other.id, ...details });
  ledger.push({ toId: other.id, state: outcome.state });
  me.lastSwipeId = id;
  noteMatch(me, other, outcome);
}

async function accept(me) {
  const other = me.circle.findLast(({ requests }) => requests.some(({ toId }) => toId === me.id));
  if (other) noteMatch(me, other, await me.call('requests.accept', { fromId: other.id }));
}

function write(me) {
  return inChat(me, async (matchId) => {
    const id = me.random.id();
    const { state, reply } = await me.call('chat.send', { id, matchId, text: `Note ${id}` });
    me.messages.push({ id, matchId, state, seq: reply?.seq });
  });
}

async function buy(me) {
  const productId = me.random.pick(['deluxe_1m', 'vip_1m']);
  // A purchase made outside the app names no account, and goes to whoever claims it first.
  const accountToken = me.random.pick([me.id, null]);
  me.plan = afterOrder(me.plan, { productId, accountToken, starts: 'now' }, me.server.now());
  const receipt = await sign('receipt', me.plan);
  const claimants = [me, me.random.pick(me.circle)];
  await Promise.all(claimants.map(({ call }) => call('billing.claim', { receipt })));
}

async function borrowPlan(me) {
  const payer = me.circle.find(({ plan }) => plan);
  if (payer) await me.call('billing.restore', { receipts: [await sign('receipt', payer.plan)] });
}

async function refund(me) {
  if (!me.plan) return;
  me.plan = afterEvent(me.plan, 'refund', me.server.now());
  await receiveStoreEvent(me.server, { body: await sign('event', me.plan), headers: {} });
}

export function simulatedMember(id, random, server, network) {
  const call = (name, input) => network.send(random, id, name, input);
  const ledgers = { likes: [], requests: [], messages: [], matchIds: new Set() };
  return { id, random, server, call, circle: [], plan: null, hasLeft: false, ...ledgers };
}

export async function live(me, { steps, longestPause, leavesAt }) {
  for (let step = 0; step < Math.min(steps, leavesAt); step++) {
    await wait(me.random.below(longestPause));
    await me.random.pick(LOTS)(me);
  }
  if (leavesAt > steps) return;
  await me.call('account.delete', { forfeitsPlan: true });
  me.hasLeft = true;
}
