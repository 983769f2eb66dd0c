import type { Transaction } from 'firebase-admin/firestore';
import { pairId, seenBy, strangers, type Pair } from '@/domain/pair/pair';
import type { Block, DirectMessage, Swipe } from '@/domain/pair/records';
import { collection, readEach } from '../core/firestore';
import type { Server } from '../core/server';

/** `pairs/{pairId}`, as whoever changed it last stands in it. */
interface StoredPair extends Pair {
  userIds: string[];
}

export const pairs = collection<StoredPair>('pairs');
export const swipes = collection<Swipe>('swipes');
export const directMessages = collection<DirectMessage>('directMessages');
export const blocks = collection<Block>('blocks');

/** The app picks a swipe's id, so it is unique only among its own member's swipes. */
export const swipeRef = (server: Server, fromId: string, id: string) =>
  swipes(server).doc(`${fromId}_${id}`);

export async function readPairs(
  server: Server,
  myId: string,
  theirIds: string[],
  transaction?: Transaction,
): Promise<Pair[]> {
  const ids = theirIds.map((id) => pairId(myId, id));
  const stored = await readEach(pairs(server), ids, transaction);
  return theirIds.map((id, index) => seenBy(myId, stored[index] ?? strangers(myId, id)));
}

export async function readPair(
  server: Server,
  myId: string,
  theirId: string,
  transaction?: Transaction,
): Promise<Pair> {
  const [pair = strangers(myId, theirId)] = await readPairs(server, myId, [theirId], transaction);
  return pair;
}
