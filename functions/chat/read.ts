import * as z from 'zod';
import { unreadIn } from '@/domain/chat/match';
import { matchIdSchema } from '@/domain/chat/schema';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { requireChat } from './access';
import { matches, messages } from './matches';

const RECEIPTS_AT_ONCE = 400;

/** Resolves to how many receipts it wrote. */
function writeReceipts(server: Server, matchId: string, readerId: string, upTo: number) {
  return server.db.runTransaction(async (transaction) => {
    const { match, target } = await requireChat(server, transaction, matchId, readerId);
    // Every change to a chat writes its match, so holding that is lock enough.
    const { docs } = await messages(server, matchId)
      .where('fromId', '==', target.id)
      .where('readAt', '==', null)
      .where('seq', '<=', upTo)
      .orderBy('seq')
      .limit(RECEIPTS_AT_ONCE)
      .get();
    if (docs.length === 0) return 0;

    const receipt = { readAt: server.now() };
    for (const { ref } of docs) transaction.update(ref, receipt);
    const unread = { [readerId]: Math.max(0, unreadIn(match, readerId) - docs.length) };
    const readsLast = docs.at(-1)?.id === match.lastMessage?.id;
    transaction.set(
      matches(server).doc(matchId),
      { unread, ...(readsLast && { lastMessage: receipt }) },
      { merge: true },
    );
    return docs.length;
  });
}

/** The reader does not own the messages, so the server writes their receipts. */
export const read = operation({
  access: 'member',
  input: z.object({ matchId: matchIdSchema, upTo: z.int().positive() }),
  turn: ({ matchId }) => matchId,
  async run(server, { matchId, upTo }, caller) {
    let written;
    do written = await writeReceipts(server, matchId, caller.id, upTo);
    while (written === RECEIPTS_AT_ONCE);
  },
});
