import { FieldPath, type CollectionReference, type Query } from 'firebase-admin/firestore';
import type { ExportRecord } from '@/domain/account/export';
import type { Cursor, Page } from '@/domain/paging';
import { readAll } from './firestore';
import type { Server } from './server';

export const EXPORT_PAGE = 500;

export type Exporter = (
  server: Server,
  userId: string,
  after: Cursor | null,
) => Promise<Page<ExportRecord>>;

/** What one feature holds of a person. */
export interface PersonalData {
  /** By the name of the file that each fills. Never another member's id or words. */
  exports?: Record<string, Exporter>;
  /**
   * For a deleted account, and for a closed profile whose time is up. By then its chats are sealed.
   * It runs beside the other features', and may be cut off and run again.
   */
  erase?(server: Server, userId: string): Promise<unknown>;
}

type Collection<Data> = (server: Server) => CollectionReference<Data>;

/** In the order of the documents' ids, which needs no index of its own. */
export async function readExportPage<Data>(
  query: Query<Data>,
  after: Cursor | null,
): Promise<Page<Data>> {
  const ordered = query.orderBy(FieldPath.documentId()).limit(EXPORT_PAGE);
  const { docs } = await (after ? ordered.startAfter(after[1]) : ordered).get();
  const last = docs[EXPORT_PAGE - 1];
  return { items: docs.map((item) => item.data()), next: last ? [0, last.id] : null };
}

/** Exports the document that has the person's id. */
export function ownDocument<Data extends object>(
  collection: Collection<Data>,
  shown: (data: Data) => ExportRecord = (data) => data,
): Exporter {
  return async (server, userId) => {
    const [data] = await readAll(server.db, [collection(server).doc(userId)]);
    return { items: data ? [shown(data as Data)] : [], next: null };
  };
}

/** Exports the documents whose `owner` field holds the person's id. */
export function ownRecords<Data>(
  collection: Collection<Data>,
  owner: keyof Data & string,
  shown: (data: Data) => ExportRecord,
): Exporter {
  return async (server, userId, after) => {
    const page = await readExportPage(collection(server).where(owner, '==', userId), after);
    return { ...page, items: page.items.map(shown) };
  };
}
