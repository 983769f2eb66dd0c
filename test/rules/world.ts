import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

setLogLevel('silent');

/** A database under the real rules, with people made through the server. */
export async function createWorld() {
  const server = createTestServer();
  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const clientOf = (person, claims = {}) =>
    (person
      ? environment.authenticatedContext(person.id, claims)
      : environment.unauthenticatedContext()
    ).firestore();
  return { server, clientOf, cleanup: () => environment.cleanup(), ...peopleOn(server) };
}

export const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Every top-level collection that the server declares, so that a new one is covered by itself. */
export function serverCollections() {
  const source = readdirSync('functions', { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(join('functions', file), 'utf8'))
    .join('\n');
  return [...source.matchAll(/\bcollection<[^(]+>\(\s*'(\w+)'/g)].map(([, name]) => name);
}
