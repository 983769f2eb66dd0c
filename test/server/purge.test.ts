import { v1 } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { env } from '@/dev/guard';
import { DAY, MINUTE } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import {
  addHistory,
  createFullMember,
  HERS,
  readExport,
  type FullMember,
} from '../support/fullMember';
import { dumpDatabase } from '../support/server';

vi.mock('firebase-functions/logger');

/** Reports with their row in the queue and their photos, the log, and her number's hash. */
const KEPT = ['auditLog', 'cases', 'evidence', 'identities', 'reports'];
const SEALED = ['messages', 'typing', 'matches', 'photos', 'sealedChats', 'sealedRequests'];

/** A query that names no collection, so it also finds any subcollection that is added later. */
async function everyDocument(projectId: string) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${env('FIRESTORE_EMULATOR_HOST')}/v1/${database}/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json()).flatMap(({ document }) => document ?? []);
}

/** The collections in which her id, phone, hash or words are found, and Auth if it knows her. */
async function tracesOf({ server, her }: FullMember, identityKey: string) {
  const signs = new RegExp([her.id, her.phone.slice(2), identityKey, HERS].join('|'), 'i');
  const places = (await everyDocument(server.projectId))
    .filter((document) => signs.test(JSON.stringify(document)))
    .map(({ name, fields }) =>
      fields.evidence?.booleanValue ? 'evidence' : name.split('/').at(-2),
    );
  const { users } = await server.auth.listUsers();
  return [...new Set(places), ...users.map(() => 'Auth')].sort();
}

async function deleteHer(scene: FullMember) {
  const { identityKey } = (await scene.her.read()).user;
  await scene.her.call('account.delete', { forfeitsPlan: true });
  const deletedAt = scene.server.now();
  return async function tracesOnDay(day: number) {
    scene.server.clock.now = deletedAt + day * DAY;
    await sweep(scene.server);
    return tracesOf(scene, identityKey);
  };
}

async function expectOnlyWhatIsKept({ server, her, photos }: FullMember) {
  const stored = Object.entries(await dumpDatabase(server));
  const all = (name) =>
    stored.filter(([path]) => path.startsWith(`${name}/`)).map(([, data]) => data);
  expect(all('jobs')).toEqual([]);
  expect(all('purchases')).toMatchObject([{ userId: null, forfeitedAt: expect.any(Number) }]);
  expect(all('identities').filter(({ userId }) => !userId)).toMatchObject([
    { history: [{ event: 'reported' }], userId: null },
  ]);
  const ofOthers = all('profiles').flatMap(({ photoKeys }) => photoKeys);
  expect([...server.files].sort()).toEqual(
    [...ofOthers, ...her.profile.photoKeys, photos.ad].sort(),
  );
}

test('her data goes at once, her sealed chats on day 21, and only what is kept is left on day 30', async () => {
  const scene = await createFullMember();
  const { her, others } = scene;
  const tracesOnDay = await deleteHer(scene);
  expect(await others.match.call('members.cards', { ids: [her.id] })).toEqual([]);
  expect((await scene.server.auth.listUsers()).users).toEqual([]);

  expect(await tracesOnDay(0)).toEqual([...KEPT, ...SEALED, 'jobs', 'reviewing'].sort());
  expect(await tracesOnDay(20.9)).toEqual([...KEPT, ...SEALED].sort());
  expect((await others.match.call('safety.pastMatches', {})).items).toMatchObject([{ id: her.id }]);
  expect(await tracesOnDay(21)).toEqual(KEPT);
  expect(await tracesOnDay(30)).toEqual(KEPT);
  await expectOnlyWhatIsKept(scene);
});

test('a purge that is killed again and again, a little further each time, is ended by the sweep', async () => {
  const scene = await createFullMember();
  const { server } = scene;
  const tracesOnDay = await deleteHer(scene);

  const client = v1.FirestoreClient.prototype;
  const { commit } = client;
  let commitsLeft = 0;
  const dying = vi.spyOn(client, 'commit').mockImplementation(function (this: unknown, ...request) {
    return commitsLeft-- > 0 ? commit.apply(this, request) : Promise.reject(new Error('Killed'));
  });
  const isUnfinished = async () => (await scene.her.read()) !== null;
  let deaths = 0;
  for (; await isUnfinished(); deaths++) {
    commitsLeft = 1 + 3 * deaths;
    await runDueJobs(server).catch(() => {});
    server.clock.now += 10 * MINUTE;
  }
  dying.mockRestore();

  expect(deaths).toBeGreaterThan(3);
  expect(await tracesOnDay(30)).toEqual(KEPT);
  await expectOnlyWhatIsKept(scene);
});

test('5,000 swipes and 5,000 messages are all exported, and all erased', async () => {
  const scene = await createFullMember();
  await addHistory(scene, 5000);
  const { files, calls } = await readExport(scene.her);
  expect(files['likes-and-passes']).toHaveLength(5003);
  expect(new Set(files.messages.map((message) => JSON.stringify(message))).size).toBe(5002);
  expect([files.messages.length, calls]).toEqual([5002, 21]);

  const tracesOnDay = await deleteHer(scene);
  await runDueJobs(scene.server);
  expect(await tracesOnDay(30)).toEqual(KEPT);
  await expectOnlyWhatIsKept(scene);
}, 300_000);
