import { forfeitPurchases } from '../billing/purchases';
import { finishAll } from '../core/faults';
import { forEachIn } from '../core/firestore';
import type { PersonalData } from '../core/personalData';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { users } from '../members/collections';
import { changeMember } from '../members/save';
import { partWays } from '../pairs/partWays';
import { revokeSignIn } from '../signIn/release';

export function purgesOf(held: PersonalData[]) {
  /** Leaves the user, so that a rejected or removed person still signs in to Closed. */
  const purgeProfile = defineJob<{ userId: string }>({
    kind: 'purgeProfile',
    async run(server, { userId }) {
      // First, because a chat's seal takes its names from the profiles.
      await partWays.run(server, { userId });
      await finishAll(held.map(({ erase }) => erase?.(server, userId)));
    },
  });

  const purgeAccount = defineJob<{ userId: string }>({
    kind: 'purgeAccount',
    async run(server, { userId }) {
      await forfeitPurchases(server, userId);
      await purgeProfile.run(server, { userId });
      await users(server).doc(userId).delete();
      await revokeSignIn(server, userId);
    },
  });

  async function queueClosedProfiles(server: Server): Promise<void> {
    const due = users(server).where('purgeAt', '<=', server.now()).orderBy('purgeAt');
    await forEachIn(due, ({ id: userId }) =>
      changeMember(server, userId, ({ user }, transaction) => {
        purgeProfile.enqueue(server, transaction, { userId });
        return { user: { ...user, purgeAt: null } };
      }),
    );
  }

  return { purgeProfile, purgeAccount, queueClosedProfiles };
}
