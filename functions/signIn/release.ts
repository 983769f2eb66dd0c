import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '@/domain/member/user';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { identities } from './accounts';
import { revokeRefreshToken } from './appleApi';

/** A job of its own, so that a purge never waits for Apple. It gives up after about ten days. */
export const revokeAtApple = defineJob<{ clientId: string; token: string }>({
  kind: 'revokeAtApple',
  maxAttempts: 1000,
  run: (server, { clientId, token }) => revokeRefreshToken(server, clientId, token),
});

/**
 * Frees a phone number or Apple id for a new account, and keeps its hash only if it has a history.
 * It reads, so it comes before the transaction's writes.
 */
export async function releaseIdentity(server: Server, transaction: Transaction, user: User) {
  const ref = identities(server).doc(user.identityKey);
  const [{ history = [], appleTokens = {} } = {}] = await readAll(transaction, [ref]);
  for (const [clientId, token] of Object.entries(appleTokens)) {
    revokeAtApple.enqueue(server, transaction, { clientId, token });
  }
  if (history.length === 0) transaction.delete(ref);
  else transaction.set(ref, { userId: null, history });
}

export async function revokeSignIn(server: Server, userId: string): Promise<void> {
  await server.auth.deleteUser(userId).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
  });
}
