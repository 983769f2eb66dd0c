import { beforeAll, describe, expect, test, vi } from 'vitest';
import { tierAt } from '@/domain/billing/entitlement';
import { isRunning } from '@/domain/billing/purchase';
import { unique } from '@/domain/lists';
import { FREE_ALLOWANCE } from '@/domain/member/allowance';
import { rebuild } from '@/functions/discover/rebuild';
import { dumpDatabase } from '../support/server';
import { LIKES_USED_AT_START, runSoak } from './run';

vi.mock('firebase-functions/logger');

const SHORT_RUN = { seed: 11, members: 16, steps: 24 };
const size = process.env.AKOMA_SOAK ? JSON.parse(process.env.AKOMA_SOAK) : SHORT_RUN;

let server, members, network, database;

const within = (path, dump = database) =>
  Object.entries(dump)
    .filter(([name]) => name.startsWith(`${path}/`))
    .map(([name, data]) => ({ ...data, documentId: name.split('/').at(-1) }));

describe(`after ${size.members} members act at once through faults (seed ${size.seed})`, () => {
  beforeAll(async () => {
    ({ server, members, network } = await runSoak(size));
    database = await dumpDatabase(server);
    const stored = ['swipes', 'matches', 'channels', 'purchases', 'blocks'];
    const counts = stored.map((name) => [
      name.replace('channels', 'messages'),
      within(name).length,
    ]);
    if (size !== SHORT_RUN) console.table({ ...network.counts, ...Object.fromEntries(counts) });
  }, 0);

  test('every kind of fault happened, and no call crashed', () => {
    expect(Object.values(network.counts)).not.toContain(0);
    expect(network.crashes).toEqual([]);
  });

  test('no message is lost, doubled or out of order', () => {
    const sent = members.flatMap(({ messages }) => messages);
    expect(sent.map(({ state }) => state)).toContain('done');
    for (const { id, matchId, state, seq } of sent) {
      const stored = database[`channels/${matchId}/messages/${id}`];
      if (state !== 'unsure') expect(stored?.seq, id).toBe(seq);
    }
    for (const { id, userIds, unread, lastMessage } of within('matches')) {
      const chat = within(`channels/${id}/messages`).sort((a, b) => a.seq - b.seq);
      expect(chat.map(({ seq }) => seq)).toEqual(chat.map((_, index) => index + 1));
      expect(lastMessage?.id).toBe(chat.at(-1)?.id);
      for (const userId of userIds) {
        const typed = members.find((member) => member.id === userId).messages.map((one) => one.id);
        const arrived = chat.map((one) => one.id).filter((one) => typed.includes(one));
        expect(arrived).toEqual(typed.filter((one) => arrived.includes(one)));
        const waiting = chat.filter(({ fromId, readAt }) => fromId !== userId && !readAt);
        expect(unread[userId]).toBe(waiting.length);
      }
    }
  });

  test('no match is doubled, missed or one-sided', () => {
    const matches = within('matches');
    expect(matches.map(({ active }) => active)).toContain(true);
    for (const { documentId, userIds, active } of matches) {
      expect(documentId).toBe(userIds.toSorted().join('_'));
      expect(database[`pairs/${documentId}`]?.match === 'active').toBe(active);
      if (active) expect(userIds.filter((id) => !database[`listings/${id}`])).toEqual([]);
    }
    for (const { documentId, mine, theirs, match } of within('pairs')) {
      const accepted = [mine, theirs].some(({ request }) => request?.status === 'accepted');
      expect(match !== 'none', documentId).toBe(Boolean(mine.like && theirs.like) || accepted);
      expect(`matches/${documentId}` in database).toBe(match !== 'none');
      if (mine.blockedAt ?? theirs.blockedAt) expect(match).not.toBe('active');
    }
    const celebrated = unique(members.flatMap(({ matchIds }) => [...matchIds]));
    expect(celebrated.filter((id) => !database[`matches/${id}`])).toEqual([]);
  });

  test('no allowance is exceeded, and a repeat spends nothing', () => {
    const neverPaid = members.filter(
      ({ id, hasLeft }) => !hasLeft && !database[`entitlements/${id}`],
    );
    const counters = neverPaid.map(({ id }) => database[`dailyCounters/${id}`]);
    expect(Math.max(...counters.map(({ likesUsed }) => likesUsed))).toBe(FREE_ALLOWANCE.likesUsed);
    neverPaid.forEach(({ likes, requests }, index) => {
      const { likesUsed, dmsUsed } = counters[index];
      expect(dmsUsed).toBeLessThanOrEqual(FREE_ALLOWANCE.dmsUsed);
      for (const [acts, spent] of [
        [likes, likesUsed - LIKES_USED_AT_START],
        [requests, dmsUsed],
      ]) {
        const reached = acts.filter(({ state }) => state !== 'refused').map(({ toId }) => toId);
        expect(spent).toBeLessThanOrEqual(unique(reached).length);
      }
    });
  });

  test('no plan is on two accounts, and none is held without its purchase', () => {
    const holders = within('entitlements').filter((held) => tierAt(held, server.now()) !== 'free');
    const paidFor = members
      .filter(({ plan }) => plan && isRunning(plan.purchase, server.now()))
      .map(({ plan }) => within('purchases').find((one) => one.purchase.id === plan.purchase.id))
      .flatMap((record) => record?.userId ?? []);
    expect(holders).not.toEqual([]);
    expect(holders.map(({ userId }) => userId).sort()).toEqual(unique(paidFor).sort());
  });

  test('those who left are gone, and no job is stuck', () => {
    const left = members.filter(({ hasLeft }) => hasLeft).map(({ id }) => id);
    const traces = ['profiles', 'listings', 'rosters', 'entitlements', 'swipes', 'blocks']
      .flatMap((name) => within(name))
      .filter((data) => left.some((id) => JSON.stringify(data).includes(id)));
    expect(left).not.toEqual([]);
    expect(traces).toEqual([]);
    expect(within('jobs').filter(({ attempts }) => attempts > 0)).toEqual([]);
  });

  test('listings, rosters and seen documents agree with the facts', { timeout: 0 }, async () => {
    const entries = (path, dump, keyOf, field) =>
      within(path, dump)
        .flatMap((data) => Object.entries(data[field] ?? {}).map((one) => `${keyOf(data)} ${one}`))
        .sort();
    const derived = (dump) => ({
      listings: within('listings', dump),
      rosters: entries('rosters', dump, ({ group, size }) => `${group} of ${size}`, 'entries'),
      seen: entries('seen', dump, ({ documentId }) => documentId, 'marks'),
    });
    await rebuild(server);
    expect(derived(database)).toEqual(derived(await dumpDatabase(server)));
  });
});
