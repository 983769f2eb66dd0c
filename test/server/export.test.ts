import { expect, test } from 'vitest';
import { DAY } from '@/domain/time';
import { createFullMember, HERS, readExport, THEIRS } from '../support/fullMember';

const { server, people, her, others, photos } = await createFullMember();

test('an export fills every file, and has all that the member wrote, with her photos', async () => {
  const { files, photoKeys, calls } = await readExport(her);
  expect(Object.keys(files).filter((name) => files[name].length === 0)).toEqual([]);
  expect(files.account).toMatchObject([{ id: her.id, phone: her.phone }]);
  expect(
    [...new Set(JSON.stringify(files).match(new RegExp(`(?<=${HERS} )\\w+`, 'g')))].sort(),
  ).toEqual(
    'answers asks descends drafts hides posts regrets reports says vouches whispers'.split(' '),
  );
  expect(photoKeys.sort()).toEqual(
    [...her.profile.photoKeys, photos.inReview, photos.sent, photos.selfie].sort(),
  );
  expect(files.account).toMatchObject([
    { pausedBy: 'choice', pauseOnLapse: true, hiddenNumbers: Array(2).fill(expect.any(String)) },
  ]);
  expect(calls).toBe(1);
});

test('it holds nothing of anyone else, and nothing that the app keeps from her', async () => {
  server.clock.now += 40 * DAY;
  const { files } = await readExport(her);
  const everyone = (await server.db.collection('users').get()).docs.map((user) => user.data());
  const secrets = [
    THEIRS,
    ...everyone.filter(({ id }) => id !== her.id).flatMap(({ id, phone }) => [id, phone]),
    ...[others.admirer, others.decliner, others.blocker].map(({ firstName }) => firstName),
    ...['Ruth', 'reviewerId', 'declined', 'reported', 'evidence', '"open"', 'hiddenFrom'],
  ];
  expect(secrets.filter((secret) => JSON.stringify(files).includes(secret))).toEqual([]);
  expect(files['likes-and-passes']).toHaveLength(3);
  expect(files.blocked).toMatchObject([{ firstName: others.pest.firstName }]);
});

test('a photo that only a report still holds is left out, since it would tell of the report', async () => {
  const [dropped, kept] = her.profile.photoKeys;
  const change = { memberId: her.id, kind: 'photo', value: photos.inReview } as const;
  await (await people.createStaff()).call('profile.approveChange', change);
  await her.call('profile.edit', { photoKeys: [kept, photos.inReview] });
  expect(JSON.stringify(await readExport(her))).not.toContain(dropped);
});

test('a draft that names another person’s photo does not fetch it', async () => {
  const drafter = await people.createAccount();
  const own = await people.upload(drafter);
  await server.db.doc(`drafts/${drafter.id}`).set({ photoKeys: [own, photos.sent, 'a/b', ''] });
  expect((await readExport(drafter)).photoKeys).toEqual([own]);
});

test('a rejected applicant gets their application, with the note', async () => {
  const applicant = await people.createApplicant();
  await people.decide(applicant, 'rejected', 'Not this time.');
  const { files, photoKeys } = await readExport(applicant);
  expect(files.applications).toMatchObject([{ decision: 'rejected', note: 'Not this time.' }]);
  expect(photoKeys).toEqual(applicant.profile.photoKeys);
});
