import type { Server } from './server';

const queues = new WeakMap<Server['db'], Map<string, Promise<unknown>>>();

/**
 * Runs this instance's work on one key in order. Transactions keep the data right across
 * instances; this spares a burst on one document from fighting over its lock.
 */
export async function inTurn<Result>(
  server: Server,
  key: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const waiting = queues.get(server.db) ?? new Map<string, Promise<unknown>>();
  queues.set(server.db, waiting);
  const turn = (waiting.get(key) ?? Promise.resolve()).then(work, work);
  waiting.set(key, turn);
  try {
    return await turn;
  } finally {
    if (waiting.get(key) === turn) waiting.delete(key);
  }
}
