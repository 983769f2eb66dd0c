import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import type { Member } from '@/domain/member/listing';
import { moveStatus } from '@/domain/member/status';
import type { User } from '@/domain/member/user';
import { removalSchema } from '@/domain/moderation/schema';
import { t } from '@/i18n';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { withdrawFromLounge } from '../lounge/withdraw';
import { readMember, saveMember } from '../members/save';
import { notify } from '../notifications/notify';
import { partWays, partWaysNow } from '../pairs/partWays';
import { audit } from '../staff/audit';
import { auditRoleChange } from '../staff/roles';
import { recordHistory } from './identityHistory';

/** Ends a membership. It reads nothing through the transaction, so it may follow other writes. */
export async function removeMember(
  server: Server,
  transaction: Transaction,
  staff: User,
  member: Member | null,
  note: string,
): Promise<void> {
  if (!member || member.user.deletedAt !== null) refuse('memberUnavailable');
  if (member.user.id === staff.id) refuse('ownCase');
  if (member.user.status === 'removed') return;
  // Removal revokes `role`, which a moderator must not be able to do.
  if (member.user.role && staff.role !== 'reviewer') refuse('forbidden');

  const user = { ...moveStatus(member.user, 'removed', server.now(), note), role: null };
  await saveMember(server, transaction, member, { ...member, user });
  recordHistory(server, transaction, user, 'removed');
  auditRoleChange(server, transaction, staff, member.user, null);
  audit(server, transaction, staff, { action: 'member_removed', targetId: user.id, note });
  partWays.enqueue(server, transaction, { userId: user.id });
  withdrawFromLounge.enqueue(server, transaction, { userId: user.id });
  notify(server, transaction, {
    toId: user.id,
    kind: 'account',
    title: t('moderation.remove.push.title'),
    body: t('moderation.remove.push.body'),
    path: '/',
  });
}

export const remove = operation({
  access: 'moderator',
  input: removalSchema,
  async run(server, { userId, note }, caller) {
    await server.db.runTransaction(async (transaction) => {
      const member = await readMember(server, userId, transaction);
      await removeMember(server, transaction, caller.user, member, note);
    });
    await partWaysNow(server, userId);
  },
});
