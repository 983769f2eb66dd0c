import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { askHubAsServer } from '@/dev/hub/fromServer';
import { localServer } from '@/dev/hub/server';
import { STATUSES, type Status } from '@/domain/member/user';
import { DAY, HOUR } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import type { AppleCredential } from '@/services/providers/interfaces';
import { peopleOn } from '../support/people';
import { report } from '../support/safety';
import { createTestServer, dumpDatabase } from '../support/server';

const server = createTestServer();
const people = peopleOn(server);
const reviewer = await people.createStaff();

async function personWho(status: Status) {
  if (status === 'draft') return people.createAccount();
  const person = await people.createApplicant();
  if (status === 'waitlisted') return person;
  await people.decide(person, status === 'removed' ? 'accepted' : status, 'A note.');
  if (status === 'removed') {
    await reviewer.call('moderation.remove', { userId: person.id, note: 'A note.' });
  }
  return person;
}

const collectionsNaming = async ({ id }) => [
  ...new Set(
    Object.entries(await dumpDatabase(server))
      .filter((entry) => JSON.stringify(entry).includes(id))
      .map(([path]) => path.split('/')[0]),
  ),
];

test.each(STATUSES)('a %s account vanishes at once, and its number starts anew', async (status) => {
  const person = await personWho(status);
  await person.call('account.delete', { forfeitsPlan: false });
  await expect(person.call('account.export', {})).rejects.toMatchObject({ code: 'signedOut' });
  expect(JSON.stringify(await reviewer.call('review.queue', {}))).not.toContain(person.id);

  const again = await people.createAccount(person.phone);
  await runDueJobs(server);
  const { user } = await again.read();
  expect([await person.read(), user.status, user.tier]).toEqual([null, 'draft', 'free']);
  expect((await server.db.doc(`identities/${user.identityKey}`).get()).data()).toMatchObject({
    userId: again.id,
    history: ['rejected', 'removed'].includes(status) ? [{ event: status }] : [],
  });
});

test('a plan is not forfeited without the member’s word', async () => {
  const member = await people.createMember({ tier: 'deluxe' });
  await expect(member.call('account.delete', { forfeitsPlan: false })).rejects.toMatchObject({
    code: 'planAtStake',
  });
  expect((await member.read()).user.deletedAt).toBe(null);
});

test('deleting an Apple account revokes Apple’s token', async () => {
  const { providers, bundleId } = localServer;
  const withApple = { ...createTestServer({ apple: providers.apple }), bundleId, now: Date.now };
  const { callAs } = peopleOn(withApple);
  const appleId = `${randomUUID()}@example.com`;
  const { nonce } = await callAs(null)('signIn.appleNonce', {});
  const credential = await askHubAsServer<AppleCredential>('/apple/authorize', { appleId, nonce });
  const { token } = await callAs(null)('signIn.verifyApple', credential);
  expect(await askHubAsServer('/apple/authorized')).toContain(appleId);

  await callAs(decodeJwt<{ uid: string }>(token).uid)('account.delete', { forfeitsPlan: false });
  await runDueJobs(withApple);
  expect(await askHubAsServer('/apple/authorized')).not.toContain(appleId);
  expect((await withApple.db.collection('identities').get()).size).toBe(0);
});

test('a match can still report someone who deleted their account, with the chat', async () => {
  const [leaver, other] = [await people.createMember(), await people.createMember()];
  const matchId = await people.match(leaver, other);
  await leaver.call('chat.send', { id: randomUUID(), matchId, text: 'Unkind words' });
  await leaver.call('account.delete', { forfeitsPlan: false });
  await runDueJobs(server);
  const filed = await server.db.doc(`reports/${await report(other, leaver)}`).get();
  expect(filed.get('evidence.messages')).toMatchObject([{ text: 'Unkind words' }]);
});

test('what was under way during the purge is erased an hour later', async () => {
  const person = await people.createAccount();
  const key = await people.upload(person);
  server.files.delete(key);
  await person.call('account.delete', { forfeitsPlan: false });
  await runDueJobs(server);

  server.files.add(key);
  await server.db.doc(`rates/${person.id}`).set({ hour: 0, calls: {} });
  server.clock.now += HOUR;
  await sweep(server);
  expect([server.files.has(key), await collectionsNaming(person)]).toEqual([false, []]);
});

test.each(['rejected', 'removed'] as const)(
  'a %s profile is purged on day 30, and its owner still gets Closed',
  async (status) => {
    const person = await personWho(status);
    const { photoKeys } = (await person.read()).profile!;
    server.clock.now += 30 * DAY - 1;
    await sweep(server);
    expect(photoKeys.filter((key) => server.files.has(key))).toEqual(photoKeys);

    server.clock.now += 1;
    await sweep(server);
    expect(photoKeys.filter((key) => server.files.has(key))).toEqual([]);
    expect(await collectionsNaming(person)).toEqual(['auditLog', 'identities', 'users']);
    expect(await (await people.createAccount(person.phone)).read()).toMatchObject({
      user: { id: person.id, status, note: 'A note.', purgeAt: null, searchKeys: [] },
      profile: null,
    });
  },
);

test('a chat photo that was never sent and a picture on no ad go after a week', async () => {
  const [member, other] = [await people.createMember(), await people.createMember()];
  const [sent, unsent] = [await people.upload(member, 'chat'), await people.upload(member, 'chat')];
  const keys = [sent, unsent, await people.upload(reviewer, 'ad')];
  const matchId = await people.match(member, other);
  await member.call('chat.send', { id: randomUUID(), matchId, photo: { key: sent, aspect: 1 } });
  server.clock.now += 7 * DAY;
  await sweep(server);
  expect(keys.filter((key) => server.files.has(key))).toEqual([sent]);
});
