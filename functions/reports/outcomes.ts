import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import { listingOf, type Member } from '@/domain/member/listing';
import type { User } from '@/domain/member/user';
import { removableIn, type ReportDecision } from '@/domain/reports/decision';
import type { Report } from '@/domain/safety/report';
import type { AuditAction } from '@/domain/staff/audit';
import type { Server } from '../core/server';
import { saveMember } from '../members/save';
import { recordHistory } from '../moderation/identityHistory';
import { removeMember } from '../moderation/remove';
import { audit } from '../staff/audit';
import { takeDownPhotos } from './takeDownPhotos';
import { tellMember } from './tell';

interface Hearing {
  staff: User;
  member: Member | null;
  reports: [Report, ...Report[]];
}

/** Does to the reported member what was decided. It may read, so it comes before the other writes. */
export async function carryOut(
  server: Server,
  transaction: Transaction,
  { id, memberId, outcome, note, takeDown }: ReportDecision,
  { staff, member, reports }: Hearing,
): Promise<void> {
  const log = (action: AuditAction) =>
    audit(server, transaction, staff, { action, targetId: memberId, note: note || null });
  const tell = (kind: 'warn' | 'takeDownPhoto') =>
    tellMember.enqueue(server, transaction, { userId: memberId, notice: { id, kind, note } });
  const isMember = Boolean(member && listingOf(member));

  switch (outcome) {
    case 'dismiss':
      return log('report_dismissed');
    case 'warn':
      tell('warn');
      return log('member_warned');
    case 'takeDown': {
      const keys = removableIn(reports).photoKeys.filter((key) => takeDown.includes(key));
      if (keys.length === 0) return log('report_upheld');
      await takeDownPhotos(server, transaction, reports, keys);
      if (isMember && member?.profile) {
        const photoKeys = member.profile.photoKeys.filter((key) => !keys.includes(key));
        if (photoKeys.length === 0) refuse('lastPhoto');
        await saveMember(server, transaction, member, {
          ...member,
          profile: { ...member.profile, photoKeys },
        });
      }
      tell('takeDownPhoto');
      return log('photo_taken_down');
    }
    case 'remove':
      if (isMember) return removeMember(server, transaction, staff, member, note);
      // Deleting the account first must not clear the record that a new application would meet.
      if (member?.user.status !== 'removed') {
        recordHistory(
          server,
          transaction,
          { identityKey: reports[0].targetIdentityKey },
          'removed',
        );
      }
      return log('report_upheld');
  }
}
