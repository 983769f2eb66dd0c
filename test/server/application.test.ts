import { expect, test } from 'vitest';
import { HOUR } from '@/domain/time';
import { applications, drafts } from '@/functions/application/collections';
import { readQuery } from '@/functions/core/firestore';
import { peopleOn } from '../support/people';
import { ATLANTA, HOUSTON, SAMPLE_FORM } from '../support/samples';
import { createTestServer, dumpDatabase } from '../support/server';

const server = createTestServer();
const { createAccount, createApplicant, decide, upload } = peopleOn(server);

const submit = (person, changes = {}) =>
  person.call('application.submit', {
    profile: { ...person.profile, ...changes },
    acceptsTerms: true,
  });

const turnsOf = async ({ id }) =>
  (await readQuery(applications(server).where('userId', '==', id))).sort(
    (a, b) => a.submittedAt - b.submittedAt,
  );

async function createDrafter() {
  const person = await createAccount();
  const photoKeys = [await upload(person), await upload(person)];
  return { ...person, profile: { ...SAMPLE_FORM, photoKeys } };
}

test('submitting waitlists a cleaned profile, ends the draft, and is safe to repeat', async () => {
  const person = await createDrafter();
  await drafts(server).doc(person.id).set({ step: 9 });
  const home = { ...HOUSTON, lat: 33.77123, lng: -84.36789 };
  await submit(person, { firstName: '  Nia   Rose ', home });
  await submit(person, { firstName: 'Nia Rose', home });

  const { user, profile } = await person.read();
  const now = server.now();
  expect(user).toMatchObject({ status: 'waitlisted', submittedAt: now, termsAcceptedAt: now });
  expect(profile).toMatchObject({
    firstName: 'Nia Rose',
    city: 'Atlanta',
    homeLat: 33.77,
    homeLng: -84.3735,
  });
  expect(await turnsOf(person)).toMatchObject([{ decision: 'pending', version: 1 }]);
  expect((await drafts(server).doc(person.id).get()).exists).toBe(false);
});

test('an application that breaks a rule is told which, and changes nothing', async () => {
  const [person, other] = [await createDrafter(), await createDrafter()];
  const [key] = person.profile.photoKeys;
  const unfinished = await upload(person);
  server.files.delete(unfinished);
  const before = await dumpDatabase(server);
  for (const [changes, message] of [
    [{ photoKeys: [key] }, 'Add at least 2 photos'],
    [{ photoKeys: [key, key] }, 'Each photo can appear only once'],
    [{ photoKeys: [key, unfinished] }, 'A photo didn’t finish uploading.'],
    [{ photoKeys: other.profile.photoKeys }, 'A photo didn’t finish uploading.'],
    [{ about: 'Hello'.padEnd(90) }, 'Write at least 80 characters.'],
    [{ birthdate: '1995-02-30' }, 'Enter a real date'],
    [{ home: { ...ATLANTA, cityId: 1 } }, 'We don’t know that city.'],
  ] as const) {
    await expect(submit(person, changes)).rejects.toThrow(message);
  }
  expect(await dumpDatabase(server)).toEqual(before);
});

test('a person turns 18 by their own calendar', async () => {
  const birthdate = '2009-03-04';
  await expect(createApplicant({ birthdate })).rejects.toThrow('You must be 18 or older');
  const inTokyo = await createApplicant({ birthdate, timeZone: 'Asia/Tokyo' });
  expect((await inTokyo.read()).user.status).toBe('waitlisted');
});

test('an edit keeps its place in the queue, and a resubmission takes a new one', async () => {
  const person = await createApplicant();
  const first = server.now();
  server.clock.now += HOUR;
  await submit(person, { job: 'Surgeon' });
  await decide(person, 'changes_requested', 'Say more.');
  server.clock.now += HOUR;
  await submit(person, { job: 'Heart surgeon' });

  const second = first + 2 * HOUR;
  expect(await turnsOf(person)).toMatchObject([
    { submittedAt: first, version: 2, decision: 'changes_requested' },
    {
      submittedAt: second,
      version: 1,
      decision: 'pending',
      content: { job: 'Heart surgeon' },
      previous: { note: 'Say more.', content: { job: 'Surgeon' } },
    },
  ]);
  expect((await person.read()).user).toMatchObject({
    status: 'waitlisted',
    submittedAt: second,
    note: null,
  });
});

test.each(['accepted', 'rejected'] as const)('nobody submits again once %s', async (verdict) => {
  const person = await createApplicant();
  await decide(person, verdict, 'Thank you.');
  await expect(submit(person, { firstName: 'Other' })).rejects.toMatchObject({ code: 'forbidden' });
});
