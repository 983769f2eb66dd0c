import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SEALED_FOR } from '@/domain/safety/sealedChat';
import { sweep } from '@/functions/jobs/runner';
import { changeMember } from '@/functions/members/save';
import { partWays } from '@/functions/pairs/partWays';
import { peopleOn } from '../support/people';
import { block, report, writeTo } from '../support/safety';
import { createTestServer, dumpDatabase, NOON } from '../support/server';

const UNAVAILABLE = { code: 'memberUnavailable' };

async function gather(...names) {
  const server = createTestServer();
  const people = peopleOn(server);
  const members = [];
  for (const firstName of names) members.push(await people.createMember({ firstName }));
  const read = async (path) => (await server.db.doc(path).get()).data();
  return { server, people, members, read };
}

test('a block hides both from each other, and unblocking revives no match', async () => {
  const { people, members, read } = await gather('Ada', 'Bea', 'Cleo');
  const [ada, bea, cleo] = members;
  const matchId = await people.match(ada, bea);
  const namesSeenBy = async (viewer) =>
    (await viewer.call('members.cards', { ids: members.map(({ id }) => id) })).map(
      (card) => card.firstName,
    );

  for (const other of [bea, bea, cleo]) await block(ada, other);
  expect(await namesSeenBy(ada)).toEqual(['Ada']);
  expect(await namesSeenBy(bea)).toEqual(['Bea', 'Cleo']);
  expect((await bea.call('safety.blocked', {})).items).toEqual([]);
  await cleo.call('safety.unblock', { memberId: ada.id });
  await ada.call('safety.unblock', { memberId: bea.id });
  expect(await ada.call('safety.blocked', {})).toEqual({
    items: [{ id: cleo.id, firstName: 'Cleo', blockedAt: NOON }],
    next: null,
  });

  await ada.call('safety.unblock', { memberId: cleo.id });
  expect(await namesSeenBy(ada)).toEqual(['Ada', 'Cleo']);
  expect(await read(`matches/${matchId}`)).toMatchObject({ active: false });
});

test('blocking or reporting an id does not tell a hidden member from nobody', async () => {
  const { server, people, members } = await gather('Ada', 'Incognito', 'Blocker');
  const [ada, incognito, blocker] = members;
  await people.grantPlan(incognito, 'vip');
  await incognito.call('incognito.set', { on: true });
  await block(blocker, ada);
  const applicant = await people.createApplicant();
  const before = await dumpDatabase(server);

  for (const target of [incognito, blocker, applicant, ada, { id: randomUUID() }]) {
    await expect(block(ada, target)).rejects.toMatchObject(UNAVAILABLE);
    await expect(report(ada, target)).rejects.toMatchObject(UNAVAILABLE);
    expect(await ada.call('safety.unblock', { memberId: target.id })).toBeUndefined();
  }
  expect(await dumpDatabase(server)).toEqual(before);
});

test('an unmatch, a block and a deletion look alike, and each can be reported', async () => {
  const { server, people, members, read } = await gather('Ada', 'Unmatcher', 'Blocker', 'Leaver');
  const [ada, unmatcher, blocker, leaver] = members;
  const others = members.slice(1);
  for (const other of others) {
    const matchId = await people.match(ada, other);
    await other.call('chat.send', { id: randomUUID(), matchId, text: `From ${other.firstName}` });
    if (other === unmatcher) await other.call('chat.unmatch', { matchId });
  }
  await block(blocker, ada);
  await changeMember(server, leaver.id, ({ user }) => ({ user: { ...user, deletedAt: NOON } }));
  await partWays.run(server, { userId: leaver.id });
  for (const name of ['users', 'profiles']) await server.db.doc(`${name}/${leaver.id}`).delete();

  const { items } = await ada.call('safety.pastMatches', {});
  expect(new Set(items)).toEqual(
    new Set(
      others.map(({ id, firstName }) => ({
        id,
        firstName,
        matchedAt: NOON,
        expiresAt: NOON + SEALED_FOR,
      })),
    ),
  );
  for (const other of others) {
    expect(await block(ada, other)).toBeUndefined();
    expect(await read(`reports/${await report(ada, other)}`)).toMatchObject({
      targetName: other.firstName,
      evidence: { messages: [{ text: `From ${other.firstName}` }] },
    });
  }
});

test('a request is evidence too, even once its sender has blocked the recipient', async () => {
  const { members, read } = await gather('Ada', 'Bea');
  const [ada, bea] = members;
  await writeTo(bea, ada, { text: 'Send me money' });
  await block(bea, ada);
  const id = await report(ada, bea, { reason: 'fake', text: ' Asked for money ' });
  await report(ada, bea, { id });
  expect(await read(`reports/${id}`)).toMatchObject({
    reason: 'fake',
    text: 'Asked for money',
    state: 'open',
    evidence: {
      profile: { firstName: 'Bea' },
      messages: [{ fromId: bea.id, text: 'Send me money' }],
    },
  });
  expect(await read(`cases/${bea.id}`)).toMatchObject({ openReports: 1 });
});

test('day 21 erases a chat and its photos, but not the 50 messages that a report kept', async () => {
  const { server, people, members, read } = await gather('Ada', 'Bea');
  const [ada, bea] = members;
  await writeTo(bea, ada, { text: 'Opening words' });
  const { matchId } = await ada.call('requests.accept', { fromId: bea.id });
  const sendPhoto = async () => {
    const key = await people.upload(bea, 'chat');
    await bea.call('chat.send', { id: randomUUID(), matchId, photo: { key, aspect: 1 } });
    return key;
  };
  const early = await sendPhoto();
  const filler = server.db.batch();
  for (let seq = 3; seq <= 60; seq++) {
    const message = {
      id: `m${seq}`,
      seq,
      fromId: bea.id,
      text: `No. ${seq}`,
      photoKey: null,
      sentAt: NOON,
    };
    filler.set(server.db.doc(`channels/${matchId}/messages/${message.id}`), message);
  }
  await filler.update(server.db.doc(`matches/${matchId}`), { 'lastMessage.seq': 60 }).commit();
  const late = await sendPhoto();
  await bea.call('chat.unmatch', { matchId });

  server.clock.now = NOON + SEALED_FOR - 1;
  await sweep(server);
  const reportId = await report(ada, bea);
  expect(server.files.has(early)).toBe(true);

  server.clock.now += 1;
  expect((await ada.call('safety.pastMatches', {})).items).toEqual([]);
  await sweep(server);
  const left = await dumpDatabase(server);
  expect(Object.keys(left).filter((path) => path.includes(matchId))).toEqual([`pairs/${matchId}`]);
  expect(JSON.stringify(left)).not.toContain('Opening words');
  expect([early, late].map((key) => server.files.has(key))).toEqual([false, true]);
  const { messages } = (await read(`reports/${reportId}`)).evidence;
  expect([messages.length, messages[0].text, messages[49].photoKey]).toEqual([50, 'No. 12', late]);
});
