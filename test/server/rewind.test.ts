import { expect, test } from 'vitest';
import { SECOND } from '@/domain/time';
import { runDueJobs } from '@/functions/jobs/runner';
import { community } from '../support/community';
import { writeTo } from '../support/safety';
import { dumpDatabase } from '../support/server';

/** A Deluxe member who has made these swipes in turn. Each swipe's id is its member's. */
async function afterSwiping(...actions) {
  const world = await community(actions.length + 1);
  const [viewer, ...others] = world.members;
  await world.grantPlan(viewer, 'deluxe');
  for (const [index, other] of others.entries()) {
    world.server.clock.now += SECOND;
    await world.swipe(viewer, other, actions[index], other.id);
  }
  const rewind = ({ id }) => viewer.call('discover.rewind', { id });
  return { ...world, viewer, others, rewind };
}

test('rewind steps back one swipe at a time, and a repeat changes nothing', async () => {
  const { others, rewind, stored } = await afterSwiping('like', 'pass');
  const [first, second] = others;
  await expect(rewind(first)).rejects.toMatchObject({ code: 'rewindNotLatest' });
  for (const member of [second, second, first]) {
    expect((await rewind(member)).card.id).toBe(member.id);
  }
  expect(await stored('swipes')).toMatchObject(Array(2).fill({ undone: true, open: false }));
});

test('a rewound like no longer makes a match', async () => {
  const { viewer, others, rewind, swipe } = await afterSwiping('like');
  await rewind(others[0]);
  expect(await swipe(others[0], viewer, 'like')).toEqual({ matchId: null });
});

test('rewind stops at a like that has made a match', async () => {
  const { server, viewer, others, rewind, swipe } = await afterSwiping('pass', 'like');
  const [passed, liked] = others;
  await swipe(liked, viewer, 'like');
  const before = await dumpDatabase(server);
  await expect(rewind(liked)).rejects.toMatchObject({ code: 'rewindMatched' });
  await expect(rewind(passed)).rejects.toMatchObject({ code: 'rewindNotLatest' });
  expect(await dumpDatabase(server)).toEqual(before);
});

test('rewind brings back no card of a member who has since blocked the viewer', async () => {
  const { viewer, others, rewind } = await afterSwiping('pass');
  await others[0].call('safety.block', { memberId: viewer.id });
  expect(await rewind(others[0])).toEqual({ card: null });
});

test('rewind steps past a member who has deleted their account', async () => {
  const { server, others, rewind } = await afterSwiping('pass', 'pass');
  await others[1].call('account.delete', { forfeitsPlan: false });
  await runDueJobs(server);
  expect(await rewind(others[1])).toEqual({ card: null });
  expect((await rewind(others[0])).card.id).toBe(others[0].id);
});

test('rewind steps past a direct message sent in incognito, and leaves its like', async () => {
  const { server, members, grantPlan, swipe } = await community(3);
  const [viewer, passed, written] = members;
  await grantPlan(viewer, 'vip');
  await viewer.call('incognito.set', { on: true });
  await swipe(viewer, passed, 'pass', passed.id);
  server.clock.now += SECOND;
  await writeTo(viewer, written);
  expect((await viewer.call('discover.rewind', { id: passed.id })).card.id).toBe(passed.id);
  expect(await written.call('likes.count', { list: 'likesYou' })).toEqual({
    count: 1,
    more: false,
  });
});

test('rewind undoes a pass that was followed by an incognito direct message to the same member', async () => {
  const { viewer, others, rewind, grantPlan } = await afterSwiping('pass', 'pass');
  const [earlier, recipient] = others;
  await grantPlan(viewer, 'vip');
  await viewer.call('incognito.set', { on: true });
  await writeTo(viewer, recipient);
  expect(await rewind(recipient)).toEqual({ card: null });
  expect((await rewind(earlier)).card.id).toBe(earlier.id);
});

test('rewind is refused once the plan has ended', async () => {
  const { server, viewer, others, rewind, grantPlan, stored } = await afterSwiping('pass');
  await grantPlan(viewer, 'deluxe', server.now() - SECOND);
  await expect(rewind(others[0])).rejects.toMatchObject({ code: 'needsDeluxe' });
  expect(await stored('swipes')).toMatchObject([{ undone: false }]);
});
