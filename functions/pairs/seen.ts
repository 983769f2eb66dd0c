import { FieldValue } from 'firebase-admin/firestore';
import type { Pair } from '@/domain/pair/pair';
import { packRelation, relationOf, unpackRelation, type Relation } from '@/domain/pair/relation';
import { collection, readAll, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

/** `seen/{uid}_{shard}`: a mirror of one member's pairs, so that all of them cost three reads. */
export interface Seen {
  marks?: Record<string, number>;
}

const SHARDS = 3;

export const seen = collection<Seen>('seen');

// Ids are random UUIDs, so their first digits are already a hash.
const shardOf = (id: string) => parseInt(id.slice(0, 2), 16) % SHARDS;

export const seenId = ({ mine, theirs }: Pair) => `${mine.userId}_${shardOf(theirs.userId)}`;

export function seenRefs(server: Server, userId: string) {
  return Array.from({ length: SHARDS }, (_, shard) => seen(server).doc(`${userId}_${shard}`));
}

/** Mirrors the pair for `mine`, by a merge that needs no read. */
export function markSeen(server: Server, writer: Writer, pair: Pair): void {
  const mark = packRelation(relationOf(pair)) || FieldValue.delete();
  writer.set(
    seen(server).doc(seenId(pair)),
    { marks: { [pair.theirs.userId]: mark } },
    { merge: true },
  );
}

/** A look-up of how this member stands with anyone. */
export async function readRelations(
  server: Server,
  userId: string,
): Promise<(id: string) => Relation> {
  const shards = await readAll(server.db, seenRefs(server, userId));
  return (id) => unpackRelation(shards[shardOf(id)]?.marks?.[id] ?? 0);
}

/** Everyone whom this member has blocked, or been blocked by. */
export async function readBlockedIds(server: Server, userId: string): Promise<string[]> {
  const shards = await readAll(server.db, seenRefs(server, userId));
  return shards
    .flatMap((shard) => Object.entries(shard?.marks ?? {}))
    .flatMap(([id, mark]) => (unpackRelation(mark).blocked ? id : []));
}
