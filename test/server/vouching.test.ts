import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { readExport } from '../support/fullMember';
import { peopleOn, type Person } from '../support/people';
import { anotherInstance, createTestServer } from '../support/server';
import { invite, KIND_WORDS, vouch } from '../support/trust';

const server = createTestServer();
const people = peopleOn(server);
const ruth = await people.createStaff();

const outcomeOf = (call: Promise<unknown>) => call.then(() => 'done').catch(({ code }) => code);
const redeem = (applicant: Person, typed: string) =>
  outcomeOf(applicant.call('vouching.redeem', { typed }));
/** Calls on one instance take turns, so a race needs several. */
const elsewhere = (person: Person) => ({
  ...person,
  call: peopleOn(anotherInstance(server)).callAs(person.id),
});

test('the reviewer sees who vouched, the queue keeps its order, and the member learns nothing', async () => {
  const zora = await people.createMember({ firstName: 'Zora' });
  await runDueJobs(server);
  await zora.call('notifications.register', { token: 'zora' });
  const earlier = await people.createApplicant();
  server.clock.now += SECOND;
  const friend = await people.createApplicant();
  const { code } = await invite(zora);
  const allSheKnows = async () => [await zora.call('vouching.mine', {}), await readExport(zora)];
  const before = await allSheKnows();

  expect([await redeem(friend, code.toLowerCase()), await redeem(friend, code)]).toEqual([
    'done',
    'done',
  ]);
  expect((await ruth.call('review.queue', {})).items).toMatchObject([
    { userId: earlier.id, vouch: null },
    { userId: friend.id, version: 1, vouch: { firstName: 'Zora', words: KIND_WORDS } },
  ]);
  await people.decide(friend, 'rejected', 'Not this time.');
  await runDueJobs(server);
  expect([await allSheKnows(), server.pushes]).toEqual([before, []]);
});

test('used, expired and mistyped codes are told apart, and spend nothing', async () => {
  const [member, applicant] = [await people.createMember(), await people.createApplicant()];
  const old = await invite(member);
  server.clock.now += 14 * DAY;
  const [used, good] = [await invite(member), await invite(member)];
  const other = await people.createApplicant();
  await redeem(other, used.code);
  await redeem(other, good.code);

  const outcomes = [];
  for (const typed of [used.code, old.code, '2222-2222', '2222', good.code]) {
    outcomes.push(await redeem(applicant, typed));
  }
  expect(outcomes).toEqual([
    'invitationUsed',
    'invitationExpired',
    'invitationUnknown',
    'invitationMalformed',
    'done',
  ]);
});

test('after five wrong codes even a right one waits an hour', async () => {
  const applicant = await people.createApplicant();
  const { code } = await invite(await people.createMember());
  const guesses = await Promise.all(
    [...'2345678'].map((digit) => redeem(applicant, digit.repeat(8))),
  );
  expect(guesses.filter((outcome) => outcome === 'invitationUnknown')).toHaveLength(5);
  expect(await redeem(applicant, code)).toBe('tooManyInvitationTries');
  server.clock.now += HOUR;
  expect(await redeem(applicant, code)).toBe('done');
});

test('neither four invitations at once nor two redeemers at once beat the limits', async () => {
  const member = await people.createMember();
  const { code } = await invite(await people.createMember());
  const rivals = [await people.createApplicant(), await people.createApplicant()];
  const [made, redeemed] = await Promise.all([
    Promise.all([1, 2, 3, 4].map(() => outcomeOf(invite(elsewhere(member))))),
    Promise.all(rivals.map((rival) => redeem(elsewhere(rival), code))),
  ]);
  expect(made.sort()).toEqual(['done', 'done', 'done', 'outOfInvitations']);
  expect(redeemed.sort()).toEqual(['done', 'invitationUsed']);
});

test('a repeat costs nothing, and the three return at the member’s own midnight', async () => {
  const [member, id] = [await people.createMember(), randomUUID()];
  server.clock.now = Date.parse('2027-03-31T23:59:59-04:00');
  expect(await invite(member, KIND_WORDS, id)).toEqual(await invite(member, KIND_WORDS, id));
  expect(await member.call('vouching.mine', {})).toMatchObject({ month: '2027-03', left: 2 });
  server.clock.now += SECOND;
  expect(await member.call('vouching.mine', {})).toMatchObject({ month: '2027-04', left: 3 });
  server.clock.now += 90 * DAY;
  await sweep(server);
  expect((await member.call('vouching.mine', {})).items).toEqual([]);
});

test('a removed member’s codes expire, and a deleted one’s words leave the application', async () => {
  const [member, friend] = [await people.createMember(), await people.createApplicant()];
  await vouch(member, friend);
  const { code } = await invite(member);
  const id = (await friend.read()).user.applicationId;
  await ruth.call('moderation.remove', { userId: member.id, note: 'Unkind.' });
  expect(await redeem(await people.createApplicant(), code)).toBe('invitationExpired');
  expect(await ruth.call('review.find', { id })).toMatchObject({ vouch: { removed: true } });

  await member.call('account.delete', { forfeitsPlan: false });
  await runDueJobs(server);
  expect(await ruth.call('review.find', { id })).toMatchObject({ vouch: null });
  expect((await friend.read()).user.vouched).toBe(false);
});
