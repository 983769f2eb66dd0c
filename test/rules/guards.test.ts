import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { DAY } from '@/domain/time';
import { changePair } from '@/functions/pairs/change';
import { SAMPLE_FORM } from '../support/samples';
import { createWorld, isAllowed } from './world';

const { server, clientOf, cleanup, createApplicant, createMember, createStaff, grantPlan, match } =
  await createWorld();
afterAll(cleanup);

const setUser = (person, fields) => server.db.doc(`users/${person.id}`).update(fields);

test.each([
  { status: 'accepted' },
  { tier: 'vip' },
  { role: 'reviewer' },
  { incognito: true },
  { verified: true },
  { checkedPhotoKeys: ['a'] },
  { vouched: true },
])('no client can set %j', async (fields) => {
  const applicant = await createApplicant();
  for (const client of [
    clientOf(applicant),
    clientOf(applicant, { role: 'reviewer', admin: true }),
    clientOf(await createStaff()),
  ]) {
    expect(await isAllowed(client.doc(`users/${applicant.id}`).set(fields, { merge: true }))).toBe(
      false,
    );
  }
});

describe('what an owner writes', async () => {
  const applicant = await createApplicant();
  const client = clientOf(applicant);
  const mayWrite = (collection, data) =>
    isAllowed(client.doc(`${collection}/${applicant.id}`).set(data));

  test('intentions get past the server’s checks by neither the profile nor the draft', async () => {
    const answers = { intentions: { goal: 'marriage' } };
    expect([await mayWrite('profiles', answers), await mayWrite('drafts', answers)]).toEqual([
      false,
      false,
    ]);
  });

  test('a whole draft and whole preferences are taken', async () => {
    expect(
      await mayWrite('drafts', {
        ...SAMPLE_FORM,
        step: 9,
        photoKeys: Array.from({ length: 6 }, () => randomUUID()),
      }),
    ).toBe(true);
    expect(
      await mayWrite('preferences', {
        match: false,
        previews: true,
        hiddenWords: ['crypto', 'sugar daddy'],
      }),
    ).toBe(true);
  });

  test.each([
    ['an unknown field', 'drafts', { status: 'accepted' }],
    ['a number for a name', 'drafts', { firstName: 7 }],
    ['a huge text', 'drafts', { about: 'a'.repeat(4001) }],
    ['four prompts', 'drafts', { prompts: Array(4).fill({ q: 'home', a: 'Here' }) }],
    ['a prompt with more in it', 'drafts', { prompts: [{ q: 'home', a: 'Here', more: 'a' }] }],
    ['seven photos', 'drafts', { photoKeys: Array(7).fill('a') }],
    ['a map among the photos', 'drafts', { photoKeys: [{ key: 'a' }] }],
    ['a place with no position', 'drafts', { home: { city: 'Atlanta' } }],
    ['a tier', 'preferences', { tier: 'vip' }],
    ['a word for a switch', 'preferences', { match: 'yes' }],
    ['101 hidden words', 'preferences', { hiddenWords: Array(101).fill('a') }],
  ])('%s is refused in %s', async (_, collection, data) => {
    expect(await mayWrite(collection, data)).toBe(false);
  });

  test('a deleted account writes nothing', async () => {
    const gone = await createApplicant();
    await setUser(gone, { deletedAt: 1 });
    expect(await isAllowed(clientOf(gone).doc(`drafts/${gone.id}`).set({ step: 1 }))).toBe(false);
  });
});

describe('a chat', () => {
  const readsOf = (person, id) => {
    const client = clientOf(person);
    return Promise.all(
      [client.doc(`matches/${id}`).get(), client.collection(`channels/${id}/messages`).get()].map(
        isAllowed,
      ),
    );
  };

  test.each([
    ['a block', (a, b) => changePair(server, a.id, b.id, { type: 'block' })],
    ['an unmatch', (a, b) => changePair(server, a.id, b.id, { type: 'unmatch' })],
    ['a removal', (a) => setUser(a, { status: 'removed' })],
    ['a deletion', (a) => setUser(a, { deletedAt: 1 })],
  ])('is closed to both people by %s', async (_, end) => {
    const [a, b] = [await createMember(), await createMember()];
    const id = await match(a, b);
    expect([...(await readsOf(a, id)), ...(await readsOf(b, id))]).toEqual([
      true,
      true,
      true,
      true,
    ]);
    await end(a, b);
    expect([...(await readsOf(a, id)), ...(await readsOf(b, id))]).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  test('is listed only among a member’s own active matches, and nobody types for the other', async () => {
    const [a, b] = [await createMember(), await createMember()];
    const id = await match(a, b);
    const client = clientOf(a);
    const matchesOf = (person) =>
      client.collection('matches').where('userIds', 'array-contains', person.id);
    expect((await matchesOf(a).where('active', '==', true).get()).size).toBe(1);
    expect(await isAllowed(matchesOf(a).get())).toBe(false);
    expect(await isAllowed(matchesOf(b).where('active', '==', true).get())).toBe(false);
    expect(await isAllowed(client.doc(`channels/${id}/typing/${b.id}`).set({ until: 1 }))).toBe(
      false,
    );
  });
});

test('a direct message is read by its recipient while it waits, and never by its sender', async () => {
  const [sender, recipient] = [await createMember(), await createMember()];
  await changePair(server, sender.id, recipient.id, {
    type: 'request',
    id: randomUUID(),
    text: 'Hello',
    quote: null,
    withheld: false,
    withLike: false,
  });
  const mayRead = (person) =>
    isAllowed(clientOf(person).doc(`directMessages/${sender.id}_${recipient.id}`).get());
  expect([await mayRead(recipient), await mayRead(sender)]).toEqual([true, false]);
  await changePair(server, sender.id, recipient.id, { type: 'block' });
  expect(await mayRead(recipient)).toBe(false);
});

test('revision marks go by role, and by a VIP plan that has not expired', async () => {
  const [vip, lapsed, deluxe] = [await createMember(), await createMember(), await createMember()];
  await grantPlan(vip, 'vip', Date.now() + DAY);
  await grantPlan(lapsed, 'vip', Date.now() - 1000);
  await grantPlan(deluxe, 'deluxe', Date.now() + DAY);
  const feedsOf = async (person) => {
    const feeds = ['applications', 'reports', 'lounge'];
    const allowed = await Promise.all(
      feeds.map((feed) => isAllowed(clientOf(person).doc(`revisions/${feed}`).get())),
    );
    return feeds.filter((_, index) => allowed[index]);
  };
  expect(
    await Promise.all([vip, lapsed, deluxe, await createStaff('moderator')].map(feedsOf)),
  ).toEqual([['lounge'], [], [], ['reports', 'lounge']]);
});
