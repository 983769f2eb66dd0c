import { expect, test } from 'vitest';
import { PRESENCE_LASTS } from '@/domain/review/presence';
import { acceptanceRate, averageWait, sumOf } from '@/domain/review/totals';
import { DAY, HOUR } from '@/domain/time';
import { setRole } from '@/functions/staff/roles';
import { peopleOn, type Person } from '../support/people';
import { anotherInstance, createTestServer, NOON } from '../support/server';

async function createCommittee() {
  const server = createTestServer();
  const people = peopleOn(server);
  const ruth = await people.createStaff('reviewer', 'Ruth');
  const queue = async () => (await ruth.call('review.queue', {})).items;
  return { server, people, ruth, queue };
}

const turnOf = async (applicant: Person, version = 1) => ({
  applicationId: (await applicant.read()).user.applicationId!,
  version,
});

const resubmit = (applicant, changes) =>
  applicant.call('application.submit', {
    profile: { ...applicant.profile, ...changes },
    acceptsTerms: true,
  });

test('the queue is oldest first: an edit keeps its place, and a resubmission goes last with the earlier note', async () => {
  const { server, people, ruth, queue } = await createCommittee();
  const applicants = [];
  for (const firstName of ['Ada', 'Bea', 'Cleo']) {
    applicants.push(await people.createApplicant({ firstName }));
    server.clock.now += HOUR;
  }
  const [ada, bea] = applicants;
  const { applicationId: firstTurn } = await turnOf(ada);
  await people.decide(ada, 'changes_requested', 'Say more about your work.');
  await resubmit(ada, { job: 'Harpist' });
  await resubmit(bea, { job: 'Pilot' });

  const waiting = await queue();
  expect(waiting).toMatchObject([
    { content: { firstName: 'Bea', job: 'Pilot' }, version: 2, previous: null },
    { content: { firstName: 'Cleo' } },
    {
      content: { firstName: 'Ada', job: 'Harpist' },
      previous: { note: 'Say more about your work.', content: { job: 'Pediatrician' } },
    },
  ]);
  expect(await ruth.call('review.find', { id: waiting[2].id })).toEqual(waiting[2]);
  expect(await ruth.call('review.find', { id: firstTurn })).toBeNull();
});

test('two reviewers deciding at once make one decision', async () => {
  const { server, people, ruth } = await createCommittee();
  const { id } = await people.createStaff('reviewer', 'Walter');
  const asWalter = peopleOn(anotherInstance(server)).callAs(id);
  const applicant = await people.createApplicant();
  const turn = await turnOf(applicant);

  const outcomes = await Promise.all(
    [
      ruth.call('review.decide', { ...turn, decision: 'accepted' }).then(() => 'accepted'),
      asWalter('review.decide', { ...turn, decision: 'rejected', note: 'No.' }).then(
        () => 'rejected',
      ),
    ].map((deciding) => deciding.catch(({ code }) => code)),
  );

  const { status } = (await applicant.read()).user;
  expect(outcomes.sort()).toEqual([status, 'alreadyDecided'].sort());
  const history = await ruth.call('moderation.history', { userId: applicant.id });
  expect(history.map(({ event }) => event)).toEqual([`application_${status}`, 'applied']);
  expect((await server.db.collection('jobs').where('kind', '==', 'sendPush').get()).size).toBe(1);
});

test('a decision needs the version that stands and, unless it accepts, a note', async () => {
  const { people, ruth } = await createCommittee();
  const applicant = await people.createApplicant();
  await resubmit(applicant, { job: 'Pilot' });
  const decide = async (version, decision, note?) =>
    ruth.call('review.decide', { ...(await turnOf(applicant, version)), decision, note });

  await expect(decide(1, 'accepted')).rejects.toMatchObject({ code: 'applicationChanged' });
  await expect(decide(2, 'rejected', ' \n ')).rejects.toThrow('Give a reason.');
  await expect(decide(2, 'changes_requested')).rejects.toThrow('Say what should change.');
  expect((await applicant.read()).user.status).toBe('waitlisted');

  await decide(2, 'rejected', '  Not this time. ');
  const { user } = await applicant.read();
  expect(user).toMatchObject({ status: 'rejected', note: 'Not this time.', decidedAt: NOON });
  expect(JSON.stringify(user)).not.toContain(ruth.id);
});

test('nobody decides their own case', async () => {
  const { server, people } = await createCommittee();
  const applicant = await people.createApplicant();
  await setRole(server, { phone: applicant.phone, role: 'reviewer' });
  const accepting = applicant.call('review.decide', {
    ...(await turnOf(applicant)),
    decision: 'accepted',
  });
  await expect(accepting).rejects.toMatchObject({ code: 'ownCase' });
});

test('colleagues see what a reviewer has open, until it is closed or lapses', async () => {
  const { server, people, ruth } = await createCommittee();
  const walter = await people.createStaff('reviewer', 'Walter');
  const { applicationId } = await turnOf(await people.createApplicant());
  const seenBy = (reviewer: Person) => reviewer.call('review.colleagues', {});

  await ruth.call('review.open', { applicationId });
  expect(await seenBy(walter)).toMatchObject([{ name: 'Ruth', applicationId }]);
  expect(await seenBy(ruth)).toEqual([]);
  await ruth.call('review.open', { applicationId: null });
  expect(await seenBy(walter)).toEqual([]);
  await ruth.call('review.open', { applicationId });
  server.clock.now += PRESENCE_LASTS;
  expect(await seenBy(walter)).toEqual([]);
});

test('the overview counts each application and decision once, on its day', async () => {
  const { server, people, ruth } = await createCommittee();
  const [ada, bea] = [await people.createApplicant(), await people.createApplicant()];
  server.clock.now += 2 * HOUR;
  const acceptance = { ...(await turnOf(ada)), decision: 'accepted' } as const;
  await ruth.call('review.decide', acceptance);
  await ruth.call('review.decide', acceptance);
  await resubmit(bea, { job: 'Pilot' });
  server.clock.now = NOON + DAY;
  await people.decide(bea, 'rejected', 'Not this time.');
  await people.createApplicant();

  const { days, oldestSubmittedAt } = await ruth.call('review.overview', { span: 7 });
  expect(days.map(({ submitted }) => submitted)).toEqual([0, 0, 0, 0, 0, 2, 1]);
  expect(days.at(-1)).toMatchObject({ date: '2027-03-04', accepted: 0, rejected: 1, waited: DAY });
  expect([averageWait(sumOf(days)), acceptanceRate(sumOf(days))]).toEqual([13 * HOUR, 0.5]);
  expect(oldestSubmittedAt).toBe(NOON + DAY);
  expect(await ruth.call('staff.counts', {})).toMatchObject({ applications: 1 });
});
