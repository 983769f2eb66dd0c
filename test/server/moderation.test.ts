import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { HOUR } from '@/domain/time';
import { runDueJobs } from '@/functions/jobs/runner';
import { changeMember } from '@/functions/members/save';
import { identities } from '@/functions/signIn/accounts';
import { setRole } from '@/functions/staff/roles';
import { peopleOn, type Person } from '../support/people';
import { report } from '../support/safety';
import { createTestServer } from '../support/server';

const FORBIDDEN = { code: 'forbidden' };

const server = createTestServer();
const people = peopleOn(server);
const ruth = await people.createStaff('reviewer', 'Ruth');
const odessa = await people.createStaff('moderator', 'Odessa');
await people.createMember({ firstName: 'Zoë-Renée', phone: '+14045550123' });
const dandre = await people.createMember({ firstName: 'D’Andre', phone: '+442079460958' });
await people.createApplicant({ firstName: 'Waverly' });

const find = async (staff: Person, query: string) =>
  (await staff.call('moderation.search', { query })).items.map(({ content }) => content?.firstName);

test.each([
  ['Zoë-Renée', ['zoe', ' RENEE ', 'zoe ren', '(404) 555-0123', '404.555.0123', '+1 404 555 0123']],
  ['D’Andre', ["d'andre", 'Dandr', '+44 20 7946 0958', '44 20 7946 0958', '0044 2079460958']],
])('%s is found by name or phone, however it is spelled', async (name, spellings) => {
  for (const typed of spellings) expect(await find(odessa, typed), typed).toEqual([name]);
});

test('an account id finds its member', async () => {
  expect(await find(odessa, dandre.id)).toEqual(['D’Andre']);
});

test('half a number or bare punctuation finds nobody, and only a reviewer finds applicants', async () => {
  for (const typed of ['404 555', '?!', 'waverly']) expect(await find(odessa, typed)).toEqual([]);
  expect(await find(ruth, 'waverly')).toEqual(['Waverly']);
});

test('a removed member vanishes at once, loses their matches, and is logged once', async () => {
  const [member, partner, stranger] = [
    await people.createMember(),
    await people.createMember(),
    await people.createMember(),
  ];
  const matchId = await people.match(member, partner);
  const deck = async () =>
    (await stranger.call('discover.page', { filters: DEFAULT_FILTERS })).cards.map(({ id }) => id);
  expect(await deck()).toContain(member.id);

  server.clock.now += HOUR;
  const removal = { userId: member.id, note: 'You asked members for money.' };
  await odessa.call('moderation.remove', removal);
  await odessa.call('moderation.remove', removal);

  expect((await member.read()).user).toMatchObject({ status: 'removed', note: removal.note });
  expect(await deck()).not.toContain(member.id);
  expect(await partner.call('members.cards', { ids: [member.id] })).toEqual([]);
  expect(await partner.call('media.urls', { keys: member.profile.photoKeys })).toEqual([]);
  await expect(people.swipe(member, stranger, 'like')).rejects.toMatchObject({ code: 'forbidden' });
  await runDueJobs(server);
  expect((await server.db.doc(`matches/${matchId}`).get()).get('active')).toBe(false);
  expect(await odessa.call('moderation.history', { userId: member.id })).toMatchObject([
    { event: 'member_removed', actorName: 'Odessa', note: removal.note },
    { event: 'application_accepted', actorName: 'Ruth' },
    { event: 'applied' },
  ]);
});

test('a removal needs a reason, a member, and somebody else to make it', async () => {
  const [member, applicant] = [await people.createMember(), await people.createApplicant()];
  await setRole(server, { phone: member.phone, role: 'moderator' });
  const attempts = [
    odessa.call('moderation.remove', { userId: member.id, note: ' ' }),
    odessa.call('moderation.remove', { userId: applicant.id, note: 'No.' }),
    member.call('moderation.remove', { userId: member.id, note: 'No.' }),
    member.call('moderation.history', { userId: member.id }),
  ];
  expect(await Promise.all(attempts.map((attempt) => attempt.catch(({ code }) => code)))).toEqual([
    'invalidInput',
    'statusChanged',
    'ownCase',
    'ownHistory',
  ]);
});

describe('removing a member who has a staff role', () => {
  async function createStaffMember() {
    const member = await people.createMember();
    await setRole(server, { phone: member.phone, role: 'reviewer' });
    return member;
  }

  test('is forbidden to a moderator', async () => {
    const { id: userId } = await createStaffMember();
    const removal = odessa.call('moderation.remove', { userId, note: 'Unkind.' });
    await expect(removal).rejects.toMatchObject(FORBIDDEN);
  });

  test('is forbidden to a moderator who decides a report', async () => {
    const member = await createStaffMember();
    const decision = odessa.call('reports.decide', {
      id: randomUUID(),
      memberId: member.id,
      reportIds: [await report(await people.createMember(), member)],
      outcome: 'remove',
      note: 'Unkind.',
    });
    await expect(decision).rejects.toMatchObject(FORBIDDEN);
  });

  test('revokes the role, with an audit entry', async () => {
    const member = await createStaffMember();
    await ruth.call('moderation.remove', { userId: member.id, note: 'Unkind.' });
    expect((await member.read()).user).toMatchObject({ status: 'removed', role: null });
    expect(await ruth.call('moderation.history', { userId: member.id })).toContainEqual({
      event: 'role_revoked',
      at: server.now(),
      actorName: 'Ruth',
      note: 'Reviewer',
    });
  });
});

test('only a reviewer reads the history of a rejected applicant', async () => {
  const applicant = await people.createApplicant();
  await people.decide(applicant, 'rejected', 'Not this time.');
  const input = { userId: applicant.id };
  await expect(odessa.call('moderation.history', input)).rejects.toMatchObject(FORBIDDEN);
  expect(await ruth.call('moderation.history', input)).toMatchObject([
    { note: 'Not this time.' },
    { event: 'applied' },
  ]);
});

describe('a report of a deleted account, filed after its owner applied again', () => {
  async function reportAfterReapplying() {
    const deleted = await people.createMember();
    const reporter = await people.createMember();
    await people.match(deleted, reporter);
    await deleted.call('account.delete', { forfeitsPlan: false });
    server.clock.now += HOUR;
    const applicant = await people.createApplicant({ phone: deleted.phone });
    server.clock.now += HOUR;
    await report(reporter, deleted);
    await runDueJobs(server);
    return applicant;
  }

  test('is copied to the pending application', async () => {
    const applicant = await reportAfterReapplying();
    const id = (await applicant.read()).user.applicationId!;
    expect(await ruth.call('review.find', { id })).toMatchObject({
      history: [{ event: 'reported', at: server.now() }],
    });
  });

  test('is listed as an event of an earlier account', async () => {
    const applicant = await reportAfterReapplying();
    expect(await ruth.call('moderation.history', { userId: applicant.id })).toEqual([
      { event: 'earlier_reported', at: server.now() },
      { event: 'applied', at: server.now() - HOUR },
    ]);
  });
});

test('history and vouch are omitted from a reviewer’s own application', async () => {
  const rejected = await people.createApplicant();
  await people.decide(rejected, 'rejected', 'Not this time.');
  await rejected.call('account.delete', { forfeitsPlan: false });
  const reviewer = await people.createApplicant({ phone: rejected.phone });
  await setRole(server, { phone: reviewer.phone, role: 'reviewer' });
  const invitation = { id: randomUUID(), forName: 'Nia', words: 'Kind, if a little stubborn.' };
  const { code } = await dandre.call('vouching.invite', invitation);
  await reviewer.call('vouching.redeem', { typed: code });

  const id = (await reviewer.read()).user.applicationId!;
  expect(await ruth.call('review.find', { id })).toMatchObject({
    history: [{ event: 'rejected' }],
    vouch: { words: invitation.words },
  });
  expect(await reviewer.call('review.find', { id })).toMatchObject({ history: [], vouch: null });
});

test('someone who was rejected and applies on a new account comes with their history', async () => {
  const first = await people.createApplicant();
  await people.decide(first, 'rejected', 'Not this time.');
  const at = server.now();
  await identities(server)
    .doc((await first.read()).user.identityKey)
    .update({ userId: null });
  server.clock.now += HOUR;
  const again = await people.createApplicant({ phone: first.phone });

  const id = (await again.read()).user.applicationId!;
  expect((await ruth.call('review.find', { id }))?.history).toEqual([{ event: 'rejected', at }]);
  expect(await ruth.call('moderation.history', { userId: again.id })).toEqual([
    { event: 'applied', at: at + HOUR },
    { event: 'earlier_rejected', at },
  ]);
});

test('reading a notice clears that one alone', async () => {
  const member = await people.createMember();
  const notices = ['first', 'second'].map((id) => ({
    id,
    kind: 'warn' as const,
    note: 'Be kind.',
  }));
  await changeMember(server, member.id, ({ user }) => ({ user: { ...user, notices } }));
  await member.call('moderation.readNotice', { id: 'first' });
  expect((await member.read()).user.notices).toEqual([notices[1]]);
});
