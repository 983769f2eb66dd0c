import { FieldValue } from 'firebase-admin/firestore';
import { utcDate } from '@/domain/profile/age';
import type { Totals } from '@/domain/review/totals';
import { collection, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

export const reviewTotals = collection<Partial<Totals>>('reviewTotals');

/** Adds to today's totals as things happen, so that the overview never has to count. */
export function tally(server: Server, writer: Writer, amounts: Partial<Totals>): void {
  const increments = Object.fromEntries(
    Object.entries(amounts).map(([name, amount]) => [name, FieldValue.increment(amount)]),
  );
  writer.set(reviewTotals(server).doc(utcDate(server.now())), increments, { merge: true });
}
