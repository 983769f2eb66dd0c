import { setTimeout as wait } from 'node:timers/promises';
import { FREE_ALLOWANCE } from '@/domain/member/allowance';
import { GENDERS } from '@/domain/profile/profile';
import { HOUR, SECOND } from '@/domain/time';
import { provider as billing } from '@/dev/billing/server';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { dailyCounters } from '@/functions/members/collections';
import { inventMember, seededRandom, storeCrowd } from '../support/crowd';
import { anotherInstance, createTestServer, NOON } from '../support/server';
import { createNetwork, cutOff, withoutLeakedLocks } from './faults';
import { live, simulatedMember } from './member';

/** Everyone starts near the day's limit, so that even a short run presses on it. */
export const LIKES_USED_AT_START = FREE_ALLOWANCE.likesUsed - 3;

const NEIGHBORS = [-3, -2, -1, 1, 2, 3];
const ONE_LEAVES_IN = 8;
// Past this, the emulator falls behind and its two-second wait for a lock always runs out.
const MOVES_A_SECOND = 50;

async function populate(server, random, size) {
  const crowd = Array.from({ length: size }, () =>
    inventMember(random, { interestedIn: [...GENDERS] }),
  );
  await storeCrowd(server, crowd);
  const today = { localDate: '2027-03-03', resetsAt: NOON + 12 * HOUR, dmsUsed: 0 };
  const ids = crowd.map(({ user }) => user.id);
  await Promise.all(
    ids.map((userId) =>
      dailyCounters(server)
        .doc(userId)
        .set({ ...today, userId, likesUsed: LIKES_USED_AT_START }),
    ),
  );
  return ids;
}

/** Lets members use two instances of the server at once over a bad network, then lets it settle. */
export async function runSoak({ seed, members: size, steps }) {
  const random = seededRandom(seed);
  const server = createTestServer({ billing });
  const network = createNetwork(
    [server, anotherInstance(server)].map(withoutLeakedLocks),
    server.clock,
  );
  const members = (await populate(server, random, size)).map((id) =>
    simulatedMember(id, seededRandom(random.below(2 ** 31)), server, network),
  );
  members.forEach((member, index) => {
    member.circle = NEIGHBORS.map((offset) => members.at((index + offset) % size));
  });

  let isOver = false;
  const lives = Promise.all(
    members.map((member, index) =>
      live(member, {
        steps,
        longestPause: (2 * size * SECOND) / MOVES_A_SECOND,
        leavesAt: index % ONE_LEAVES_IN === 0 ? steps / 2 : Infinity,
      }),
    ),
  ).finally(() => (isOver = true));
  const keepRunningJobs = async () => {
    while (!isOver) await wait(500).then(() => cutOff(random, () => runDueJobs(server)));
  };
  await Promise.all([lives, keepRunningJobs()]);
  await network.drain();

  // A job that died is taken up again once its lease ends, and may queue another.
  for (let round = 0; round < 3; round++) {
    server.clock.now += HOUR;
    await sweep(server);
  }
  return { server, members, network };
}
