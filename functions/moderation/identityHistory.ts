import { FieldValue } from 'firebase-admin/firestore';
import type { User } from '@/domain/member/user';
import type { IdentityEvent } from '@/domain/moderation/history';
import { applications } from '../application/collections';
import { readAll, type Writer } from '../core/firestore';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { users } from '../members/collections';
import { identities } from '../signIn/accounts';

/** Refreshes the copy of `history` in the identity's pending application, if it has one. */
export const syncApplicationHistory = defineJob<{ identityKey: string }>({
  kind: 'syncApplicationHistory',
  run: (server, { identityKey }) =>
    server.db.runTransaction(async (transaction) => {
      const [identity] = await readAll(transaction, [identities(server).doc(identityKey)]);
      if (!identity?.userId) return;
      const [user] = await readAll(transaction, [users(server).doc(identity.userId)]);
      if (user?.status !== 'waitlisted' || !user.applicationId) return;
      const { history } = identity;
      transaction.update(applications(server).doc(user.applicationId), { history });
      bumpRevision(server, transaction, 'applications');
    }),
});

/** `deletedAt` is undefined for a purged account, which has no user document. */
type Account = Pick<User, 'identityKey'> & Partial<Pick<User, 'deletedAt'>>;

/** Appends `event` to the history of the account's phone number or Apple id. */
export function recordHistory(
  server: Server,
  writer: Writer,
  { identityKey, deletedAt }: Account,
  event: IdentityEvent['event'],
): void {
  const entry: IdentityEvent = { event, at: server.now() };
  if (deletedAt !== null) {
    entry.afterDeletion = true;
    syncApplicationHistory.enqueue(server, writer, { identityKey });
  }
  const history = FieldValue.arrayUnion(entry);
  writer.set(identities(server).doc(identityKey), { history }, { merge: true });
}
