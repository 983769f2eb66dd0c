import type { AuditAction, AuditEntry } from '@/domain/staff/audit';
import type { User } from '@/domain/member/user';
import { collection, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

export const auditLog = collection<AuditEntry>('auditLog');

/** Logs a staff action with the change itself. The actor is null for a command run by an admin. */
export function audit(
  server: Server,
  writer: Writer,
  actor: Pick<User, 'id' | 'staffName'> | null,
  {
    action,
    targetId,
    note = null,
  }: { action: AuditAction; targetId: string | null; note?: string | null },
): void {
  const ref = auditLog(server).doc();
  const by = { actorId: actor?.id ?? null, actorName: actor?.staffName ?? null };
  writer.set(ref, { id: ref.id, at: server.now(), ...by, action, targetId, note });
}
