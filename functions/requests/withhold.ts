import type { Listing } from '@/domain/member/listing';
import { forEachIn, type Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { hasVisibilityChanged } from '../members/visibilityChange';
import { readVisible } from '../members/encounters';
import { applyEvent } from '../pairs/change';
import { directMessages, readPair } from '../pairs/collections';

function review(server: Server, fromId: string, toId: string): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const [[visible], pair] = await Promise.all([
      readVisible(server, toId, [fromId], 'profile', transaction),
      readPair(server, fromId, toId, transaction),
    ]);
    await applyEvent(server, transaction, pair, { type: 'withhold', withheld: !visible });
  });
}

/**
 * A recipient reads requests straight from Firestore, whose rules cannot run the visibility rule.
 * This writes its answer on a sender's waiting requests: all of them, or the one to `toId`.
 */
export const reviewRequests = defineJob<{ fromId: string; toId?: string }>({
  kind: 'reviewRequests',
  async run(server, { fromId, toId }) {
    if (toId) return review(server, fromId, toId);
    const waiting = directMessages(server)
      .where('fromId', '==', fromId)
      .where('status', '==', 'pending');
    await forEachIn(waiting, (request) => review(server, fromId, request.toId));
  },
});

/** Has a member's requests reviewed when they change who may see them. */
export function enqueueRequestReview(
  server: Server,
  writer: Writer,
  before: Listing | null,
  after: Listing | null,
): void {
  if (!before || !after || !hasVisibilityChanged(before, after)) return;
  reviewRequests.enqueue(server, writer, { fromId: after.id });
}
