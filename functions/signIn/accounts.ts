import { randomUUID } from 'node:crypto';
import { newUser } from '@/domain/member/user';
import type { IdentityEvent } from '@/domain/moderation/history';
import { collection, readAll } from '../core/firestore';
import { keyedHash, type Server } from '../core/server';
import { users } from '../members/collections';

/** `identities/{keyed hash of a phone number or Apple id}` */
interface Identity {
  /** Null once the account is deleted and only the history is kept. */
  userId: string | null;
  history: IdentityEvent[];
  /** Refresh tokens by client id, kept because Apple requires them to be revoked on deletion. */
  appleTokens?: Record<string, string>;
}

export const identities = collection<Identity>('identities');

export const phoneKey = (server: Server, phone: string) => keyedHash(server, 'phone', phone);

type Credential = { phone: string } | { appleId: string; appleTokens: Record<string, string> };

/** The id of the account that a proven credential belongs to, which is made on first use. */
export function accountFor(server: Server, credential: Credential): Promise<string> {
  const byPhone = 'phone' in credential;
  const identityKey = byPhone
    ? phoneKey(server, credential.phone)
    : keyedHash(server, 'apple', credential.appleId);
  const ref = identities(server).doc(identityKey);
  return server.db.runTransaction(async (transaction) => {
    const [identity] = await readAll(transaction, [ref]);
    const id = identity?.userId ?? randomUUID();
    if (!identity?.userId) {
      const phone = byPhone ? credential.phone : null;
      transaction.create(users(server).doc(id), newUser({ id, phone, identityKey }, server.now()));
    }
    const apple = !byPhone && {
      appleTokens: { ...identity?.appleTokens, ...credential.appleTokens },
    };
    transaction.set(ref, { userId: id, history: identity?.history ?? [], ...apple });
    return id;
  });
}
