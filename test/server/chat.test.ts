import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { HOUR } from '@/domain/time';
import { matches, messages } from '@/functions/chat/matches';
import { readQuery } from '@/functions/core/firestore';
import { runDueJobs } from '@/functions/jobs/runner';
import { createWorld, isAllowed } from '../rules/world';
import { storeMessages } from '../support/chats';
import { peopleOn } from '../support/people';
import { anotherInstance } from '../support/server';

const { server, clientOf, cleanup, createMember, createStaff, match, upload } = await createWorld();
afterAll(cleanup);

async function startChat() {
  const [a, b] = [await createMember(), await createMember({ firstName: 'Julian' })];
  const matchId = await match(a, b);
  const send = (from, text, more = {}) =>
    from.call('chat.send', { id: randomUUID(), matchId, text, ...more });
  return {
    a,
    b,
    matchId,
    send,
    async sendPhoto(from) {
      const key = await upload(from, 'chat');
      await send(from, '', { photo: { key, aspect: 1 } });
      return key;
    },
    stored: () => readQuery(messages(server, matchId).orderBy('seq')),
    storedMatch: async () => (await matches(server).doc(matchId).get()).data(),
  };
}

const codeOf = (attempt) =>
  attempt.then(
    () => 'allowed',
    ({ code }) => code,
  );

test('messages sent at once and twice over, through two servers, are stored once in one order', async () => {
  const { a, b, send, stored, storedMatch } = await startChat();
  const slow = peopleOn({ ...anotherInstance(server), now: () => server.now() - HOUR });
  const ids = Array.from({ length: 6 }, () => randomUUID());
  const writerOf = (index) => (index % 2 ? a : b);
  await Promise.all([...ids, ...ids].map((id, index) => send(writerOf(index), 'Hello', { id })));
  const late = { call: slow.callAs(b.id) };
  await send(late, 'Hello', { id: ids[0] });
  expect(await send(late, 'From a slow clock')).toEqual({ seq: 7 });

  const all = await stored();
  expect(all.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(all.at(-1).sentAt).toBe(server.now());
  expect(await storedMatch()).toMatchObject({
    started: true,
    lastMessage: { text: 'From a slow clock' },
    unread: { [a.id]: 4, [b.id]: 3 },
  });
});

test('receipts go only on the other person’s messages, as far as they were read', async () => {
  const { a, b, matchId, send, stored, storedMatch } = await startChat();
  for (const writer of [a, b, a, a]) await send(writer, 'Hello');
  const firstRead = server.now();
  await b.call('chat.read', { matchId, upTo: 3 });
  server.clock.now += HOUR;
  await b.call('chat.read', { matchId, upTo: 3 });
  expect((await stored()).map(({ readAt }) => readAt)).toEqual([firstRead, null, firstRead, null]);
  expect((await storedMatch()).unread).toEqual({ [a.id]: 1, [b.id]: 1 });
});

test('more unread messages than one transaction takes are all marked read', async () => {
  const { a, b, matchId, stored, storedMatch } = await startChat();
  await storeMessages(server, matchId, 401, () => ({ fromId: a.id, readAt: null }));
  await b.call('chat.read', { matchId, upTo: 401 });
  expect((await stored()).filter(({ readAt }) => readAt === null)).toEqual([]);
  expect((await storedMatch()).unread[b.id]).toBe(0);
});

describe('what a message holds', async () => {
  const { a, b, send, sendPhoto, stored } = await startChat();
  const latest = async () => (await stored()).at(-1);

  test('a photo is covered until its recipient has written', async () => {
    for (const writer of [a, a, b, a]) await sendPhoto(writer);
    expect((await stored()).map(({ covered }) => covered)).toEqual([true, true, false, false]);
  });

  test.each([
    ['markup', '<b>{{name}}</b> $t(chat.photo)', '<b>{{name}}</b> $t(chat.photo)'],
    ['stray spaces and line breaks', '  One \r\n\r\n\r\n two ', 'One\n\ntwo'],
    ['2,000 emoji', '💜'.repeat(2000), '💜'.repeat(2000)],
  ])('text with %s stays text', async (_, typed, kept) => {
    await send(a, typed);
    expect((await latest()).text).toBe(kept);
  });

  test('a quote is the recipient’s own answer', async () => {
    await send(a, 'Where?', { prompt: 'buildingToward' });
    expect((await latest()).quote).toEqual({ q: 'buildingToward', a: 'A clinic of my own.' });
  });

  test.each([
    ['blank', ' \n\u200B ', 'Write a message first.'],
    ['over-long', 'a'.repeat(2001), 'Keep it to 2,000 characters or fewer.'],
  ])('%s text is refused in plain words', async (_, text, message) => {
    await expect(send(a, text)).rejects.toMatchObject({ code: 'invalidInput', message });
  });

  test('a photo must be the sender’s own finished upload, and goes out once', async () => {
    const unfinished = await upload(a, 'chat');
    server.files.delete(unfinished);
    const keys = [unfinished, await upload(b, 'chat'), a.profile.photoKeys[0], await sendPhoto(a)];
    const before = await stored();
    const codes = keys.map((key) => codeOf(send(a, '', { photo: { key, aspect: 1 } })));
    expect(await Promise.all(codes)).toEqual([
      ...Array(3).fill('photoMissing'),
      'photoAlreadySent',
    ]);
    expect(await stored()).toEqual(before);
  });
});

describe('who reaches a chat', () => {
  const OPEN = { byRules: [true, true, true], urls: 2, send: 'allowed', read: 'allowed' };
  const CLOSED = {
    byRules: [false, false, false],
    urls: 0,
    send: 'memberUnavailable',
    read: 'memberUnavailable',
  };

  async function chatWithPhotos() {
    const { a, b, matchId, send, sendPhoto, stored } = await startChat();
    const keys = [await sendPhoto(a), await sendPhoto(b)];
    const [first] = await stored();
    async function reachOf(person) {
      const client = clientOf(person);
      const channel = client.collection(`channels/${matchId}/messages`);
      const reads = [channel, channel.doc(first.id), client.doc(`matches/${matchId}`)];
      return {
        byRules: await Promise.all(reads.map((source) => isAllowed(source.get()))),
        urls: (await person.call('media.urls', { keys })).length,
        send: await codeOf(send(person, 'Hello')),
        read: await codeOf(person.call('chat.read', { matchId, upTo: 2 })),
      };
    }
    return { a, b, matchId, reachOf };
  }

  test('the two people do, and a third member reads no message and gets no photo URL', async () => {
    const { a, b, matchId, reachOf } = await chatWithPhotos();
    const third = await createMember();
    await match(a, third);
    expect(await codeOf(third.call('chat.unmatch', { matchId }))).toBe('memberUnavailable');
    expect(await Promise.all([a, b, third].map(reachOf))).toEqual([OPEN, OPEN, CLOSED]);
  });

  test.each([
    ['a block', ({ a, b }) => a.call('safety.block', { memberId: b.id })],
    ['an unmatch', ({ a, matchId }) => a.call('chat.unmatch', { matchId })],
  ])('after %s, neither reads a message or gets a photo URL', async (_, end) => {
    const chat = await chatWithPhotos();
    await end(chat);
    await end(chat);
    expect(await Promise.all([chat.a, chat.b].map(chat.reachOf))).toEqual([CLOSED, CLOSED]);
  });

  test('after a removal, neither reads a message or gets a photo URL', async () => {
    const { a, b, reachOf } = await chatWithPhotos();
    const moderator = await createStaff('moderator');
    await moderator.call('moderation.remove', { userId: a.id, note: 'Harassment.' });
    expect(await reachOf(a)).toEqual({ ...CLOSED, send: 'forbidden', read: 'forbidden' });
    expect(await reachOf(b)).toEqual(CLOSED);

    await runDueJobs(server);
    const listed = clientOf(b).collection('matches').where('userIds', 'array-contains', b.id);
    expect((await listed.where('active', '==', true).get()).size).toBe(0);
  });
});

test('a push leads to the chat, has the text only by choice, and follows the token’s account', async () => {
  const { a, b, matchId, send } = await startChat();
  const token = randomUUID();
  async function pushesFor(writer, text) {
    server.pushes.length = 0;
    await send(writer, text);
    await runDueJobs(server);
    return server.pushes.map(({ title, body, path }) => ({ title, body, path }));
  }
  await runDueJobs(server);
  await a.call('notifications.register', { token });
  const push = { title: 'Julian', path: `/chat/${matchId}` };
  expect(await pushesFor(b, 'Seven?')).toEqual([{ ...push, body: 'Sent you a message.' }]);

  await clientOf(a).doc(`preferences/${a.id}`).set({ previews: true });
  expect(await pushesFor(b, 'Or eight?')).toEqual([{ ...push, body: 'Or eight?' }]);

  await b.call('notifications.register', { token });
  expect(await pushesFor(b, 'Or nine?')).toEqual([]);
});
