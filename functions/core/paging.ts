import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { Cursor, Page } from '@/domain/paging';

/** The `after` field of a paged operation's input. */
export const cursorSchema = z
  .tuple([z.number(), z.string().regex(/^[a-z\d][\w-]{0,199}$/i)])
  .nullish();

interface Paging<Data> {
  by: keyof Data & string;
  direction: OrderByDirection;
  after: Cursor | null | undefined;
  size?: number;
}

export async function readPage<Data>(
  query: Query<Data>,
  { by, direction, after, size = 20 }: Paging<Data>,
): Promise<Page<Data>> {
  const ordered = query.orderBy(by, direction).orderBy(FieldPath.documentId(), direction);
  const { docs } = await (after ? ordered.startAfter(...after) : ordered).limit(size).get();
  const last = docs[size - 1];
  return { items: docs.map((item) => item.data()), next: last ? [last.get(by), last.id] : null };
}
