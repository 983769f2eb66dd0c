import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { DAY, HOUR } from '@/domain/time';
import { readQuery } from '@/functions/core/firestore';
import { runDueJobs } from '@/functions/jobs/runner';
import { auditLog } from '@/functions/staff/audit';
import { setRole } from '@/functions/staff/roles';
import { peopleOn } from '../support/people';
import { ATLANTA, HOUSTON } from '../support/samples';
import { createTestServer, dumpDatabase } from '../support/server';

const server = createTestServer();
const { createMember, createStaff, swipe, upload } = peopleOn(server);
const reviewer = await createStaff();

const profileOf = async (person) => (await person.read()).profile;
const waitingAmong = async (...people) =>
  (await reviewer.call('profile.changes', {})).items.filter(({ id }) =>
    people.some((person) => person.id === id),
  );
const approve = ({ id }, kind, value, by = reviewer) =>
  by.call('profile.approveChange', { memberId: id, kind, value });
const refuse = ({ id }, kind, value, reason) =>
  reviewer.call('profile.refuseChange', { memberId: id, kind, value, reason });

test('an unapproved photo’s key reaches no other member, and gives them no URL', async () => {
  const [owner, viewer] = [await createMember(), await createMember({ tier: 'vip' })];
  const old = owner.profile.photoKeys;
  const key = await upload(owner);
  await owner.call('profile.edit', { photoKeys: [key, ...old], firstName: 'Unseen' });
  await swipe(owner, viewer, 'like');

  const replies = [
    await viewer.call('discover.page', { filters: DEFAULT_FILTERS }),
    await viewer.call('likes.list', { list: 'likesYou' }),
    await viewer.call('members.cards', { ids: [owner.id] }),
    await viewer.call('media.urls', { keys: [key, ...old] }),
  ].map((reply) => JSON.stringify(reply));
  for (const reply of replies) {
    expect(reply).toContain(old[0]);
    expect(reply).not.toMatch(new RegExp(`${key}|Unseen`));
  }
  expect(JSON.stringify(await swipe(viewer, owner, 'like'))).not.toContain(key);
  expect(await viewer.call('media.urls', { keys: [key] })).toEqual([]);
  const holders = Object.entries(await dumpDatabase(server))
    .filter(([, data]) => JSON.stringify(data).includes(key))
    .map(([path]) => path);
  expect(holders.sort()).toEqual([`photos/${key}`, `profiles/${owner.id}`]);
  expect(await owner.call('media.urls', { keys: [key] })).toHaveLength(1);

  await approve(owner, 'photo', key);
  const [card] = await viewer.call('members.cards', { ids: [owner.id] });
  expect([card.firstName, card.photos.map((photo) => photo.key)]).toEqual(['Imani', [key, ...old]]);
});

test('an edit obeys the application’s rules, and touches only what it names', async () => {
  const member = await createMember({ pronouns: 'she/her' });
  const edit = (changes) => member.call('profile.edit', changes);
  await expect(edit({ about: 'Hello' })).rejects.toThrow('Write at least 80 characters.');
  await expect(edit({ birthdate: '2015-01-01' })).rejects.toThrow('You must be 18 or older');
  await expect(
    edit({ photoKeys: [member.profile.photoKeys[0], await upload(reviewer)] }),
  ).rejects.toMatchObject({ code: 'photoMissing' });
  await edit({ job: ' Surgeon ' });
  expect(await member.call('members.cards', { ids: [member.id] })).toMatchObject([
    { job: 'Surgeon', pronouns: 'she/her' },
  ]);
  expect(await waitingAmong(member)).toEqual([]);
});

test('each change is decided on its own, logged once, and told to the member', async () => {
  const member = await createMember();
  const key = await upload(member);
  await member.call('notifications.register', { token: member.id });
  await member.call('profile.edit', {
    firstName: 'Mani',
    birthdate: '1994-06-15',
    photoKeys: [...member.profile.photoKeys, key],
  });
  await expect(refuse(member, 'photo', key, ' ')).rejects.toThrow('Give a reason.');
  for (let repeat = 0; repeat < 2; repeat++) {
    await approve(member, 'name', 'Mani');
    await refuse(member, 'photo', key, 'Too dark.');
  }
  await expect(approve(member, 'photo', key)).rejects.toMatchObject({ code: 'changeGone' });
  expect(await profileOf(member)).toMatchObject({
    firstName: 'Mani',
    birthdate: '1995-06-15',
    photoKeys: member.profile.photoKeys,
    refusals: [{ kind: 'photo', reason: 'Too dark.' }],
  });

  await approve(member, 'birthdate', '1994-06-15');
  await runDueJobs(server);
  expect(server.files.has(key)).toBe(false);
  const pushes = server.pushes.filter(
    ({ token, path }) => token === member.id && path === '/profile',
  );
  expect(pushes.map(({ title }) => title).sort()).toEqual([
    'A new photo wasn’t approved',
    'Your new birthdate is approved',
  ]);
  const log = await readQuery(auditLog(server).where('targetId', '==', member.id));
  expect(log.flatMap(({ action, note }) => (note ? `${action} ${note}` : [])).sort()).toEqual([
    'change_approved Birthdate',
    'change_approved Name',
    'change_refused Photo: Too dark.',
  ]);
});

test('deleting an approved photo is immediate, and erases it', async () => {
  const member = await createMember();
  const [deleted, kept] = member.profile.photoKeys;
  const added = await upload(member);
  await member.call('profile.edit', { photoKeys: [deleted, kept, added] });
  await approve(member, 'photo', added);
  await member.call('profile.edit', { photoKeys: [added, kept] });
  await runDueJobs(server);
  expect((await profileOf(member)).photoKeys).toEqual([added, kept]);
  expect(server.files.has(deleted)).toBe(false);
});

test('the queue is oldest first, and drops withdrawn changes and removed members', async () => {
  const [second, first] = [await createMember(), await createMember()];
  await first.call('profile.edit', { firstName: 'Ama' });
  server.clock.now += HOUR;
  await second.call('profile.edit', { firstName: 'Bea' });
  server.clock.now += HOUR;
  await first.call('profile.edit', { firstName: 'Amma' });
  expect(await waitingAmong(first, second)).toMatchObject([
    { firstName: 'Imani', changes: [{ value: 'Amma' }] },
    { firstName: 'Imani', changes: [{ value: 'Bea' }] },
  ]);
  await expect(approve(first, 'name', 'Ama')).rejects.toMatchObject({ code: 'changeGone' });

  await first.call('profile.edit', { firstName: 'Imani' });
  await reviewer.call('moderation.remove', { userId: second.id, note: 'Goodbye.' });
  expect(await waitingAmong(first, second)).toEqual([]);
  await expect(approve(second, 'name', 'Bea')).rejects.toMatchObject({ code: 'changeGone' });
});

test('only a reviewer decides, and never their own change', async () => {
  const [member, moderator] = [await createMember(), await createStaff('moderator')];
  await member.call('profile.edit', { firstName: 'Ruthie' });
  for (const person of [member, moderator]) {
    await expect(person.call('profile.changes', {})).rejects.toMatchObject({ code: 'forbidden' });
    await expect(approve(member, 'name', 'Ruthie', person)).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
  await setRole(server, { phone: member.phone, role: 'reviewer' });
  await expect(approve(member, 'name', 'Ruthie', member)).rejects.toMatchObject({
    code: 'ownCase',
  });
});

test('home moves far once in 30 days, and short hops do not add up', async () => {
  const member = await createMember();
  const move = (home) => member.call('profile.edit', { home });
  await move({ ...ATLANTA, lat: ATLANTA.lat + 0.3 });
  await move(HOUSTON);
  await move({ ...HOUSTON, lat: HOUSTON.lat + 0.3 });
  await expect(move({ ...HOUSTON, lat: HOUSTON.lat + 0.6 })).rejects.toThrow('again in 30 days');
  server.clock.now += 30 * DAY - 1;
  await expect(move(ATLANTA)).rejects.toThrow('again tomorrow');
  server.clock.now += 1;
  await move(ATLANTA);
  expect(await profileOf(member)).toMatchObject({ city: 'Atlanta', homeLat: ATLANTA.lat });
});
