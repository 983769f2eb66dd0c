import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chunks } from '@/domain/lists';
import { runDueJobs } from '@/functions/jobs/runner';
import { changePair } from '@/functions/pairs/change';
import { community } from '../support/community';
import { peopleOn } from '../support/people';
import { anotherInstance, dumpDatabase } from '../support/server';

test('a like that is returned makes a match, and tells the one who liked first', async () => {
  const {
    server,
    members: [a, b],
    swipe,
    stored,
  } = await community(2);
  await a.call('notifications.register', { token: 'phone of a' });
  expect(await swipe(a, b, 'like')).toEqual({ matchId: null });
  const { matchId } = await swipe(b, a, 'like');
  expect(await stored('matches')).toMatchObject([
    { id: matchId, channelId: matchId, userA: a.id, userB: b.id, active: true },
  ]);
  await runDueJobs(server);
  expect(server.pushes).toMatchObject([
    { token: 'phone of a', kind: 'match', path: `/chat/${matchId}` },
  ]);
});

test('50 pairs liking each other at once make exactly 50 matches', async () => {
  const { members, swipe, stored } = await community(100);
  const replies = await Promise.all(
    chunks(members, 2).flatMap(([a, b]) => [swipe(a, b, 'like'), swipe(b, a, 'like')]),
  );
  expect(replies.filter(({ matchId }) => matchId)).toHaveLength(50);
  expect(await stored('matches')).toHaveLength(50);
}, 180_000);

test('60 likes at once from a free member store exactly 25', async () => {
  const {
    server,
    members: [liker, ...others],
    swipe,
    stored,
  } = await community(61);
  const throughEachInstance = [liker, { call: peopleOn(anotherInstance(server)).callAs(liker.id) }];
  const results = await Promise.allSettled(
    others.map((other, index) => swipe(throughEachInstance[index % 2], other, 'like')),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(35).fill('outOfLikes'));
  expect(await stored('swipes')).toHaveLength(25);
}, 180_000);

test('acceptance 4, on the server: the 26th like is refused and stores nothing, until midnight', async () => {
  const {
    server,
    members: [liker, last, passed, ...others],
    swipe,
    stored,
  } = await community(28);
  for (const other of others) await swipe(liker, other, 'like');
  const before = await dumpDatabase(server);
  await expect(swipe(liker, last, 'like')).rejects.toMatchObject({ code: 'outOfLikes' });
  expect(await dumpDatabase(server)).toEqual(before);

  await swipe(liker, passed, 'pass');
  server.clock.now = Date.parse('2027-03-04T00:00Z');
  await swipe(liker, last, 'like');
  expect(await stored('dailyCounters')).toMatchObject([
    { userId: liker.id, localDate: '2027-03-04', likesUsed: 1 },
  ]);
});

test('a repeated like spends nothing, and one retried after its rewind does nothing', async () => {
  const {
    server,
    members: [a, b],
    swipe,
    stored,
  } = await community(2);
  const id = randomUUID();
  await swipe(a, b, 'like', id);
  await swipe(a, b, 'like', id);
  await swipe(a, b, 'like');
  await changePair(server, a.id, b.id, { type: 'rewind', id });
  await swipe(a, b, 'like', id);
  expect(await stored('swipes')).toMatchObject([
    { fromId: a.id, toId: b.id, action: 'like', undone: true },
  ]);
  expect(await stored('dailyCounters')).toMatchObject([{ likesUsed: 1 }]);
});

test('a blocked member, an applicant, an unknown id and oneself all get the same refusal', async () => {
  const {
    server,
    members: [a, blocker],
    swipe,
    createApplicant,
  } = await community(2);
  await changePair(server, blocker.id, a.id, { type: 'block' });
  for (const target of [blocker, await createApplicant(), { id: randomUUID() }, a]) {
    await expect(swipe(a, target, 'like')).rejects.toMatchObject({
      code: 'memberUnavailable',
      details: {},
    });
  }
});
