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

// A higher limit is counted in batches, which spares most swipes and messages a write.
const MOST_WRITES_AN_HOUR = 200;

let unwritten = { hour: 0, calls: new Map<string, number>() };

const currentHour = (server: Server) => Math.floor(server.now() / HOUR);

export function callsThisHour(server: Server, stored: Rates | undefined, name: string): number {
  return stored?.hour === currentHour(server) ? (stored.calls[name] ?? 0) : 0;
}

/** Counted outside any transaction: a limit far above real use need not be exact, and must not contend. */
export async function countCall(
  server: Server,
  userId: string,
  stored: Rates | undefined,
  { name, hourlyLimit }: { name: string; hourlyLimit: number },
): Promise<void> {
  const [hour, key] = [currentHour(server), `${userId} ${name}`];
  if (unwritten.hour !== hour) unwritten = { hour, calls: new Map() };
  const count = (unwritten.calls.get(key) ?? 0) + 1;
  unwritten.calls.set(key, count);
  if (count < hourlyLimit / MOST_WRITES_AN_HOUR) return;

  unwritten.calls.delete(key);
  const calls = { [name]: FieldValue.increment(count) };
  await rates(server)
    .doc(userId)
    .set({ hour, calls }, { merge: stored?.hour === hour });
}
