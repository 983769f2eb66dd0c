import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { cellsAround } from '@/domain/discover/cells';
import { placementsOf, readEntry, rosterGroup, type RosterEntry } from '@/domain/discover/roster';
import type { Point } from '@/domain/geo';
import { chunks } from '@/domain/lists';
import type { Listing } from '@/domain/member/listing';
import type { Gender } from '@/domain/profile/profile';
import { collection, readQuery, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

/** `rosters/{cell}_{gender}_{shard}`: the members of one gender in one cell of the map. */
export interface Roster {
  group: string;
  gender: Gender;
  size: number;
  entries: Record<string, string>;
}

export const rosters = collection<Roster>('rosters');

// Sizes are read without a lock, so this leaves room under 2,000 for members who join at once.
export const SHARD_CAPACITY = 1950;
const VALUES_PER_IN_QUERY = 30;

async function shardWithRoom(server: Server, group: string): Promise<string> {
  const { docs } = await rosters(server).where('group', '==', group).select('size').get();
  return docs.find((shard) => shard.get('size') < SHARD_CAPACITY)?.id ?? `${group}_${docs.length}`;
}

/** Moves a member's entries to where their new listing belongs, and returns the shard of each. */
export async function placeInRosters(
  server: Server,
  writer: Writer,
  held: Record<string, string>,
  before: Listing | null,
  after: Listing | null,
): Promise<Record<string, string>> {
  const placements = after ? placementsOf(after) : [];
  if (isDeepStrictEqual(before ? placementsOf(before) : [], placements)) return held;

  const placed: Record<string, string> = {};
  for (const { group, key, value } of placements) {
    const kept = held[key]?.startsWith(`${group}_`) ? held[key] : undefined;
    const id = kept ?? (await shardWithRoom(server, group));
    const size = FieldValue.increment(kept ? 0 : 1);
    writer.set(
      rosters(server).doc(id),
      { group, gender: after?.gender, size, entries: { [key]: value } },
      { merge: true },
    );
    placed[key] = id;
  }
  for (const [key, id] of Object.entries(held)) {
    if (placed[key] === id) continue;
    const removal = { size: FieldValue.increment(-1), entries: { [key]: FieldValue.delete() } };
    writer.set(rosters(server).doc(id), removal, { merge: true });
  }
  return placed;
}

function* entriesOf(found: Roster[], now: number): Generator<RosterEntry> {
  for (const { gender, entries } of found) {
    for (const [key, value] of Object.entries(entries)) {
      const entry = readEntry(key, value, gender, now);
      if (entry) yield entry;
    }
  }
}

/** Everyone of these genders in the cells that the circle touches. */
export async function readNearby(
  server: Server,
  centre: Point,
  km: number,
  genders: Gender[],
): Promise<Iterable<RosterEntry>> {
  const groups = cellsAround(centre, km).flatMap((cell) =>
    genders.map((gender) => rosterGroup(cell, gender)),
  );
  const found = await Promise.all(
    chunks(groups, VALUES_PER_IN_QUERY).map((some) =>
      readQuery(rosters(server).where('group', 'in', some)),
    ),
  );
  return entriesOf(found.flat(), server.now());
}
