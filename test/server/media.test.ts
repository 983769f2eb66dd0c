import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { drafts } from '@/functions/application/collections';
import { sweep } from '@/functions/jobs/runner';
import { changePair } from '@/functions/pairs/change';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const server = createTestServer();
const { createApplicant, createMember, upload } = peopleOn(server);
const viewable = async (person, keys) =>
  (await person.call('media.urls', { keys })).map(({ key }) => key);

test('a photo’s URL is signed for 15 minutes', async () => {
  const owner = await createApplicant();
  const [key] = owner.profile.photoKeys;
  expect(await owner.call('media.urls', { keys: [key] })).toEqual([
    { key, url: `memory:${key}?until=${server.now() + 15 * MINUTE}` },
  ]);
});

test('a member’s approved photos are for other members only, and not after a block', async () => {
  const [owner, member, applicant] = [
    await createMember(),
    await createMember(),
    await createApplicant(),
  ];
  const keys = [...owner.profile.photoKeys, await upload(owner)];
  expect(await viewable(member, [...keys, ...applicant.profile.photoKeys])).toEqual(
    owner.profile.photoKeys,
  );
  expect(await viewable(applicant, keys)).toEqual([]);
  await changePair(server, owner.id, member.id, { type: 'block' });
  expect(await viewable(member, keys)).toEqual([]);
});

test('past an hourly limit the refusal names it, and the next hour starts afresh', async () => {
  const person = await createApplicant();
  await server.db
    .doc(`rates/${person.id}`)
    .set({ calls: { 'media.startUpload': 199 } }, { merge: true });
  await upload(person);
  await expect(upload(person)).rejects.toThrow('You can do that 200 times an hour.');
  server.clock.now += HOUR;
  expect(await upload(person)).toHaveLength(36);
});

test('the sweep erases profile photos that were uploaded and then left out', async () => {
  const [member, applicant] = [await createMember(), await createApplicant()];
  const [inReview, drafted] = [await upload(member), await upload(applicant)];
  const unused = [await upload(member), await upload(applicant)];
  const submitted = [...member.profile.photoKeys, inReview, ...applicant.profile.photoKeys];
  await member.call('profile.edit', { photoKeys: submitted.slice(0, 3) });
  const storedAfterAWeek = async (photoKeys) => {
    await drafts(server).doc(applicant.id).set({ photoKeys });
    server.clock.now += 7 * DAY;
    await sweep(server);
    return [...submitted, drafted, ...unused].filter((key) => server.files.has(key));
  };
  expect(await storedAfterAWeek([drafted])).toEqual([...submitted, drafted]);
  expect(await storedAfterAWeek([])).toEqual(submitted);
});
