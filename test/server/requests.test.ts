import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '@/domain/time';
import { runDueJobs } from '@/functions/jobs/runner';
import { inventMember, seededRandom, storeCrowd } from '../support/crowd';
import { peopleOn } from '../support/people';
import { writeTo } from '../support/safety';
import { createTestServer, dumpDatabase, NOON } from '../support/server';

async function circleOf(size) {
  const server = createTestServer();
  const { callAs, grantPlan } = peopleOn(server);
  const random = seededRandom(size);
  const crowd = [...Array(size)].map(() =>
    inventMember(random, { gender: 'man', interestedIn: ['man'] }),
  );
  await storeCrowd(server, crowd);
  return {
    server,
    grantPlan,
    members: crowd.map(({ user: { id } }) => ({ id, call: callAs(id) })),
  };
}

test('a request is stored, counted and pushed once, and accepting makes it the chat’s first message', async () => {
  const { server, members } = await circleOf(2);
  const [a, b] = members;
  await b.call('notifications.register', { token: 'b' });
  const input = { id: randomUUID(), text: '  Which  records? ', prompt: 'idealSunday' };
  await writeTo(a, b, input);
  expect(await writeTo(a, b, input)).toEqual({ matchId: null });
  await expect(writeTo(a, b)).rejects.toMatchObject({ code: 'alreadyWrote' });
  await runDueJobs(server);
  expect(server.pushes).toMatchObject([
    { kind: 'request', body: 'Sent you a direct message.', path: '/matches?tab=requests' },
  ]);

  await expect(a.call('requests.accept', { fromId: b.id })).rejects.toMatchObject({
    code: 'memberUnavailable',
  });
  const { matchId } = await b.call('requests.accept', { fromId: a.id });
  expect(await b.call('requests.accept', { fromId: a.id })).toEqual({ matchId });
  expect(await dumpDatabase(server)).toMatchObject({
    [`dailyCounters/${a.id}`]: { dmsUsed: 1, likesUsed: 0 },
    [`directMessages/${a.id}_${b.id}`]: { status: 'accepted', channelId: matchId },
    [`channels/${matchId}/messages/${input.id}`]: {
      seq: 1,
      text: 'Which records?',
      quote: { q: 'idealSunday' },
    },
  });
});

test('a refused request leaves nothing behind, and the fourth goes at local midnight', async () => {
  const { server, members } = await circleOf(5);
  const [sender, fourth, ...others] = members;
  await sender.call('members.setTimeZone', { timeZone: 'America/New_York' });
  await Promise.all(others.map((other) => writeTo(sender, other)));
  const before = await dumpDatabase(server);

  server.clock.now = NOON + 12 * HOUR - 1;
  for (const [to, text, message] of [
    [fourth, 'Hello', 'You’ve used today’s 3 direct messages. They come back at midnight.'],
    [fourth, ' \n\u200B', 'Write a message first.'],
    [fourth, 'x'.repeat(501), 'Keep it to 500 characters or fewer.'],
    [{ id: randomUUID() }, 'Hello', 'This member isn’t available.'],
  ]) {
    await expect(writeTo(sender, to, { text })).rejects.toMatchObject({ message });
  }
  expect(await dumpDatabase(server)).toEqual(before);

  server.clock.now += 1;
  expect(await writeTo(sender, fourth)).toEqual({ matchId: null });
});

test('nothing that reaches the sender tells declined from pending', async () => {
  const { server, members } = await circleOf(2);
  const [a, b] = members;
  await a.call('notifications.register', { token: 'a' });
  await writeTo(a, b);
  const sendersView = async () => [
    await a.call('members.cards', { ids: [b.id] }),
    await writeTo(a, b).catch(({ code }) => code),
  ];
  const whilePending = await sendersView();
  await b.call('requests.decline', { fromId: a.id });
  await runDueJobs(server);
  expect(await sendersView()).toEqual(whilePending);
  expect(server.pushes).toEqual([]);
});

test('a request from incognito shows its sender to that member, and two that cross make a match', async () => {
  const { members, grantPlan } = await circleOf(2);
  const [vip, other] = members;
  await grantPlan(vip, 'vip');
  await vip.call('incognito.set', { on: true });
  await expect(writeTo(other, vip)).rejects.toMatchObject({ code: 'memberUnavailable' });
  await writeTo(vip, other);
  expect(await writeTo(other, vip)).toEqual({ matchId: [vip.id, other.id].sort().join('_') });
});

test('a request that holds a hidden word sends no push', async () => {
  const { server, members } = await circleOf(3);
  const [recipient, seller, suitor] = members;
  await recipient.call('notifications.register', { token: 'recipient' });
  await server.db
    .doc(`preferences/${recipient.id}`)
    .set({ previews: true, hiddenWords: ['crypto'] });
  await writeTo(seller, recipient, { text: 'Have you heard of CRÝPTO?' });
  await writeTo(suitor, recipient, { text: 'Have you heard this record?' });
  await runDueJobs(server);
  expect(server.pushes.map(({ body }) => body)).toEqual(['Have you heard this record?']);
});
