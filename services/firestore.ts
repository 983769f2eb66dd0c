import settings from '@settings';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  setLogLevel,
  where,
  type FirestoreError,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { firebaseApp } from './firebase';

export interface ListSource {
  collection: string;
  where?: [
    field: string,
    operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
    value: string | number | boolean | null,
  ][];
  orderBy: [field: string, direction: 'asc' | 'desc'];
  limit: number;
}

/** A document's path, or a query. */
export type Source = string | ListSource;

const db = initializeFirestore(firebaseApp, { ignoreUndefinedProperties: true });
// The SDK logs every lost connection as an error, and the app has its own banner for those.
setLogLevel('silent');

if (settings.emulators) {
  const [host = '', port] = settings.emulators.firestore.split(':');
  connectFirestoreEmulator(db, host, Number(port));
}

const itemsOf = ({ docs }: QuerySnapshot) => docs.map((item) => item.data());

function queryOf(source: ListSource) {
  const filters = (source.where ?? []).map((filter) => where(...filter));
  return query(
    collection(db, source.collection),
    ...filters,
    orderBy(...source.orderBy),
    limit(source.limit),
  );
}

/** Reports only what the server confirms: cut off, the SDK offers its own cache, which starts empty. */
export function listen(
  source: Source,
  onData: (data: unknown) => void,
  onError: (error: FirestoreError) => void,
): () => void {
  const options = { includeMetadataChanges: true };
  const report = ({ fromCache }: SnapshotMetadata, data: unknown) => {
    if (!fromCache) onData(data);
  };
  if (typeof source === 'string') {
    return onSnapshot(
      doc(db, source),
      options,
      (found) => report(found.metadata, found.data() ?? null),
      onError,
    );
  }
  return onSnapshot(
    queryOf(source),
    options,
    (found) => report(found.metadata, itemsOf(found)),
    onError,
  );
}

export async function readList(source: ListSource): Promise<unknown[]> {
  return itemsOf(await getDocsFromServer(queryOf(source)));
}

/** Reconnects without backoff. Both calls are queued together, so that no read runs between them. */
export async function restartNetwork(): Promise<void> {
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}

export function merge(path: string, fields: object): Promise<void> {
  return setDoc(doc(db, path), fields, { merge: true });
}
