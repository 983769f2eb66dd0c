import { isDeepStrictEqual } from 'node:util';
import { LIST_DEFINITIONS, type LikesList } from '@/domain/likes/lists';
import { isPaused, type Listing } from '@/domain/member/listing';
import { canSee } from '@/domain/member/visibility';
import { flip } from '@/domain/pair/pair';
import { swipeOf } from '@/domain/pair/records';
import { relationOf } from '@/domain/pair/relation';
import { pagesOf, readAll, readEach, type Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { listings } from '../members/collections';
import { hasVisibilityChanged } from '../members/visibilityChange';
import { readPairs, swipeRef, swipes } from '../pairs/collections';

interface ExclusionPayload {
  viewerId: string;
  list: LikesList;
  hiddenIds: string[];
}

/**
 * Removes the swipes of `hiddenIds` from the query of `list`. Visibility is checked again in the
 * transaction, because it may have changed since the job was queued.
 */
export const excludeSwipes = defineJob<ExclusionPayload>({
  kind: 'excludeSwipes',
  // The next read of the list queues the job again.
  maxAttempts: 1,
  run: (server, { viewerId, list, hiddenIds }) =>
    server.db.runTransaction(async (transaction) => {
      const { action, memberField, setting } = LIST_DEFINITIONS[list];
      const [[viewer, ...targets], pairs] = await Promise.all([
        readEach(listings(server), [viewerId, ...hiddenIds], transaction),
        readPairs(server, viewerId, hiddenIds, transaction),
      ]);
      if (!viewer || isPaused(viewer, server.now())) return;
      for (const [index, pair] of pairs.entries()) {
        const swipe = swipeOf(memberField === 'toId' ? pair : flip(pair), action);
        const encounter = { viewer, target: targets[index], relation: relationOf(pair) };
        if (!swipe?.open || canSee(encounter, setting, server.now())) continue;
        transaction.set(swipeRef(server, swipe.fromId, swipe.id), {
          ...swipe,
          open: false,
          hiddenId: swipe[memberField],
          hiddenFromId: viewerId,
        });
      }
    }),
});

/** Reopens each excluded swipe whose `field` is `userId`. One that is still hidden is excluded again on read. */
export const restoreSwipes = defineJob<{ field: 'hiddenId' | 'hiddenFromId'; userId: string }>({
  kind: 'restoreSwipes',
  async run(server, { field, userId }) {
    for await (const page of pagesOf(swipes(server).where(field, '==', userId))) {
      const swipeRefs = page.map(({ ref }) => ref);
      await server.db.runTransaction(async (transaction) => {
        for (const storedSwipe of await readAll(transaction, swipeRefs)) {
          // `savePair` may have closed the swipe since the query, or a deletion erased it.
          if (!storedSwipe?.hiddenId) continue;
          const { hiddenId, hiddenFromId, ...swipe } = storedSwipe;
          transaction.set(swipeRef(server, swipe.fromId, swipe.id), { ...swipe, open: true });
        }
      });
    }
  },
});

const getOrientation = ({ gender, interestedIn }: Listing) => ({ gender, interestedIn });

/** Queues `restoreSwipes` if `before` and `after` differ in a field that can exclude a swipe. */
export function enqueueSwipeRestore(
  server: Server,
  writer: Writer,
  before: Listing | null,
  after: Listing | null,
): void {
  if (!before || !after) return;
  const userId = after.id;
  const orientationChanged = !isDeepStrictEqual(getOrientation(before), getOrientation(after));
  if (orientationChanged || hasVisibilityChanged(before, after)) {
    restoreSwipes.enqueue(server, writer, { field: 'hiddenId', userId });
  }
  // Interest must be mutual, so orientation also filters the member's own lists.
  if (orientationChanged) restoreSwipes.enqueue(server, writer, { field: 'hiddenFromId', userId });
}
