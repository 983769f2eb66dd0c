import { localServer } from '@/dev/hub/server';
import { Refusal, refuse } from '@/domain/errors';
import { haversineKm, snap, type Point } from '@/domain/geo';
import { homeFields, homeOf } from '@/domain/profile/profile';
import { users } from '@/functions/members/collections';
import { changeMember, readMember } from '@/functions/members/save';

import { findUser, swipe } from './acting';
import { LOGINS, MEMBERS, namesOf } from './cast';

const ADMIRERS = 3;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

async function homeOfMember(id: string) {
  const member = await readMember(localServer, id);
  return homeOf(member?.profile ?? refuse('memberUnavailable'));
}

/** The demo members who are still members, and where each lives now. */
async function neighborsOf(userId: string) {
  const found = await Promise.all(
    namesOf(MEMBERS).map(async (name) => {
      const user = await findUser(name);
      if (user?.status !== 'accepted' || user.id === userId) return [];
      return { name, id: user.id, home: await homeOfMember(user.id) };
    }),
  );
  return found.flat();
}

async function admire(userId: string) {
  const home = await homeOfMember(userId);
  const nearestFirst = (await neighborsOf(userId))
    .filter(({ name }) => !(name in LOGINS))
    .sort((a, b) => haversineKm(a.home, home) - haversineKm(b.home, home));
  let likes = 0;
  for (const { name } of nearestFirst) {
    try {
      await swipe(name, 'like', userId);
      if (++likes === ADMIRERS) return;
    } catch (error) {
      // The server refuses when the interest is not mutual, or the day's likes are spent.
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** From now on, a few members like everyone who is accepted, so that one person can reach a match. */
export function welcomeNewcomers() {
  users(localServer)
    .where('status', '==', 'accepted')
    .where('decidedAt', '>=', Date.now())
    .onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'added') admire(doc.id).catch(console.error);
      }
    }, console.error);
}

/** Points on a spiral, the fortieth about 15 km out. */
function around({ lat, lng }: Point, index: number) {
  const degrees = 0.02 * Math.sqrt(index + 1);
  const east = lng + degrees * Math.cos(index * GOLDEN_ANGLE);
  return snap({
    lat: lat + degrees * Math.sin(index * GOLDEN_ANGLE),
    lng: ((east + 540) % 360) - 180,
  });
}

export async function bringCommunityTo(userId: string) {
  const home = await homeOfMember(userId);
  for (const [index, { id }] of (await neighborsOf(userId)).entries()) {
    const moved = homeFields({ ...home, ...around(home, index) });
    await changeMember(localServer, id, ({ profile }) => ({
      profile: profile && { ...profile, ...moved },
    }));
  }
  return { city: home.city };
}
