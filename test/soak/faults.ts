import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { v1 } from 'firebase-admin/firestore';
import { isRefusal, Refusal } from '@/domain/errors';
import { route } from '@/functions/router';

class CutOff extends Error {}

const fuses = new AsyncLocalStorage<{ moments: number }>();

// A process can die just before a write or just after it. Any other moment is the same as one of those.
const client = v1.FirestoreClient.prototype;
const { commit } = client;
client.commit = async function (...args) {
  const fuse = fuses.getStore();
  const burn = () => {
    if (fuse && fuse.moments-- <= 0) throw new CutOff();
  };
  burn();
  const result = await commit.apply(this, args);
  burn();
  return result;
};

/** Runs `work` in a process that dies at one of its first writes. */
export const cutOff = (random, work) =>
  fuses.run({ moments: random.below(4) }, work).catch((error) => {
    if (!(error instanceof CutOff)) throw error;
  });

/**
 * When a transaction's first read times out, the emulator keeps the locks that it took, and nobody
 * has the id to roll it back. Each transaction here starts with a read that cannot time out.
 */
export function withoutLeakedLocks(server) {
  const { db } = server;
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (work) =>
    runTransaction((transaction) =>
      transaction.get(db.doc(`soak/${randomUUID()}`)).then(() => work(transaction)),
    );
  return server;
}

const FAULTS = ['dropped', 'reply lost', 'repeated', 'delayed', 'cut off'];
const FAULT_RATE = 0.3;
const MOST_TRIES = 30;

/** A bad network between the apps and the server's instances. */
export function createNetwork(instances, clock) {
  const counts = Object.fromEntries(['calls', ...FAULTS].map((name) => [name, 0]));
  const strays = [];
  const crashes = [];

  /** Sends until an answer comes, as the app does. A refusal is `unsure` if another try may have worked. */
  async function send(random, userId, name, input) {
    const answer = (server) => {
      clock.now += 1;
      return route(server, userId, name, input).then(
        (reply) => ({ state: 'done', reply }),
        (error) => {
          if (error instanceof CutOff) throw error;
          if (!(error instanceof Refusal)) crashes.push(`${name}: ${error.stack}`);
          return isRefusal(error, 'busy') ? null : { state: 'refused' };
        },
      );
    };

    let unheard = false;
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const server = random.pick(instances);
      const fault = random.next() < FAULT_RATE ? random.pick(FAULTS) : null;
      counts.calls += 1;
      if (fault) counts[fault] += 1;
      unheard ||= ['reply lost', 'repeated', 'cut off'].includes(fault);

      if (fault === 'delayed') await wait(random.below(300));
      if (fault === 'repeated') strays.push(wait(random.below(2) * 400).then(() => answer(server)));
      if (fault === 'reply lost') await answer(server);
      if (fault === 'cut off') await cutOff(random, () => answer(server));
      if (['dropped', 'reply lost', 'cut off'].includes(fault)) continue;

      const outcome = await answer(random.pick(instances));
      if (outcome) return outcome.state === 'refused' && unheard ? { state: 'unsure' } : outcome;
    }
    throw new Error(`${name} got no answer in ${MOST_TRIES} tries.`);
  }

  return { send, counts, crashes, drain: () => Promise.all(strays) };
}
