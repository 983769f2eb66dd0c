import { expect, test } from 'vitest';
import { searchKeysOf } from '@/domain/moderation/search';
import { contentOf } from '@/domain/profile/profile';
import { inventMember, seededRandom } from '../support/crowd';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { createTestServer, NOON } from '../support/server';

const server = createTestServer();
const ruth = await peopleOn(server).createStaff();
const random = seededRandom(7);

const CALLS = {
  queue: ['review.queue', {}],
  changes: ['profile.changes', {}],
  members: ['moderation.search', { query: '' }],
  search: ['moderation.search', { query: 'ima' }],
  selfies: ['selfie.queue', {}],
  ads: ['ads.list', {}],
  log: ['staff.log', {}],
  overview: ['review.overview', { span: 30 }],
};

/** They all share one moment, which is the hardest case for paging. */
async function addToEveryList(count: number) {
  const [batch, at] = [server.db.batch(), NOON + 1];
  for (let made = 0; made < count; made++) {
    const { user, profile } = inventMember(random);
    const { id } = user;
    const documents = {
      users: {
        ...user,
        searchKeys: searchKeysOf(profile.firstName),
        selfie: { photoKey: id },
        selfieSentAt: at,
      },
      profiles: { ...profile, pendingSince: at },
      applications: {
        id,
        userId: id,
        decision: 'pending',
        submittedAt: at,
        content: contentOf(profile),
      },
      auditLog: { id, at, action: 'application_accepted', targetId: id },
      ads: { id, createdAt: at, photoKey: null },
    };
    for (const [path, data] of Object.entries(documents))
      batch.set(server.db.doc(`${path}/${id}`), data);
  }
  await batch.commit();
}

async function readsOfEach() {
  const reads = Object.entries(CALLS).map(async ([list, [name, input]]) => [
    list,
    (await metered(() => ruth.call(name, input))).reads,
  ]);
  return Object.fromEntries(await Promise.all(reads));
}

test('each list gives everyone once, and a page costs the same reads at ten times the data', async () => {
  await addToEveryList(25);
  for (const [name, input] of [
    CALLS.queue,
    CALLS.members,
    CALLS.search,
    CALLS.selfies,
    CALLS.ads,
  ]) {
    const first = await ruth.call(name, input);
    const second = await ruth.call(name, { ...input, after: first.next });
    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, second.next], name).toEqual([25, 25, null]);
  }

  const reads = {
    queue: 42,
    changes: 22,
    selfies: 42,
    members: 42,
    search: 42,
    ads: 22,
    log: 42,
    overview: 37,
  };
  expect(await readsOfEach()).toEqual(reads);
  await addToEveryList(225);
  expect(await readsOfEach()).toEqual(reads);
});
