import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { PushEvent } from '@/domain/push';
import type { Providers, Server } from '@/functions/core/server';

/** Noon in Atlanta, on a Wednesday. */
export const NOON = Date.parse('2027-03-03T17:00:00Z');

/** The server, in this process, on an empty database of its own and with a clock that tests move. */
export function createTestServer(providers: Partial<Providers> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = { now: NOON };
  const texts: { phone: string; text: string }[] = [];
  const pushes: (PushEvent & { token: string })[] = [];
  const files = new Set<string>();

  const server: Server = {
    db: getFirestore(app),
    auth: getAuth(app),
    secret: randomUUID(),
    bundleId: 'com.example.akoma',
    now: () => clock.now,
    providers: {
      sms: { send: async (phone, text) => void texts.push({ phone, text }) },
      push: {
        async send(token, event) {
          pushes.push({ token, ...event });
          return 'sent';
        },
      },
      media: {
        // Every upload counts as finished; a test of one that is not deletes its key from `files`.
        async signUpload(key) {
          files.add(key);
          return { url: `memory:${key}`, headers: {} };
        },
        signView: async (key, expiresAt) => `memory:${key}?until=${expiresAt}`,
        exists: async (key) => files.has(key),
        remove: async (key) => void files.delete(key),
      },
      ...providers,
    },
  };
  return { ...server, projectId, clock, texts, pushes, files };
}

/** A second instance of the same server, which shares its database but not its memory. */
export function anotherInstance(server: ReturnType<typeof createTestServer>) {
  return {
    ...server,
    db: getFirestore(initializeApp({ projectId: server.projectId }, randomUUID())),
  };
}

/** Every document in the database, by path. */
export async function dumpDatabase({ db }: Pick<Server, 'db'>) {
  const roots = await db.listCollections();
  const queries = [...roots, db.collectionGroup('messages'), db.collectionGroup('typing')];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()])),
  );
}
