import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { newUser, type User } from '@/domain/member/user';
import type { HistoryEvent } from '@/domain/review/application';
import { collection, readAll, type Writer } from '../core/firestore';
import { keyedHash, type Server } from '../core/server';
import { users } from '../members/collections';

/** `identities/{keyed hash of a phone number or Apple id}` */
interface Identity {
  /** Null once the account is deleted and only the history is kept. */
  userId: string | null;
  history: HistoryEvent[];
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

export function recordHistory(
  server: Server,
  writer: Writer,
  user: Pick<User, 'identityKey'>,
  event: HistoryEvent['event'],
): void {
  const history = FieldValue.arrayUnion({ event, at: server.now() });
  writer.set(identities(server).doc(user.identityKey), { history }, { merge: true });
}
