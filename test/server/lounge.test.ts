import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chunks } from '@/domain/lists';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { readQuery } from '@/functions/core/firestore';
import { runDueJobs } from '@/functions/jobs/runner';
import { posts } from '@/functions/lounge/collections';
import { preferences } from '@/functions/notifications/notify';
import { changePair } from '@/functions/pairs/change';
import { reports } from '@/functions/safety/collections';
import { auditLog } from '@/functions/staff/audit';
import { replyTo, startThread } from '../support/lounge';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { anotherInstance, createTestServer, dumpDatabase } from '../support/server';

async function lounge() {
  const server = createTestServer();
  const people = peopleOn(server);
  const vip = (firstName) => people.createMember({ firstName, tier: 'vip' });
  const wait = (time) => (server.clock.now += time);
  return { server, wait, vip, ada: await vip('Adaeze'), xav: await vip('Xavier'), ...people };
}

const threadsOf = async (reader, input = {}) => (await reader.call('lounge.threads', input)).items;
const titlesOf = async (reader, input?) =>
  (await threadsOf(reader, input)).map(({ title }) => title);
const open = (reader, threadId) => reader.call('lounge.thread', { threadId });
const expectRefusal = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

test('threads come by latest activity and by topic, and only to VIP members', async () => {
  const { ada, xav, wait, createMember } = await lounge();
  const money = await startThread(ada, '  Money   talk ');
  wait(MINUTE);
  await startThread(xav, 'Accra', 'travel');
  expect(await titlesOf(ada)).toEqual(['Accra', 'Money talk']);
  wait(MINUTE);
  await replyTo(xav, money, 'Early.');
  expect(await titlesOf(ada)).toEqual(['Money talk', 'Accra']);
  expect(await titlesOf(ada, { topic: 'travel' })).toEqual(['Accra']);

  await expectRefusal(threadsOf(await createMember({ tier: 'deluxe' })), 'needsVip');
  wait(30 * DAY);
  await expectRefusal(open(ada, money), 'needsVip');
});

test('30 replies at once give a count of 30, and their pages hold each one once', async () => {
  const { server, ada, xav } = await lounge();
  const threadId = await startThread(ada, 'Roll call');
  const elsewhere = { call: peopleOn(anotherInstance(server)).callAs(xav.id) };
  const ids = await Promise.all(
    Array.from({ length: 30 }, (_, n) => replyTo(n % 15 ? ada : elsewhere, threadId, `Here ${n}`)),
  );
  const first = await open(xav, threadId);
  const second = await xav.call('lounge.thread', { threadId, after: first.next });
  expect(first.thread.replyCount).toBe(30);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
});

test('a page is one call, with the same reads at 10,000 posts as at 100', async () => {
  const { server, ada, xav } = await lounge();
  const threadId = await startThread(ada, 'The first');
  const thread = (await posts(server).doc(threadId).get()).data();
  let count = 1;
  const readsAt = async (size) => {
    const copies = Array.from({ length: size - count }, (_, n) => ({
      ...thread,
      id: randomUUID(),
      parentId: n % 2 ? threadId : null,
      rank: thread.rank + count++,
    }));
    for (const some of chunks(copies, 500)) {
      const batch = server.db.batch();
      for (const copy of some) batch.set(posts(server).doc(copy.id), copy);
      await batch.commit();
    }
    const list = await metered(() => xav.call('lounge.threads', {}));
    const replies = await metered(() => open(xav, threadId));
    return [list, replies].map(({ result, reads }) => ({ items: result.items.length, reads }));
  };
  const expected = [
    { items: 20, reads: 48 },
    { items: 20, reads: 53 },
  ];
  expect(await readsAt(100)).toEqual(expected);
  expect(await readsAt(10_000)).toEqual(expected);
});

test('a repeated change counts once, and only its author edits or deletes a post', async () => {
  const { ada, xav } = await lounge();
  const postId = await startThread(ada, 'Money');
  const reply = { id: randomUUID(), threadId: postId, body: 'Early.' };
  const twice = (name, input) => Promise.all([xav.call(name, input), xav.call(name, input)]);
  await twice('lounge.reply', reply);
  await twice('lounge.appreciate', { postId, on: true });
  await twice('lounge.edit', { postId: reply.id, title: 'Not for replies', body: 'Very early.' });
  expect(await open(xav, postId)).toMatchObject({
    thread: { replyCount: 1, appreciations: 1, appreciated: true, following: true, mine: false },
    items: [{ title: '', body: 'Very early.', edited: true, mine: true }],
  });

  await expectRefusal(xav.call('lounge.edit', { postId, body: 'Mine now' }), 'postUnavailable');
  await expectRefusal(xav.call('lounge.delete', { postId }), 'postUnavailable');
  await expectRefusal(replyTo(ada, reply.id, 'A reply has no replies'), 'postUnavailable');
  await expectRefusal(replyTo(ada, postId, 'a'.repeat(2001)), 'invalidInput');

  await twice('lounge.delete', { postId: reply.id });
  await twice('lounge.reply', reply);
  await twice('lounge.appreciate', { postId, on: false });
  expect(await open(ada, postId)).toMatchObject({
    thread: { replyCount: 0, appreciations: 0 },
    items: [],
  });
  await ada.call('lounge.delete', { postId });
  expect(await threadsOf(xav)).toEqual([]);
});

test('what came since the last visit is marked until it is opened', async () => {
  const { ada, xav, wait } = await lounge();
  const newness = (items) => items.map(({ isNew }) => isNew);
  await startThread(ada, 'Quiet');
  const busy = await startThread(ada, 'Busy');
  await replyTo(ada, busy, 'Before');
  wait(MINUTE);
  expect(newness(await threadsOf(xav))).toEqual([false, false]);
  wait(HOUR);
  await replyTo(ada, busy, 'After');
  wait(HOUR);
  expect(newness(await threadsOf(xav))).toEqual([true, false]);
  expect(newness(await threadsOf(xav))).toEqual([true, false]);
  expect(newness((await open(xav, busy)).items)).toEqual([true, false]);
  expect(newness((await open(xav, busy)).items)).toEqual([true, false]);
  expect(newness(await threadsOf(xav))).toEqual([false, false]);
  wait(HOUR);
  expect(newness((await open(xav, busy)).items)).toEqual([false, false]);
});

test('incognito takes the name off every post, and for good off those written in it', async () => {
  const { server, ada, xav, wait, match } = await lounge();
  await match(ada, xav);
  await startThread(ada, 'Signed');
  wait(MINUTE);
  await ada.call('incognito.set', { on: true });
  await startThread(ada, 'Unsigned');
  const hidden = await threadsOf(xav);
  expect(hidden.map(({ author }) => author)).toEqual(['nameless', 'nameless']);
  for (const secret of [ada.id, 'Adaeze', ...ada.profile.photoKeys]) {
    expect(JSON.stringify(hidden)).not.toContain(secret);
  }
  await ada.call('incognito.set', { on: false });
  expect(await threadsOf(xav)).toMatchObject([
    { author: 'nameless' },
    { author: { id: ada.id, firstName: 'Adaeze', photo: { key: ada.profile.photoKeys[0] } } },
  ]);
  await changePair(server, ada.id, xav.id, { type: 'unmatch' });
  expect((await threadsOf(xav))[1].author.photo).toBeNull();
});

test('blocked people do not see each other’s posts, nor ever a nameless one written meanwhile', async () => {
  const { server, ada, xav } = await lounge();
  const hers = await startThread(ada, 'Hers');
  const his = await startThread(xav, 'His');
  await replyTo(ada, his, 'From her');
  await changePair(server, xav.id, ada.id, { type: 'block' });
  expect([await titlesOf(ada), await titlesOf(xav)]).toEqual([['Hers'], ['His']]);
  expect((await open(xav, his)).items).toEqual([]);
  await expectRefusal(replyTo(xav, hers, 'Hello'), 'postUnavailable');

  await ada.call('incognito.set', { on: true });
  await startThread(ada, 'Nameless');
  await ada.call('incognito.set', { on: false });
  await changePair(server, xav.id, ada.id, { type: 'unblock' });
  expect(await titlesOf(xav)).toEqual(['His', 'Hers']);
});

test('a mute hides an author’s nameless posts, but none that ever bore their name', async () => {
  const { server, ada, xav } = await lounge();
  await startThread(ada, 'Once signed');
  await ada.call('incognito.set', { on: true });
  const postId = await startThread(ada, 'First', 'career');
  await startThread(ada, 'Second');
  await xav.call('lounge.mute', { postId });
  await xav.call('lounge.mute', { postId });
  expect(await titlesOf(xav)).toEqual(['Once signed']);
  const mutes = await xav.call('lounge.mutes', {});
  expect(mutes).toEqual([{ id: expect.any(String), topic: 'career', createdAt: server.now() }]);
  await xav.call('lounge.unmute', { id: mutes[0].id });
  expect(await titlesOf(xav)).toHaveLength(3);
});

test('a report keeps the post as it was, and blocks nobody', async () => {
  const { server, ada, xav } = await lounge();
  await ada.call('incognito.set', { on: true });
  const postId = await startThread(ada, 'Unkind');
  const report = { id: randomUUID(), postId, reason: 'harassment' };
  expect(await xav.call('lounge.report', report)).toBeUndefined();
  await ada.call('lounge.delete', { postId });
  expect(await readQuery(reports(server))).toMatchObject([
    { targetId: ada.id, evidence: { post: { id: postId, title: 'Unkind', nameless: true } } },
  ]);
  expect((await xav.call('safety.blocked', {})).items).toEqual([]);
});

test('a follower’s push has no text without previews, no nameless author, and ends with VIP', async () => {
  const { server, ada, xav, grantPlan } = await lounge();
  const postId = await startThread(ada, 'Money');
  for (const { id, call } of [ada, xav]) await call('notifications.register', { token: id });
  const pushed = async (meanwhile = async () => {}) => {
    await replyTo(xav, postId, 'Early.');
    await meanwhile();
    await runDueJobs(server);
    return server.pushes.splice(0).filter(({ kind }) => kind === 'lounge');
  };
  const saying = (body) => [
    { token: ada.id, title: 'Gentry Lounge', body, path: `/lounge/${postId}` },
  ];

  expect(await pushed()).toMatchObject(saying('Xavier replied in a thread you follow.'));
  await preferences(server).doc(ada.id).set({ previews: true });
  expect(await pushed(() => xav.call('incognito.set', { on: true }))).toMatchObject(
    saying('Incognito member: Early.'),
  );
  await ada.call('lounge.follow', { postId, on: false });
  expect(await pushed()).toEqual([]);
  await ada.call('lounge.follow', { postId, on: true });
  expect(await pushed(() => grantPlan(ada, 'vip', server.now()))).toEqual([]);
});

test('a removed member’s posts go at once, and others’ replies to them stay readable', async () => {
  const { server, ada, xav, wait, createStaff } = await lounge();
  await startThread(ada, 'Unanswered');
  const his = await startThread(xav, 'His');
  await replyTo(ada, his, 'Her reply');
  await ada.call('lounge.appreciate', { postId: his, on: true });
  await threadsOf(ada);
  wait(MINUTE);
  const hers = await startThread(ada, 'Answered');
  await replyTo(xav, hers, 'His reply');

  await (await createStaff()).call('moderation.remove', { userId: ada.id, note: 'Unkind.' });
  const left = { thread: { author: 'gone', title: '', body: '' }, items: [{ body: 'His reply' }] };
  expect(await titlesOf(xav)).toEqual(['', 'His']);
  expect(await open(xav, hers)).toMatchObject(left);

  await runDueJobs(server);
  expect(await open(xav, hers)).toMatchObject(left);
  expect(await open(xav, his)).toMatchObject({
    thread: { replyCount: 0, appreciations: 0 },
    items: [],
  });
  const kept = Object.entries(await dumpDatabase(server)).filter(([path]) => /^lounge/.test(path));
  expect(JSON.stringify(kept)).not.toMatch(new RegExp(`${ada.id}|nswered|Her reply`));
});

test('staff pin, lock and take down, in the log, without learning a nameless author', async () => {
  const { server, ada, xav, wait, createStaff } = await lounge();
  const [reviewer, moderator] = [await createStaff(), await createStaff('moderator')];
  const postId = await startThread(ada, 'House rules');
  wait(MINUTE);
  await xav.call('incognito.set', { on: true });
  const advert = await startThread(xav, 'Buy my course');

  await expectRefusal(moderator.call('lounge.pin', { postId, on: true }), 'forbidden');
  for (const name of ['lounge.pin', 'lounge.pin', 'lounge.lock']) {
    await reviewer.call(name, { postId, on: true });
    wait(MINUTE);
  }
  expect((await moderator.call('lounge.oversee', {})).items).toMatchObject([
    { title: 'House rules', pinned: true, locked: true },
    { author: 'nameless' },
  ]);
  await expectRefusal(replyTo(xav, postId, 'But'), 'threadLocked');
  await expectRefusal(ada.call('lounge.edit', { postId, body: 'But' }), 'threadLocked');

  const note = 'No selling, please.';
  await moderator.call('lounge.takeDown', { postId: advert, note });
  await moderator.call('lounge.takeDown', { postId: advert, note });
  expect(await titlesOf(ada)).toEqual(['House rules']);
  expect((await xav.read()).user.notices).toMatchObject([{ kind: 'takeDownPost', note }]);
  expect((await readQuery(auditLog(server).orderBy('at'))).slice(-4)).toMatchObject([
    { action: expect.not.stringMatching(/^post/) },
    { action: 'post_pinned', actorId: reviewer.id },
    { action: 'post_locked', actorId: reviewer.id },
    { action: 'post_taken_down', actorId: moderator.id, targetId: null, note },
  ]);
});
