import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SEALED_FOR } from '@/domain/safety/sealedChat';
import { MINUTE } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { changeMember } from '@/functions/members/save';
import { changeRole } from '@/functions/staff/roles';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { report } from '../support/safety';
import { createTestServer, NOON } from '../support/server';

async function convene() {
  const server = createTestServer();
  const people = peopleOn(server);
  const moderator = await people.createStaff('moderator', 'Odessa');
  const ada = await people.createMember({ firstName: 'Ada' });
  const rex = await people.createMember({ firstName: 'Rex' });
  const decide = (reportIds, outcome, more = {}, staff = moderator) =>
    staff.call('reports.decide', {
      id: randomUUID(),
      memberId: rex.id,
      reportIds,
      outcome,
      note: 'Not here.',
      ...more,
    });
  async function noticesOf(person) {
    await runDueJobs(server);
    return (await person.read()).user.notices.map(({ kind, note }) => [kind, note]);
  }
  async function logged() {
    const entries = await server.db
      .collection('auditLog')
      .where('actorId', '==', moderator.id)
      .get();
    return entries.docs.map((entry) => entry.get('action')).sort();
  }
  return { server, people, moderator, ada, rex, decide, noticesOf, logged };
}

test('the queue is oldest first by member, and a report that came after the reading stays open', async () => {
  const { server, moderator, ada, rex, decide, noticesOf, logged } = await convene();
  const queue = async () =>
    (await moderator.call('reports.queue', {})).items.map((row) => [
      row.firstName,
      row.reason,
      row.openReports,
    ]);
  const first = await report(ada, rex);
  server.clock.now += MINUTE;
  await report(rex, ada, { reason: 'other' });
  server.clock.now += MINUTE;
  await report(ada, rex, { reason: 'fake' });
  expect(await queue()).toEqual([
    ['Rex', 'harassment', 2],
    ['Ada', 'other', 1],
  ]);

  await decide([first], 'dismiss', { note: '' });
  expect(await queue()).toEqual([
    ['Ada', 'other', 1],
    ['Rex', 'fake', 1],
  ]);
  expect((await server.db.doc(`reports/${first}`).get()).get('state')).toBe('dismissed');
  expect(await noticesOf(ada)).toEqual([['reportHandled', null]]);
  expect(await noticesOf(rex)).toEqual([]);
  expect(await logged()).toEqual(['report_dismissed']);
});

test('a page of the queue costs 22 reads, however long the queue is', async () => {
  const server = createTestServer();
  const moderator = await peopleOn(server).createStaff('moderator');
  const batch = server.db.batch();
  for (let n = 0; n < 100; n++)
    batch.set(server.db.doc(`cases/c${n}`), { id: `c${n}`, openedAt: n, photoKey: null });
  await batch.commit();
  const { next } = await moderator.call('reports.queue', {});
  const { result, reads } = await metered(() => moderator.call('reports.queue', { after: next }));
  expect([result.items[0].id, result.items.length, reads]).toEqual(['c20', 20, 22]);
});

test('a warning needs a note, is given once, and shuts out a second decision', async () => {
  const { server, ada, rex, decide, noticesOf, logged } = await convene();
  await ada.call('notifications.register', { token: 'ada' });
  const reportIds = [await report(ada, rex)];
  await expect(decide(reportIds, 'warn', { note: ' ' })).rejects.toThrow('Give a reason.');
  const id = randomUUID();
  await Promise.all([decide(reportIds, 'warn', { id }), decide(reportIds, 'warn', { id })]);
  await expect(decide(reportIds, 'remove')).rejects.toMatchObject({ code: 'reportHandled' });
  expect(await noticesOf(rex)).toEqual([['warn', 'Not here.']]);
  expect(await noticesOf(ada)).toEqual([['reportHandled', null]]);
  expect(server.pushes.filter(({ kind }) => kind === 'account')).toMatchObject([{ token: 'ada' }]);
  expect(await logged()).toEqual(['member_warned']);
});

test('photos that are taken down reach no member, and stay as evidence', async () => {
  const { server, people, moderator, ada, rex, decide, noticesOf, logged } = await convene();
  const matchId = await people.match(ada, rex);
  const [messageId, sent] = [randomUUID(), await people.upload(rex, 'chat')];
  await rex.call('chat.send', { id: messageId, matchId, photo: { key: sent, aspect: 1 } });
  const [shown, spared] = rex.profile.photoKeys;
  const reportIds = [await report(ada, rex, { reason: 'inappropriate_photo' })];
  const { photos } = await moderator.call('reports.case', { memberId: rex.id });
  expect(photos.map(({ key }) => key)).toEqual([shown, spared, sent]);

  await expect(decide(reportIds, 'takeDown', { takeDown: [shown, spared] })).rejects.toMatchObject({
    code: 'lastPhoto',
  });
  const notTheirs = ada.profile.photoKeys[0];
  await decide(reportIds, 'takeDown', { takeDown: [shown, sent, notTheirs] });
  const viewable = await ada.call('media.urls', { keys: [shown, spared, sent, notTheirs] });
  expect(viewable.map(({ key }) => key)).toEqual([spared, notTheirs]);
  expect((await rex.read()).profile.photoKeys).toEqual([spared]);
  expect(
    (await server.db.doc(`channels/${matchId}/messages/${messageId}`).get()).data(),
  ).toMatchObject({
    photoKey: null,
    text: 'The committee took this photo down.',
  });
  expect(await noticesOf(rex)).toEqual([['takeDownPhoto', 'Not here.']]);
  expect([server.files.has(shown), server.files.has(sent)]).toEqual([true, true]);
  expect(await logged()).toEqual(['photo_taken_down']);
});

describe('a photo retained only as evidence', () => {
  /** Reports a profile photo and a chat photo, then removes every other reference to them. */
  async function createRetainedPhotos() {
    const { server, people, ada: reporter, rex: owner } = await convene();
    const matchId = await people.match(reporter, owner);
    const profileKey = await people.upload(owner);
    const chatKey = await people.upload(owner, 'chat');
    const photoKeys = [...owner.profile.photoKeys, profileKey];
    await changeMember(server, owner.id, ({ profile }) => ({ profile: { ...profile, photoKeys } }));
    await owner.call('chat.send', {
      id: randomUUID(),
      matchId,
      photo: { key: chatKey, aspect: 1 },
    });
    await report(reporter, owner);
    await reporter.call('chat.unmatch', { matchId });
    await owner.call('profile.edit', { photoKeys: owner.profile.photoKeys });
    server.clock.now += SEALED_FOR;
    await sweep(server);
    return { server, owner, profileKey, chatKey };
  }

  test('stays in the media store', async () => {
    const { server, profileKey, chatKey } = await createRetainedPhotos();
    expect(server.files.has(profileKey)).toBe(true);
    expect(server.files.has(chatKey)).toBe(true);
  });

  test('has no URL for its owner', async () => {
    const { owner, profileKey, chatKey } = await createRetainedPhotos();
    expect(await owner.call('media.urls', { keys: [profileKey, chatKey] })).toEqual([]);
  });

  test('is refused as missing when its owner reuses it', async () => {
    const { owner, profileKey } = await createRetainedPhotos();
    const photoKeys = [...owner.profile.photoKeys, profileKey];
    await expect(owner.call('profile.edit', { photoKeys })).rejects.toMatchObject({
      code: 'photoMissing',
    });
  });
});

test('a nameless post is traced for the committee alone, and taken down', async () => {
  const { people, moderator, ada, rex, decide, noticesOf, logged } = await convene();
  for (const member of [ada, rex]) await people.grantPlan(member, 'vip');
  await rex.call('incognito.set', { on: true });
  const post = {
    id: randomUUID(),
    title: 'Double your savings',
    body: 'Write to me for the details.',
  };
  await rex.call('lounge.start', { ...post, topic: 'wealth' });
  const id = randomUUID();
  await ada.call('lounge.report', { id, postId: post.id, reason: 'fake' });
  expect((await moderator.call('reports.case', { memberId: rex.id })).reports).toMatchObject([
    { targetName: 'Rex', evidence: { post: { ...post, nameless: true } } },
  ]);

  await decide([id], 'takeDown', { takeDown: [post.id] });
  expect((await ada.call('lounge.threads', {})).items).toEqual([]);
  expect(await noticesOf(rex)).toEqual([['takeDownPost', 'Not here.']]);
  expect((await ada.read()).user.notices).toEqual([{ id, kind: 'reportHandled', note: null }]);
  expect(await logged()).toEqual(['post_taken_down', 'report_upheld']);
});

test('a removal ends the membership at once', async () => {
  const { ada, rex, decide, noticesOf, logged } = await convene();
  await decide([await report(ada, rex)], 'remove');
  expect((await rex.read()).user).toMatchObject({ status: 'removed', note: 'Not here.' });
  expect(await ada.call('members.cards', { ids: [rex.id] })).toEqual([]);
  expect(await noticesOf(ada)).toEqual([['reportHandled', null]]);
  expect(await logged()).toEqual(['member_removed']);
});

test('a case that is upheld after a deletion follows the phone number', async () => {
  const { server, moderator, ada, rex, decide, logged } = await convene();
  const reportIds = [await report(ada, rex)];
  const { user } = await changeMember(server, rex.id, ({ user }) => ({
    user: { ...user, deletedAt: NOON },
  }));
  expect(await moderator.call('reports.case', { memberId: rex.id })).toMatchObject({
    standing: 'deleted',
  });
  await decide(reportIds, 'remove');
  const history = (await server.db.doc(`identities/${user.identityKey}`).get()).get('history');
  expect(history.map(({ event }) => event)).toEqual(['reported', 'removed']);
  expect(await logged()).toEqual(['report_upheld']);
});

test('staff neither see a case about them, nor decide a report that they made', async () => {
  const { server, ada, rex, decide } = await convene();
  const reportIds = [await report(ada, rex)];
  await expect(ada.call('reports.queue', {})).rejects.toMatchObject({ code: 'forbidden' });
  for (const { id } of [ada, rex]) {
    await changeMember(server, id, ({ user }) => ({ user: { ...user, role: 'moderator' } }));
  }
  expect((await rex.call('reports.queue', {})).items).toEqual([]);
  expect([await rex.call('staff.counts', {}), await ada.call('staff.counts', {})]).toEqual([
    { reports: 0 },
    { reports: 1 },
  ]);
  await expect(rex.call('reports.case', { memberId: rex.id })).rejects.toMatchObject({
    code: 'ownCase',
  });
  await expect(decide(reportIds, 'dismiss', {}, rex)).rejects.toMatchObject({ code: 'ownCase' });
  await expect(decide(reportIds, 'remove', {}, ada)).rejects.toMatchObject({ code: 'ownReport' });
});

test('a reviewer learns of a report about them from neither the overview nor the audit log', async () => {
  const { server, ada, rex, decide } = await convene();
  const reportIds = [await report(ada, rex)];
  for (const { id } of [ada, rex]) await changeRole(server, id, { role: 'reviewer' });
  const counted = async (staff) =>
    (await staff.call('review.overview', { span: 7 })).openReports.map(({ count }) => count);
  expect([await counted(rex), await counted(ada)]).toEqual([
    [0, 0, 0, 0],
    [1, 0, 0, 0],
  ]);

  await decide(reportIds, 'dismiss');
  const logged = async (staff) =>
    (await staff.call('staff.log', {})).items
      .flatMap(({ targetId, action }) => (targetId === rex.id ? action : []))
      .sort();
  expect(await logged(rex)).toEqual(['role_granted']);
  expect(await logged(ada)).toEqual(['application_accepted', 'report_dismissed', 'role_granted']);
});
