import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';
import moment from 'moment';
import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { numberKeyOf } from '@/domain/hiding/keys';
import { FAMILY_PLANS, GOALS } from '@/domain/intentions/intentions';
import { rebuild } from '@/functions/discover/rebuild';
import { changeMember } from '@/functions/members/save';
import { inventMember, seededRandom, storeCrowd, TEN_CITIES } from '../support/crowd';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { createTestServer, dumpDatabase, NOON } from '../support/server';

const EVERYONE = ['woman', 'man', 'nonbinary'];

/** Some members pause or hide, from this viewer or from someone else. */
function withCover(member, random, viewer) {
  const lapsed = { tier: 'vip', expiresAt: NOON };
  const { user, ...rest } = random.pick([
    { isAway: true, user: { pausedBy: 'choice' } },
    { isAway: true, user: { incognito: true, pauseOnLapse: true }, entitlement: lapsed },
    { isAway: true, user: { hiddenNumbers: [numberKeyOf(viewer.user.identityKey)] } },
    { user: { hiddenNumbers: [viewer.user.identityKey.slice(0, 4).padEnd(16, '0')] } },
    { user: { incognito: true }, entitlement: lapsed },
    ...Array(10).fill({}),
  ]);
  return { ...member, ...rest, user: { ...member.user, ...user } };
}

function suits({ profile: viewer }, { user, profile: other, isAway }, filters) {
  if (isAway) return false;
  const { ageMin, ageMax, maxKm, onlyGoals, onlyChildren, onlyVerified } = filters;
  if (onlyGoals.length > 0 && !onlyGoals.includes(other.intentions.goal)) return false;
  if (onlyChildren.length > 0 && !onlyChildren.includes(other.intentions.children)) return false;
  if (onlyVerified && !user.verified) return false;
  const age = moment.utc(NOON).diff(moment.utc(other.birthdate), 'years');
  const km = Math.round(
    distanceBetween([viewer.homeLat, viewer.homeLng], [other.homeLat, other.homeLng]),
  );
  const mutual =
    viewer.interestedIn.includes(other.gender) && other.interestedIn.includes(viewer.gender);
  return mutual && km <= maxKm && age >= ageMin && (age <= ageMax || ageMax === 80);
}

async function admit(server, { user, profile }) {
  await server.db.doc(`users/${user.id}`).set({ ...user, status: 'waitlisted' });
  await changeMember(server, user.id, () => ({ user, profile }));
}

test.each([
  ['where four geohash cells meet', { lat: 33.75, lng: -84.375 }],
  ['on the equator and the meridian', { lat: 0, lng: 0 }],
  ['on the date line', { lat: -16.8, lng: 180 }],
  ['by the pole', { lat: 88.9, lng: 20 }],
])(
  'paging through Discover gives exactly the brute-force answer, once each, %s',
  async (_, around) => {
    const anyFilters = fc.record({
      ageMin: fc.integer({ min: 18, max: 40 }),
      ageMax: fc.constantFrom(55, 79, 80),
      maxKm: fc.integer({ min: 60, max: 300 }),
      onlyGoals: fc.subarray([...GOALS], { minLength: 3 }),
      onlyChildren: fc.subarray([...FAMILY_PLANS], { minLength: 3 }),
      onlyVerified: fc.boolean(),
    });
    const widest = { ...DEFAULT_FILTERS, maxKm: 300 };
    const examples = [
      [1, { ...widest, maxKm: 150 }],
      [
        2,
        {
          ...widest,
          onlyGoals: GOALS.slice(1),
          onlyChildren: FAMILY_PLANS.slice(1),
          onlyVerified: true,
        },
      ],
    ];
    let shownInAll = 0;
    await fc.assert(
      fc.asyncProperty(fc.nat(), anyFilters, async (seed, filters) => {
        const server = createTestServer();
        const random = seededRandom(seed);
        const viewer = inventMember(random, {
          around,
          spread: 0.2,
          gender: 'woman',
          interestedIn: ['man', 'nonbinary'],
        });
        const others = Array.from({ length: 200 }, () =>
          withCover(inventMember(random, { around, spread: 2.5 }), random, viewer),
        );
        await storeCrowd(server, [viewer, ...others], (member) => member === viewer);
        const call = peopleOn(server).callAs(viewer.user.id);

        const [shown, heldIds] = [[], []];
        for (let page = 0, more = true; more || page < 3; page++) {
          const newcomer = inventMember(random, {
            around,
            spread: 0.5,
            gender: 'man',
            interestedIn: EVERYONE,
          });
          await admit(server, newcomer);
          others.push(newcomer);

          const reply = await call('discover.page', { filters, heldIds });
          const [swiped, ...held] = reply.cards.map(({ id }) => id);
          if (swiped)
            await call('discover.swipe', {
              id: random.id(),
              toId: swiped,
              action: random.pick(['like', 'pass']),
            });
          shown.push(...reply.cards.map(({ id }) => id));
          heldIds.push(...held);
          more = reply.more;
        }
        expect(shown.sort()).toEqual(
          others
            .filter((other) => suits(viewer, other, filters))
            .map(({ user }) => user.id)
            .sort(),
        );
        shownInAll += shown.length;
      }),
      { seed: 6, numRuns: 4, examples, endOnFailure: true },
    );
    expect(shownInAll).toBeGreaterThan(30);
  },
);

test('a page costs at most 35 reads among 10,000 members in ten cities', async () => {
  const server = createTestServer();
  const random = seededRandom(7);
  const viewers = Object.values(TEN_CITIES).map(([lat, lng]) =>
    inventMember(random, {
      around: { lat, lng },
      spread: 0,
      gender: 'woman',
      interestedIn: EVERYONE,
    }),
  );
  const others = Array.from({ length: 9990 }, () => inventMember(random));
  await storeCrowd(server, [...viewers, ...others], (member) => viewers.includes(member));
  for (const { user } of viewers) {
    const { result, reads } = await metered(() =>
      peopleOn(server).callAs(user.id)('discover.page', { filters: DEFAULT_FILTERS }),
    );
    expect(result.cards).toHaveLength(15);
    expect(reads).toBeGreaterThan(15);
    expect(reads).toBeLessThanOrEqual(35);
  }
}, 180_000);

test('a card holds no birthdate, phone or coordinates', async () => {
  const { createMember } = peopleOn(createTestServer());
  const [viewer, other] = [await createMember(), await createMember({ firstName: 'Nia' })];
  const { cards } = await viewer.call('discover.page', { filters: DEFAULT_FILTERS });
  expect(cards).toMatchObject([
    { id: other.id, firstName: 'Nia', age: 31, city: 'Atlanta', km: 1 },
  ]);
  expect(cards[0].photos.map(({ key }) => key)).toEqual(other.profile.photoKeys);
  for (const secret of ['1995-06-15', other.phone, '33.75', '84.38'])
    expect(JSON.stringify(cards)).not.toContain(secret);
});

test('a stale roster shows nobody who is hidden, and a rebuild restores everything derived', async () => {
  const server = createTestServer();
  const { createMember, swipe } = peopleOn(server);
  const [viewer, liked, hidden] = [
    await createMember(),
    await createMember(),
    await createMember(),
  ];
  await swipe(viewer, liked, 'like');
  await liked.call('hiding.add', { phones: [hidden.phone] });
  const derived = async () =>
    Object.entries(await dumpDatabase(server)).filter(([path]) =>
      /^(hiders|listings|rosters|seen|users)\//.test(path),
    );
  const before = await derived();

  await server.db.doc(`listings/${hidden.id}`).delete();
  expect((await viewer.call('discover.page', { filters: DEFAULT_FILTERS })).cards).toEqual([]);

  await Promise.all(
    ['hiders', 'rosters', 'seen'].map((name) =>
      server.db.recursiveDelete(server.db.collection(name)),
    ),
  );
  await server.db.doc('listings/stray').set({});
  await rebuild(server);
  expect(await derived()).toEqual(before);
});

test('a newcomer to a full roster opens the next shard', async () => {
  const server = createTestServer();
  const { createMember } = peopleOn(server);
  const first = await createMember();
  const fullId = (await first.read()).user.rosterIds[first.id];
  await server.db.doc(`rosters/${fullId}`).update({ size: 2000 });
  const second = await createMember();
  expect((await second.read()).user.rosterIds).toEqual({ [second.id]: fullId.replace(/0$/, '1') });
  expect((await first.call('discover.page', { filters: DEFAULT_FILTERS })).cards).toMatchObject([
    { id: second.id },
  ]);
});
