import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIKES_LISTS } from '@/domain/likes/lists';
import { chunks } from '@/domain/lists';
import { strangers } from '@/domain/pair/pair';
import { reducePair } from '@/domain/pair/reducer';
import { DAY, SECOND } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { savePair } from '@/functions/pairs/change';
import { swipeRef } from '@/functions/pairs/collections';
import { community } from '../support/community';
import { metered } from '../support/meter';
import { NOON } from '../support/server';

const idsOf = (members) => members.map(({ id }) => id);

/** Stores what each of them liking the viewer, and being passed, would: the first is the newest. */
async function fillLists(server, viewer, otherIds, newestAt = NOON) {
  const swipes = otherIds.flatMap((otherId, index) => {
    const swipe = { id: randomUUID(), createdAt: newestAt - index, undone: false, open: true };
    return [
      { ...swipe, fromId: otherId, toId: viewer.id, action: 'like' },
      { ...swipe, fromId: viewer.id, toId: otherId, action: 'pass' },
    ];
  });
  for (const some of chunks(swipes, 500)) {
    const batch = server.db.batch();
    for (const swipe of some) batch.set(swipeRef(server, swipe.fromId, swipe.id), swipe);
    await batch.commit();
  }
}

async function expectList(viewer, list, members) {
  const { items } = await viewer.call('likes.list', { list });
  expect(idsOf(items).sort()).toEqual(idsOf(members).sort());
  expect(await viewer.call('likes.count', { list })).toEqual({
    count: members.length,
    more: false,
  });
}

test('Likes You and its count leave out blocked, removed, rewound and answered likes', async () => {
  const { members, swipe, grantPlan, createStaff } = await community(10);
  const [viewer, waiting, hidden, blocked, blocker, removed, rewinder, passed, liked, written] =
    members;
  const id = randomUUID();
  await Promise.all([viewer, rewinder, hidden].map((member) => grantPlan(member, 'vip')));
  for (const admirer of members.slice(1)) await swipe(admirer, viewer, 'like', id);
  await expectList(viewer, 'likesYou', members.slice(1));

  await hidden.call('incognito.set', { on: true });
  await viewer.call('safety.block', { memberId: blocked.id });
  await blocker.call('safety.block', { memberId: viewer.id });
  await (await createStaff()).call('moderation.remove', { userId: removed.id, note: 'Unkind.' });
  await rewinder.call('discover.rewind', { id });
  await swipe(viewer, passed, 'pass');
  expect((await swipe(viewer, liked, 'like')).matchId).not.toBeNull();
  await viewer.call('requests.send', { id, toId: written.id, text: 'Hello there.' });
  await expectList(viewer, 'likesYou', [waiting, hidden]);
});

test('Second Chance and its count hold 30 days of passes on members who can still be liked', async () => {
  const { server, members, swipe, grantPlan, createStaff } = await community(9);
  const [viewer, old, waiting, hidden, blocked, blocker, removed, liked, rewound] = members;
  await swipe(viewer, old, 'pass');
  server.clock.now += 30 * DAY - SECOND;
  await Promise.all([viewer, hidden].map((member) => grantPlan(member, 'vip')));
  for (const member of members.slice(2)) await swipe(viewer, member, 'pass', member.id);
  await expectList(viewer, 'secondChance', members.slice(1));

  server.clock.now += SECOND;
  await viewer.call('discover.rewind', { id: rewound.id });
  await hidden.call('incognito.set', { on: true });
  await swipe(viewer, liked, 'like');
  await blocker.call('safety.block', { memberId: viewer.id });
  await viewer.call('safety.block', { memberId: blocked.id });
  await (await createStaff()).call('moderation.remove', { userId: removed.id, note: 'Unkind.' });
  await expectList(viewer, 'secondChance', [waiting]);
});

test('without a plan, the lists give a count alone and a pass cannot become a like', async () => {
  const { server, members, swipe, grantPlan } = await community(4);
  const [free, lapsed, admirer, passed] = members;
  await grantPlan(lapsed, 'deluxe', server.now() - SECOND);
  for (const viewer of [free, lapsed]) {
    await swipe(admirer, viewer, 'like');
    await swipe(viewer, passed, 'pass');
    for (const list of LIKES_LISTS) {
      expect(await viewer.call('likes.count', { list })).toEqual({ count: 1, more: false });
      await expect(viewer.call('likes.list', { list })).rejects.toMatchObject({
        code: 'needsDeluxe',
      });
    }
    await expect(swipe(viewer, passed, 'like')).rejects.toMatchObject({ code: 'needsDeluxe' });
  }
});

test('both lists are counted to 50 and paged, and cost the same with 5,000 swipes as with 100', async () => {
  const { server, members, grantPlan } = await community(101);
  const [viewer, ...others] = members;
  const ids = idsOf(others);
  const each = (name) => Promise.all(LIKES_LISTS.map((list) => viewer.call(name, { list })));
  await grantPlan(viewer, 'deluxe');

  await fillLists(server, viewer, ids.slice(0, 50));
  expect(await each('likes.count')).toEqual(Array(2).fill({ count: 50, more: false }));
  await fillLists(server, viewer, ids.slice(50, 51), NOON - 50);
  expect(await each('likes.count')).toEqual(Array(2).fill({ count: 50, more: true }));
  await fillLists(server, viewer, ids.slice(51), NOON - 51);

  for (const list of LIKES_LISTS) {
    const pages = [await viewer.call('likes.list', { list })];
    while (pages.at(-1).next) {
      pages.push(await viewer.call('likes.list', { list, after: pages.at(-1).next }));
    }
    expect(pages.map(({ items }) => idsOf(items))).toEqual([...chunks(ids, 20), []]);
  }

  const readsPerList = async (name) => (await metered(() => each(name))).reads / 2;
  const costs = async () => [await readsPerList('likes.list'), await readsPerList('likes.count')];
  expect(await costs()).toEqual([47, 109]);
  await fillLists(
    server,
    viewer,
    Array.from({ length: 4900 }, () => randomUUID()),
    NOON - DAY,
  );
  expect(await costs()).toEqual([47, 109]);
  await viewer.call('pause.set', { on: true });
  expect(await costs()).toEqual([7, 7]);
}, 180_000);

test('hidden members add no reads to a list after the first call', async () => {
  const { server, members, swipe, grantPlan } = await community(3);
  const [viewer, liker, passed] = members;
  await grantPlan(viewer, 'deluxe');
  await swipe(liker, viewer, 'like');
  await swipe(viewer, passed, 'pass');
  async function readBothLists() {
    await expectList(viewer, 'likesYou', [liker]);
    await expectList(viewer, 'secondChance', [passed]);
  }
  const baseline = await metered(readBothLists);

  // A random id has no listing, like a removed member.
  const batch = server.db.batch();
  const saveSwipe = (pair, type) =>
    savePair(server, batch, pair, reducePair(pair, { type, id: randomUUID() }, NOON + SECOND));
  for (let index = 0; index < 60; index++) {
    saveSwipe(strangers(randomUUID(), viewer.id), 'like');
    saveSwipe(strangers(viewer.id, randomUUID()), 'pass');
  }
  await batch.commit();
  await readBothLists();
  await runDueJobs(server);

  expect((await metered(readBothLists)).reads).toBe(baseline.reads);
});

describe('an excluded swipe', () => {
  async function createScenario() {
    const { server, members, swipe, grantPlan, stored } = await community(2);
    const [viewer, member] = members;
    await grantPlan(viewer, 'deluxe');
    await grantPlan(member, 'vip', NOON + DAY);

    async function triggerExclusion(list) {
      await runDueJobs(server);
      await expectList(viewer, list, []);
      await runDueJobs(server);
      expect(await stored('swipes')).toMatchObject([{ open: false, hiddenId: member.id }]);
    }
    async function expectListAfterSweep(list, expectedMembers) {
      await sweep(server);
      await expectList(viewer, list, expectedMembers);
    }
    return { server, viewer, member, swipe, triggerExclusion, expectListAfterSweep };
  }

  test('is restored when its member ends their pause', async () => {
    const { viewer, member, swipe, triggerExclusion, expectListAfterSweep } =
      await createScenario();
    await swipe(member, viewer, 'like');
    await member.call('pause.set', { on: true });
    await triggerExclusion('likesYou');

    await member.call('pause.set', { on: false });
    await expectListAfterSweep('likesYou', [member]);
  });

  test('is not restored once its member has blocked the viewer', async () => {
    const { viewer, member, swipe, triggerExclusion, expectListAfterSweep } =
      await createScenario();
    await swipe(member, viewer, 'like');
    await member.call('pause.set', { on: true });
    await triggerExclusion('likesYou');

    await member.call('safety.block', { memberId: viewer.id });
    await member.call('pause.set', { on: false });
    await expectListAfterSweep('likesYou', []);
  });

  test('is restored when the viewer’s interestedIn includes its member again', async () => {
    const { viewer, member, swipe, triggerExclusion, expectListAfterSweep } =
      await createScenario();
    await swipe(member, viewer, 'like');
    await member.call('profile.edit', { gender: 'nonbinary' });
    await triggerExclusion('likesYou');

    await viewer.call('profile.edit', { interestedIn: ['woman', 'nonbinary'] });
    await expectListAfterSweep('likesYou', [member]);
  });

  test('is restored when its incognito member likes the viewer', async () => {
    const { viewer, member, swipe, triggerExclusion, expectListAfterSweep } =
      await createScenario();
    await swipe(viewer, member, 'pass');
    await member.call('incognito.set', { on: true });
    await triggerExclusion('secondChance');

    await swipe(member, viewer, 'like');
    await expectListAfterSweep('secondChance', [member]);
  });

  test('is restored when its incognito member’s VIP plan expires', async () => {
    const { server, viewer, member, swipe, triggerExclusion, expectListAfterSweep } =
      await createScenario();
    await swipe(viewer, member, 'pass');
    await member.call('incognito.set', { on: true });
    await triggerExclusion('secondChance');

    server.clock.now += DAY;
    await expectListAfterSweep('secondChance', [member]);
  });
});
