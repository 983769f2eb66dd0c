import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { flip, pairId, SWIPE_ACTIONS, type Pair } from '@/domain/pair/pair';
import { blockOf, directMessageOf, swipeOf } from '@/domain/pair/records';
import { reducePair, type PairEvent } from '@/domain/pair/reducer';
import { relationOf } from '@/domain/pair/relation';
import { closeMatch, openMatch } from '../chat/matches';
import { writeChange, type Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { reviewRequests } from '../requests/withhold';
import { sealChat, sealRequest } from '../safety/seal';
import { blocks, directMessages, pairs, readPair, swipeRef } from './collections';
import { markSeen } from './seen';

/** Writes the records that follow from `mine`'s side, where they have changed. */
function mirrorSide(server: Server, writer: Writer, before: Pair, after: Pair): void {
  for (const action of SWIPE_ACTIONS) {
    const stored = swipeOf(before, action);
    const swipe = swipeOf(after, action) ?? (stored && { ...stored, undone: true, open: false });
    if (!swipe) continue;
    const ref = swipeRef(server, swipe.fromId, swipe.id);
    const isNewlyLiked = !before.theirs.like && after.theirs.like;
    // A like makes an incognito member visible. Overwriting the pass clears any exclusion of it.
    if (action === 'pass' && isNewlyLiked) writer.set(ref, swipe);
    else writeChange(writer, ref, stored, swipe);
  }
  const id = `${after.mine.userId}_${after.theirs.userId}`;
  writeChange(
    writer,
    directMessages(server).doc(id),
    directMessageOf(before),
    directMessageOf(after),
  );
  writeChange(writer, blocks(server).doc(id), blockOf(before), blockOf(after));
  if (!isDeepStrictEqual(relationOf(before), relationOf(after))) markSeen(server, writer, after);
  // A like, or its rewind, decides whether an incognito sender shows.
  const { mine, theirs } = after;
  const stillWaits = before.mine.request && mine.request?.status === 'pending';
  if (stillWaits && before.mine.like !== mine.like)
    reviewRequests.enqueue(server, writer, { fromId: mine.userId, toId: theirs.userId });
}

/** The only writer of a pair, and with it of its swipes, direct messages, blocks and match. */
export function savePair(server: Server, writer: Writer, before: Pair, after: Pair): void {
  if (isDeepStrictEqual(before, after)) return;
  const [myId, theirId] = [after.mine.userId, after.theirs.userId];
  writer.set(pairs(server).doc(pairId(myId, theirId)), { ...after, userIds: [myId, theirId] });
  mirrorSide(server, writer, before, after);
  mirrorSide(server, writer, flip(before), flip(after));
  if (before.match === after.match) return;
  if (after.match === 'active') openMatch(server, writer, after);
  else closeMatch(server, writer, after);
}

/** For the events that need no leave from the other person: decline, unmatch, block and the like. */
export async function applyEvent(
  server: Server,
  transaction: Transaction,
  before: Pair,
  event: PairEvent,
): Promise<Pair> {
  const after = reducePair(before, event, server.now());
  if (before.match === 'active' && after.match === 'ended')
    await sealChat(server, transaction, after);
  if (after.match === 'none') await sealRequest(server, transaction, before, after);
  savePair(server, transaction, before, after);
  return after;
}

/** `applyEvent`, in a transaction of its own. */
export function changePair(
  server: Server,
  myId: string,
  theirId: string,
  event: PairEvent,
): Promise<Pair> {
  return server.db.runTransaction(async (transaction) =>
    applyEvent(server, transaction, await readPair(server, myId, theirId, transaction), event),
  );
}
