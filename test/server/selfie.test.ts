import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { changeRole } from '@/functions/staff/roles';
import { peopleOn, type Person } from '../support/people';
import { createTestServer } from '../support/server';
import { sendSelfie } from '../support/trust';

const server = createTestServer();
const people = peopleOn(server);
const [ruth, viewer] = [await people.createStaff(), await people.createMember()];

const userOf = async (person: Person) => (await person.read()).user;
const caseOf = async ({ id }: Person) =>
  (await ruth.call('selfie.queue', {})).items.find((item) => item.id === id);
const hasBadge = async ({ id }: Person) =>
  (await viewer.call('members.cards', { ids: [id] }))[0].verified;
const refusalOf = (call: Promise<unknown>) => call.catch(({ code }) => code);

test('a checked selfie earns the badge, is logged once and erased, and no member can fetch it', async () => {
  const member = await people.createMember();
  await member.call('notifications.register', { token: member.id });
  const approval = await sendSelfie(people, member);
  const { key, photoKeys } = approval;
  await member.call('selfie.send', { key });
  expect(await caseOf(member)).toMatchObject({
    pose: (await userOf(member)).selfie.pose,
    selfie: { key },
    photos: photoKeys.map((photoKey) => ({ key: photoKey })),
  });
  expect(await viewer.call('media.urls', { keys: [key] })).toEqual([]);
  expect(await refusalOf(member.call('profile.edit', { photoKeys: [key, ...photoKeys] }))).toBe(
    'photoMissing',
  );
  expect(await hasBadge(member)).toBe(false);

  await ruth.call('selfie.approve', approval);
  await ruth.call('selfie.approve', approval);
  expect(await refusalOf(ruth.call('selfie.refuse', { ...approval, reason: 'No.' }))).toBe(
    'selfieGone',
  );
  await runDueJobs(server);
  expect([await hasBadge(member), server.files.has(key), await caseOf(member)]).toEqual([
    true,
    false,
    undefined,
  ]);
  const history = await ruth.call('moderation.history', { userId: member.id });
  expect(history.filter(({ event }) => event === 'selfie_verified')).toHaveLength(1);
  expect(server.pushes.filter(({ path }) => path === '/selfie')).toMatchObject([
    { title: 'You’re verified' },
  ]);
});

test('the badge goes with the last photo that was checked', async () => {
  const member = await people.createMember();
  await ruth.call('selfie.approve', await sendSelfie(people, member));
  const badges = [];
  let kept = member.profile.photoKeys[0];
  for (const value of [await people.upload(member), await people.upload(member)]) {
    await member.call('profile.edit', { photoKeys: [kept, value] });
    await ruth.call('profile.approveChange', { memberId: member.id, kind: 'photo', value });
    badges.push(await hasBadge(member));
    kept = value;
  }
  expect(badges).toEqual([true, false]);
});

test('an applicant cannot swap photos under the reviewer, or keep the badge by swapping after', async () => {
  const applicant = await people.createApplicant();
  async function swapPhotos() {
    const photoKeys = [await people.upload(applicant), await people.upload(applicant)];
    const profile = { ...applicant.profile, photoKeys };
    await applicant.call('application.submit', { profile, acceptsTerms: true });
    return photoKeys;
  }
  const approval = await sendSelfie(people, applicant);
  const photoKeys = await swapPhotos();
  expect(await refusalOf(ruth.call('selfie.approve', approval))).toBe('photosChanged');
  await ruth.call('selfie.approve', { ...approval, photoKeys });
  const id = (await userOf(applicant)).applicationId;
  expect(await ruth.call('review.find', { id })).toMatchObject({ verified: true });
  await swapPhotos();
  expect(await ruth.call('review.find', { id })).toMatchObject({ verified: false });
});

test('a refusal needs a reason, erases the selfie and allows another try, but never by its sender', async () => {
  const member = await people.createMember();
  await changeRole(server, member.id, { role: 'reviewer' });
  const first = await sendSelfie(people, member);
  expect(await refusalOf(member.call('selfie.approve', first))).toBe('ownCase');
  expect(await refusalOf(ruth.call('selfie.refuse', { ...first, reason: ' ' }))).toBe(
    'invalidInput',
  );
  await ruth.call('selfie.refuse', { ...first, reason: 'Too dark.' });
  await runDueJobs(server);
  expect(await userOf(member)).toMatchObject({ verified: false, selfie: { refusal: 'Too dark.' } });
  expect(server.files.has(first.key)).toBe(false);

  const second = await sendSelfie(people, member);
  expect(await refusalOf(ruth.call('selfie.approve', first))).toBe('selfieGone');
  await ruth.call('selfie.approve', second);
  expect(await hasBadge(member)).toBe(true);
});

test('a pose stands for 15 minutes, takes no earlier upload, and a day has three', async () => {
  const person = await people.createApplicant();
  const draw = () =>
    person.call('selfie.start', {}).then(async () => (await userOf(person)).selfie);
  const first = await draw();
  const key = await people.upload(person, 'selfie');
  server.clock.now += 15 * MINUTE - 1;
  expect(await draw()).toEqual(first);
  server.clock.now += 1;
  expect(await refusalOf(person.call('selfie.send', { key }))).toBe('poseExpired');
  await draw();
  expect(await refusalOf(person.call('selfie.send', { key }))).toBe('poseExpired');
  server.clock.now += HOUR;
  await draw();
  server.clock.now += HOUR;
  await expect(draw()).rejects.toThrow(
    'You’ve had 3 poses today. You can have another in 22 hours.',
  );
  server.clock.now = first.drawnAt + DAY;
  expect(await draw()).toMatchObject({ drawnAt: server.now() });
  expect(await refusalOf(ruth.call('selfie.start', {}))).toBe('forbidden');
});

test('a selfie that was never sent, or whose sender is rejected, is erased; a waiting one stays', async () => {
  const [rejected, waiting] = [await people.createApplicant(), await people.createApplicant()];
  const keys = [
    await people.upload(waiting, 'selfie'),
    (await sendSelfie(people, rejected)).key,
    (await sendSelfie(people, waiting)).key,
  ];
  await people.decide(rejected, 'rejected', 'Not this time.');
  server.clock.now += HOUR;
  await sweep(server);
  expect(keys.map((key) => server.files.has(key))).toEqual([false, false, true]);
  expect(await ruth.call('staff.counts', {})).toMatchObject({ selfies: 1 });
});
