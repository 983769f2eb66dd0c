import { FieldValue } from 'firebase-admin/firestore';
import { HOUR } from '@/domain/time';
import { collection } from './firestore';
import type { Server } from './server';

/** `rates/{uid}`: one person's calls in the current hour, by operation. */
interface Rates {
  hour: number;
  calls: Record<string, number>;
}

export const rates = collection<Rates>('rates');

const currentHour = (server: Server) => Math.floor(server.now() / HOUR);

export function callsThisHour(server: Server, stored: Rates | undefined, name: string): number {
  return stored?.hour === currentHour(server) ? (stored.calls[name] ?? 0) : 0;
}

/** Counted outside any transaction: a limit far above real use need not be exact, and must not contend. */
export async function countCall(
  server: Server,
  userId: string,
  stored: Rates | undefined,
  name: string,
): Promise<void> {
  const hour = currentHour(server);
  const calls = { [name]: FieldValue.increment(1) };
  await rates(server)
    .doc(userId)
    .set({ hour, calls }, { merge: stored?.hour === hour });
}
