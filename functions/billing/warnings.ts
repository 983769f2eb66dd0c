import moment from 'moment-timezone';
import type { Entitlement } from '@/domain/billing/entitlement';
import { warningFor, warningTime } from '@/domain/billing/warning';
import type { Member } from '@/domain/member/listing';
import { forEachIn, type Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { entitlements } from '../members/collections';
import { readMember, saveMember } from '../members/save';
import { notify } from '../notifications/notify';

export function warn(server: Server, writer: Writer, member: Member): void {
  const { id: toId, timeZone, status } = member.user;
  // A removed member cannot use a plan, so they get no payment or expiry warning.
  if (status !== 'accepted') return;
  const warning = warningFor(member, server.now(), (time) =>
    moment.tz(time, timeZone).format('LL'),
  );
  if (!warning) return;
  notify(server, writer, { ...warning, toId, kind: 'account', path: '/settings/subscription' });
}

/** Sets `warnAt`, unless the member has already been told of this same end. */
export function withWarningDue(before: Entitlement | null, after: Entitlement): Entitlement {
  const time = warningTime(after);
  const warnAt = time === warningTime(before) ? before?.warnAt : time;
  return warnAt ? { ...after, warnAt } : after;
}

function warnOfEnd(server: Server, userId: string) {
  return server.db.runTransaction(async (transaction) => {
    const member = await readMember(server, userId, transaction);
    if (!member?.entitlement) return;
    const { warnAt = Infinity, ...entitlement } = member.entitlement;
    if (warnAt > server.now()) return;
    warn(
      server,
      transaction,
      await saveMember(server, transaction, member, { ...member, entitlement }),
    );
  });
}

export async function warnOfEndingPlans(server: Server): Promise<void> {
  const due = entitlements(server).where('warnAt', '<=', server.now()).orderBy('warnAt');
  await forEachIn(due, ({ userId }) => warnOfEnd(server, userId));
}
