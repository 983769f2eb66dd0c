import { isDeepStrictEqual } from 'node:util';
import DataLoader from 'dataloader';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  PartialWithFieldValue,
  Query,
  QueryDocumentSnapshot,
  SetOptions,
  Transaction,
  WithFieldValue,
} from 'firebase-admin/firestore';
import { chunks } from '@/domain/lists';
import { finishAll } from './faults';
import type { Server } from './server';

/** A transaction or a batch. */
export interface Writer {
  set<Data>(ref: DocumentReference<Data>, data: WithFieldValue<Data>): unknown;
  set<Data>(
    ref: DocumentReference<Data>,
    data: PartialWithFieldValue<Data>,
    options: SetOptions,
  ): unknown;
  delete(ref: DocumentReference<unknown>): unknown;
}

/** Declares what a collection holds: `const users = collection<User>('users')`, then `users(server)`. */
export function collection<Data>(path: string) {
  return ({ db }: Pick<Server, 'db'>) => db.collection(path) as CollectionReference<Data>;
}

type DataOf<Refs> = {
  -readonly [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

const loaders = new WeakMap<Transaction, DataLoader<DocumentReference, DocumentSnapshot>>();

/**
 * A transaction holds every read back until its first is answered, so those asked for together are
 * sent as one. Nothing is cached, since a retry reuses the object.
 */
function readWithin(transaction: Transaction, refs: readonly DocumentReference[]) {
  const loader =
    loaders.get(transaction) ??
    new DataLoader((wanted) => transaction.getAll(...wanted), {
      cache: false,
      // Any later, and a read could follow the rollback and leave its locks behind.
      batchScheduleFn: (send) => queueMicrotask(send),
    });
  loaders.set(transaction, loader);
  return Promise.all(refs.map((ref) => loader.load(ref)));
}

/** Reads documents of any collections in one round trip. A missing one is undefined. */
export async function readAll<const Refs extends readonly DocumentReference<unknown>[]>(
  reader: Transaction | Server['db'],
  refs: Refs,
): Promise<DataOf<Refs>> {
  if (refs.length === 0) return [] as DataOf<Refs>;
  const all = refs as readonly DocumentReference[];
  const snapshots = await ('batch' in reader ? reader.getAll(...all) : readWithin(reader, all));
  return snapshots.map((snapshot) => snapshot.data()) as DataOf<Refs>;
}

/** `readAll`, for ids in one collection. */
export function readEach<Data>(
  from: CollectionReference<Data>,
  ids: string[],
  transaction?: Transaction,
): Promise<(Data | undefined)[]> {
  const refs = ids.map((id) => from.doc(id));
  return readAll(transaction ?? from.firestore, refs);
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Writes a document only if it differs from what is stored. Null deletes it. */
export function writeChange<Data extends object>(
  writer: Writer,
  ref: DocumentReference<Data>,
  stored: Data | null,
  data: Data | null,
): void {
  if (isDeepStrictEqual(stored, data)) return;
  if (data) writer.set(ref, data);
  else writer.delete(ref);
}

const WALKED_AT_ONCE = 200;

/** Walks a query of any size, a page at a time. */
export async function* pagesOf<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let next: Query<Data> | null = query;
  while (next) {
    const docs: QueryDocumentSnapshot<Data>[] = (await next.limit(WALKED_AT_ONCE).get()).docs;
    if (docs.length > 0) yield docs;
    next = docs.length === WALKED_AT_ONCE ? query.startAfter(docs.at(-1)) : null;
  }
}

/** One document's failure holds back none of the others. The first failure is thrown at the end. */
export async function forEachIn<Data>(
  query: Query<Data>,
  work: (data: Data, ref: DocumentReference<Data>) => Promise<unknown>,
  { atOnce = 10 } = {},
): Promise<void> {
  const failures: unknown[] = [];
  for await (const page of pagesOf(query)) {
    for (const some of chunks(page, atOnce)) {
      await finishAll(some.map((found) => work(found.data(), found.ref))).catch((error) =>
        failures.push(error),
      );
    }
  }
  if (failures.length > 0) throw failures[0];
}

export async function deleteAll<Data>(query: Query<Data>): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
