import type { Query } from 'firebase-admin/firestore';
import { LONGEST_COUNT } from '@/domain/staff/queues';

/** Counts for the price of one read, however many there are. */
export async function countOf(query: Query<unknown>): Promise<number> {
  const firstThousand = query.limit(LONGEST_COUNT + 1);
  return (await firstThousand.count().get()).data().count;
}
