import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import { plainCard } from '@/domain/member/card';
import { caseOf, type Report, type ReportedPost } from '@/domain/safety/report';
import type { ReportForm } from '@/domain/safety/schema';
import { readAll } from '../core/firestore';
import type { Caller } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { profiles } from '../members/collections';
import { readMember } from '../members/save';
import { recordHistory } from '../moderation/identityHistory';
import { requireAcquaintance } from './acquaintance';
import { cases, reports } from './collections';
import { holdPhotos, readExchange } from './evidence';
import { partyOf } from './seal';

interface Complaint extends ReportForm {
  targetId: string;
  /** A post that the reporter is known to see. They need not know who wrote it. */
  post?: ReportedPost;
}

async function readAuthor(server: Server, transaction: Transaction, id: string) {
  const member = await readMember(server, id, transaction);
  return { member, party: partyOf(member) ?? refuse('memberUnavailable'), messages: [] };
}

async function readAcquaintance(
  server: Server,
  transaction: Transaction,
  myId: string,
  id: string,
) {
  const { pair, sealedRequest, ...known } = await requireAcquaintance(
    server,
    transaction,
    myId,
    id,
  );
  const messages = await readExchange(server, pair);
  // A deleted account's request is left only in its seal.
  if (messages.length === 0 && sealedRequest) messages.push(sealedRequest.message);
  return { ...known, messages };
}

/** Puts a report, with its evidence, before the committee. */
export async function fileReport(
  server: Server,
  caller: Caller,
  { id, targetId, reason, text, post }: Complaint,
): Promise<void> {
  const [reportRef, caseRef] = [reports(server).doc(id), cases(server).doc(targetId)];
  await server.db.runTransaction(async (transaction) => {
    const [repeated, open, reporter] = await readAll(transaction, [
      reportRef,
      caseRef,
      profiles(server).doc(caller.id),
    ]);
    if (repeated) return repeated.reporterId === caller.id ? undefined : refuse('malformed');
    const { party, member, messages } = await (post
      ? readAuthor(server, transaction, targetId)
      : readAcquaintance(server, transaction, caller.id, targetId));

    const report: Report = {
      id,
      reporterId: caller.id,
      reporterName: reporter?.firstName ?? refuse('signedOut'),
      targetId,
      targetName: party.firstName,
      targetIdentityKey: party.identityKey,
      reason,
      text: text || null,
      evidence: {
        profile: member?.profile ? plainCard(targetId, member.profile, server.now()) : null,
        messages,
        post: post ?? null,
      },
      createdAt: server.now(),
      state: 'open',
      decision: null,
    };
    await holdPhotos(server, transaction, report.evidence);
    transaction.set(reportRef, report);
    transaction.set(
      caseRef,
      open ? { ...open, openReports: open.openReports + 1 } : caseOf(report, 1),
    );
    recordHistory(server, transaction, member?.user ?? party, 'reported');
    bumpRevision(server, transaction, 'reports');
  });
}
