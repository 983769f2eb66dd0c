import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference } from 'firebase-admin/firestore';
import { placementsOf } from '@/domain/discover/roster';
import { chunks } from '@/domain/lists';
import { listingOf, type Member } from '@/domain/member/listing';
import { flip } from '@/domain/pair/pair';
import { packRelation, relationOf } from '@/domain/pair/relation';
import { pagesOf } from '../core/firestore';
import type { Server } from '../core/server';
import { hiders, layOutHiders } from '../hiding/hiders';
import { listings, users } from '../members/collections';
import { readMember } from '../members/save';
import { pairs } from '../pairs/collections';
import { seen, seenId, type Seen } from '../pairs/seen';
import { rosters, SHARD_CAPACITY, type Roster } from './rosters';

// A roster can be 200 kB, and a batch holds 10 MB.
const WRITES_PER_BATCH = 25;

/** The listings and rosters that these members' facts come to. */
export function layOutMembers(members: Member[]) {
  const listed = members.flatMap((member) => listingOf(member) ?? []);
  const shards = new Map<string, Roster>();
  const groupSizes = new Map<string, number>();
  const rosterIds = new Map<string, Record<string, string>>();
  for (const listing of listed) {
    for (const { group, key, value } of placementsOf(listing)) {
      const position = groupSizes.get(group) ?? 0;
      const id = `${group}_${Math.floor(position / SHARD_CAPACITY)}`;
      const shard = shards.get(id) ?? { group, gender: listing.gender, size: 0, entries: {} };
      shard.entries[key] = value;
      shard.size += 1;
      shards.set(id, shard);
      groupSizes.set(group, position + 1);
      rosterIds.set(listing.id, { ...rosterIds.get(listing.id), [key]: id });
    }
  }
  return { listings: listed, rosters: shards, rosterIds };
}

/** Overwrites before it deletes, so that no reader finds the collection empty. */
async function replaceAll<Data>(
  collection: CollectionReference<Data>,
  wanted: Map<string, Data>,
): Promise<void> {
  for (const some of chunks([...wanted], WRITES_PER_BATCH)) {
    const batch = collection.firestore.batch();
    for (const [id, data] of some) batch.set(collection.doc(id), data);
    await batch.commit();
  }
  for await (const page of pagesOf(collection.select())) {
    await Promise.all(page.filter(({ id }) => !wanted.has(id)).map(({ ref }) => ref.delete()));
  }
}

async function layOutPairs(server: Server): Promise<Map<string, Seen>> {
  const shards = new Map<string, Required<Seen>>();
  for await (const page of pagesOf(pairs(server))) {
    for (const pair of page.flatMap((stored) => [stored.data(), flip(stored.data())])) {
      const shard = shards.get(seenId(pair)) ?? { marks: {} };
      const mark = packRelation(relationOf(pair));
      if (mark) shard.marks[pair.theirs.userId] = mark;
      shards.set(seenId(pair), shard);
    }
  }
  return shards;
}

/** Derives the listings, rosters, hiders and seen documents anew. A change made meanwhile can be missed. */
export async function rebuild(server: Server) {
  const members: Member[] = [];
  for await (const page of pagesOf(users(server).select())) {
    const found = await Promise.all(page.map(({ id }) => readMember(server, id)));
    members.push(...found.filter((member) => member !== null));
  }
  const layout = layOutMembers(members);
  await replaceAll(
    listings(server),
    new Map(layout.listings.map((listing) => [listing.id, listing])),
  );
  await replaceAll(rosters(server), layout.rosters);
  await replaceAll(hiders(server), layOutHiders(layout.listings));
  for (const { user } of members) {
    const rosterIds = layout.rosterIds.get(user.id) ?? {};
    if (!isDeepStrictEqual(rosterIds, user.rosterIds))
      await users(server).doc(user.id).update({ rosterIds });
  }
  await replaceAll(seen(server), await layOutPairs(server));
  return { listings: layout.listings.length, rosters: layout.rosters.size };
}
