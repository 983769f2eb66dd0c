import type { Role, User } from '@/domain/member/user';
import { phoneSchema } from '@/domain/signIn/schema';
import { t } from '@/i18n';
import type { Writer } from '../core/firestore';
import { requireValid } from '../core/operation';
import type { Server } from '../core/server';
import { changeMember } from '../members/save';
import { accountFor } from '../signIn/accounts';
import { audit } from './audit';

interface Grant {
  /** Null takes the role away. */
  role: Role | null;
  name?: string;
}

/** Writes an audit entry if `newRole` differs from `user.role`. `actor` is null for the admin script. */
export function auditRoleChange(
  server: Server,
  writer: Writer,
  actor: User | null,
  user: User,
  newRole: Role | null,
): void {
  const changedRole = newRole ?? user.role;
  if (!changedRole || newRole === user.role) return;
  audit(server, writer, actor, {
    action: newRole ? 'role_granted' : 'role_revoked',
    targetId: user.id,
    note: t(`console.roles.${changedRole}`),
  });
}

/** No operation leads here: it needs the project's admin credentials. */
export async function changeRole(server: Server, id: string, { role, name }: Grant): Promise<User> {
  const changed = await changeMember(server, id, ({ user, profile }, transaction) => {
    auditRoleChange(server, transaction, null, user, role);
    const staffName = name || user.staffName || profile?.firstName || null;
    return { user: { ...user, role, staffName } };
  });
  return changed.user;
}

/** The same by phone number, making the account if its owner has never signed in. */
export async function setRole(server: Server, grant: Grant & { phone: string }): Promise<User> {
  const id = await accountFor(server, { phone: requireValid(phoneSchema, grant.phone) });
  return changeRole(server, id, grant);
}
