import type { Role } from '@/domain/member/user';
import { phoneSchema } from '@/domain/signIn/schema';
import { requireValid } from '../core/operation';
import type { Server } from '../core/server';
import { changeMember } from '../members/save';
import { accountFor } from '../signIn/accounts';
import { audit } from './audit';

/**
 * Gives a role, or takes it with null, and returns the account's id. No operation leads here: it
 * needs the project's admin credentials. Staff need not have applied, or even signed in.
 */
export async function setRole(
  server: Server,
  grant: { phone: string; role: Role | null; name?: string },
): Promise<string> {
  const { role, name } = grant;
  const id = await accountFor(server, { phone: requireValid(phoneSchema, grant.phone) });
  await changeMember(server, id, ({ user }, transaction) => {
    audit(server, transaction, null, {
      action: role ? 'role_granted' : 'role_revoked',
      targetId: id,
      note: role ?? user.role,
    });
    return { user: { ...user, role, staffName: name ?? user.staffName } };
  });
  return id;
}
