import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { snap } from '@/domain/geo';
import { FAITHS, FAMILY_PLANS, GOALS, NO_INTENTIONS } from '@/domain/intentions/intentions';
import { INTERESTS } from '@/domain/intentions/interests';
import { chunks, unique } from '@/domain/lists';
import type { Member } from '@/domain/member/listing';
import { newUser } from '@/domain/member/user';
import type { Profile } from '@/domain/profile/profile';
import type { Server } from '@/functions/core/server';
import { layOutMembers } from '@/functions/discover/rebuild';
import { rosters } from '@/functions/discover/rosters';
import { hiders, layOutHiders } from '@/functions/hiding/hiders';
import { listings, profiles, users } from '@/functions/members/collections';
import { SAMPLE_FORM } from './samples';

/** Mulberry32: the same numbers for the same seed. */
export function seededRandom(seed: number) {
  const next = () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (limit: number) => Math.floor(next() * limit);
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)];
  const id = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16));
  return { next, below, pick, id };
}

/** Latitude, longitude and share of the members. */
export const TEN_CITIES = {
  'New York City': [40.71, -74.01, 24],
  Atlanta: [33.75, -84.39, 20],
  'Washington, D.C.': [38.9, -77.04, 13],
  Houston: [29.76, -95.36, 11],
  Chicago: [41.85, -87.65, 9],
  'Los Angeles': [34.05, -118.24, 7],
  Philadelphia: [39.95, -75.16, 6],
  Dallas: [32.78, -96.81, 4],
  Charlotte: [35.23, -80.84, 3],
  London: [51.51, -0.13, 3],
};

const CITY_LOTS = Object.entries(TEN_CITIES).flatMap(([city, [lat, lng, share]]) =>
  Array(share).fill({ city, lat, lng }),
);
const GENDER_LOTS = [...Array(10).fill('woman'), ...Array(9).fill('man'), 'nonbinary'];
const SEEKING_LOTS = [
  ['woman'],
  ['man'],
  ['woman'],
  ['man'],
  ['woman', 'nonbinary'],
  ['woman', 'man', 'nonbinary'],
] as const;
const SCHOOLS = ['Howard University', 'B.A., Spelman', 'famu', 'Rice', 'Self-taught'];

/** An accepted member within `spread` degrees of `around`, which is one of the ten cities unless given. */
export function inventMember(
  random: ReturnType<typeof seededRandom>,
  {
    around = random.pick(CITY_LOTS),
    spread = 0.6,
    ...details
  }: { around?; spread?: number } & Partial<Profile> = {},
): Member {
  const id = random.id();
  const offset = () => (random.next() - random.next()) * spread;
  const { lat, lng } = snap({
    lat: Math.min(90, around.lat + offset()),
    lng: ((around.lng + offset() + 540) % 360) - 180,
  });
  const { home, ...form } = SAMPLE_FORM;
  const profile = {
    ...form,
    ...DEFAULT_FILTERS,
    userId: id,
    cityId: home.cityId,
    city: around.city ?? 'Somewhere',
    region: '',
    homeLat: lat,
    homeLng: lng,
    overrideCity: null,
    overrideLat: null,
    overrideLng: null,
    birthdate: new Date(Date.UTC(1940, 0, 1 + random.below(25_000))).toISOString().slice(0, 10),
    gender: random.pick(GENDER_LOTS),
    interestedIn: [...random.pick(SEEKING_LOTS)],
    photoKeys: [random.id(), random.id(), random.id()],
    education: random.pick(SCHOOLS),
    intentions: {
      ...NO_INTENTIONS,
      goal: random.pick([...GOALS, null]),
      children: random.pick([...FAMILY_PLANS, null]),
      faith: random.pick([...FAITHS, null]),
      interests: unique(Array.from({ length: random.below(9) }, () => random.pick(INTERESTS))),
    },
    ...details,
  };
  const verified = random.next() < 0.7;
  return {
    user: {
      ...newUser({ id, phone: null, identityKey: id }, 0),
      status: 'accepted',
      verified,
      checkedPhotoKeys: verified ? profile.photoKeys : [],
    },
    profile,
    entitlement: null,
  };
}

/**
 * Stores many members in an empty database, laid out as the rebuild command would. Those for whom
 * `acts` is false get only what others read of them, which is three times as quick.
 */
export async function storeCrowd(server: Server, members: Member[], acts = (_: Member) => true) {
  const layout = layOutMembers(members);
  const shards = [...layout.rosters].map(([id, roster]) => [rosters(server).doc(id), roster]);
  const documents = [
    ...[...layOutHiders(layout.listings)].map(([id, bucket]) => [hiders(server).doc(id), bucket]),
    ...layout.listings.map((listing) => [listings(server).doc(listing.id), listing]),
    ...members.filter(acts).flatMap(({ user, profile }) => [
      [users(server).doc(user.id), { ...user, rosterIds: layout.rosterIds.get(user.id) }],
      [profiles(server).doc(user.id), profile],
    ]),
  ];
  // The emulator takes 4 MB a batch, and a roster can be 200 kB.
  for (const some of [...chunks(shards, 15), ...chunks(documents, 500)]) {
    await some.reduce((batch, [ref, data]) => batch.set(ref, data), server.db.batch()).commit();
  }
}
