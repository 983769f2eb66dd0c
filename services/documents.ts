import { Refusal, refuse } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import type { ListSource } from './firestore';

const TIME_LIMIT = 15 * SECOND;

/** Firestore is large, and the first screen does without it. */
export const loadFirestore = () => import('./firestore').catch(() => refuse('unreachable'));

export const isDenied = ({ code }: { code?: string }) => code === 'permission-denied';

export const throwAsRefusal = (error: { code?: string }) =>
  refuse(isDenied(error) ? 'forbidden' : 'unreachable');

/** Without a connection the SDK neither answers nor fails. */
export function withinTimeLimit<Value>(waiting: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unreachable')), TIME_LIMIT);
    void waiting.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Reads a query once, from the server. */
export async function readList<Item>(source: ListSource): Promise<Item[]> {
  const firestore = await loadFirestore();
  return (await firestore.readList(source).catch(throwAsRefusal)) as Item[];
}
