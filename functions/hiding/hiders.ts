import { FieldValue } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/member/listing';
import { collection, readAll, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

/**
 * `hiders/{start of a number's key}`: the listings' hidden numbers turned around, with an entry
 * `{key}_{memberId}` for each. An entry goes when its listing does.
 */
interface Hiders {
  entries?: Record<string, true>;
}

export const hiders = collection<Hiders>('hiders');

// Many numbers share a document, so that an emptied one says nothing of any of them.
const bucketOf = (key: string) => key.slice(0, 4);

const entriesOf = (listing: Listing | null) =>
  listing?.hiddenNumbers.map((key) => `${key}_${listing.id}`) ?? [];

/** Never looks for a number's owner, so it does the same work whether or not there is one. */
export function indexHiders(
  server: Server,
  writer: Writer,
  before: Listing | null,
  after: Listing | null,
): void {
  const [held, wanted] = [new Set(entriesOf(before)), new Set(entriesOf(after))];
  for (const entry of [...held, ...wanted]) {
    if (held.has(entry) === wanted.has(entry)) continue;
    const entries = { [entry]: wanted.has(entry) || FieldValue.delete() } as const;
    writer.set(hiders(server).doc(bucketOf(entry)), { entries }, { merge: true });
  }
}

export function layOutHiders(listings: Listing[]): Map<string, Hiders> {
  const buckets = new Map<string, Hiders>();
  for (const entry of listings.flatMap(entriesOf)) {
    const id = bucketOf(entry);
    buckets.set(id, { entries: { ...buckets.get(id)?.entries, [entry]: true } });
  }
  return buckets;
}

/** Every member who hides from this number, in one read. */
export async function readHiderIds(server: Server, key: string): Promise<string[]> {
  const [bucket] = await readAll(server.db, [hiders(server).doc(bucketOf(key))]);
  return Object.keys(bucket?.entries ?? {})
    .filter((entry) => entry.startsWith(key))
    .map((entry) => entry.slice(key.length + 1));
}
