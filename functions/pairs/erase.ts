import { flip, seenBy, strangers } from '@/domain/pair/pair';
import { packRelation, relationOf } from '@/domain/pair/relation';
import { deleteAll, pagesOf } from '../core/firestore';
import type { Server } from '../core/server';
import { blocks, directMessages, pairs, swipes } from './collections';
import { markSeen, seenRefs } from './seen';

/** Makes someone a stranger to everyone again, from both sides. */
export async function erasePairs(server: Server, userId: string): Promise<void> {
  for await (const page of pagesOf(pairs(server).where('userIds', 'array-contains', userId))) {
    const batch = server.db.batch();
    for (const stored of page) {
      const theirs = flip(seenBy(userId, stored.data()));
      // The pair is the only way to the other person's mark, so the two go together.
      if (packRelation(relationOf(theirs))) {
        markSeen(server, batch, strangers(theirs.mine.userId, userId));
      }
      batch.delete(stored.ref);
    }
    await batch.commit();
  }
  for (const party of ['fromId', 'toId']) {
    await deleteAll(swipes(server).where(party, '==', userId));
    await deleteAll(directMessages(server).where(party, '==', userId));
  }
  for (const party of ['blockerId', 'blockedId']) {
    await deleteAll(blocks(server).where(party, '==', userId));
  }
  await Promise.all(seenRefs(server, userId).map((ref) => ref.delete()));
}
