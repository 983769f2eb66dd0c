import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import { removableIn, reportDecisionSchema, type ReportDecision } from '@/domain/reports/decision';
import { caseOf, type Report } from '@/domain/safety/report';
import { readAll } from '../core/firestore';
import { operation, type Caller } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { takeDownPost } from '../lounge/takeDown';
import { readMember } from '../members/save';
import { partWaysNow } from '../pairs/partWays';
import { cases, reports } from '../safety/collections';
import { carryOut } from './outcomes';
import { openReportsOf } from './queue';
import { tellMember } from './tell';

/** The reports that a decision names, or null if that very decision has closed them already. */
async function readNamed(
  server: Server,
  reader: Transaction | Server['db'],
  { id, memberId, reportIds }: ReportDecision,
  staffId: string,
): Promise<[Report, ...Report[]] | null> {
  if (memberId === staffId) refuse('ownCase');
  const found = await readAll(
    reader,
    reportIds.map((reportId) => reports(server).doc(reportId)),
  );
  if (found.every((report) => report?.decision?.id === id)) return null;
  const [first, ...others] = found.map((report) => {
    if (report?.targetId !== memberId || report.state !== 'open') refuse('reportHandled');
    return report.reporterId === staffId ? refuse('ownReport') : report;
  });
  return first ? [first, ...others] : null;
}

async function close(
  server: Server,
  transaction: Transaction,
  decision: ReportDecision,
  caller: Caller,
) {
  const { id, memberId, reportIds, outcome } = decision;
  const caseRef = cases(server).doc(memberId);
  const [named, [row], member, oldest] = await Promise.all([
    readNamed(server, transaction, decision, caller.id),
    readAll(transaction, [caseRef]),
    readMember(server, memberId, transaction),
    transaction.get(openReportsOf(server, memberId).limit(reportIds.length + 1)),
  ]);
  if (!named || !row) return;

  await carryOut(server, transaction, decision, { staff: caller.user, member, reports: named });
  for (const report of named) {
    transaction.update(reports(server).doc(report.id), {
      state: outcome === 'dismiss' ? 'dismissed' : 'actioned',
      decision: { id, outcome, at: server.now() },
    });
    tellMember.enqueue(server, transaction, {
      userId: report.reporterId,
      notice: { id: report.id, kind: 'reportHandled', note: null },
    });
  }
  const next = oldest.docs.find((report) => !reportIds.includes(report.id));
  if (next) transaction.set(caseRef, caseOf(next.data(), row.openReports - named.length));
  else transaction.delete(caseRef);
  bumpRevision(server, transaction, 'reports');
}

export const decide = operation({
  access: 'moderator',
  input: reportDecisionSchema,
  turn: ({ memberId }) => `cases/${memberId}`,
  async run(server, decision, caller) {
    if (decision.outcome === 'takeDown') {
      // Each post has a transaction of its own. They go first, so that a failure leaves the case open.
      const { posts } = removableIn(
        (await readNamed(server, server.db, decision, caller.id)) ?? [],
      );
      for (const { id: postId } of posts.filter(({ id }) => decision.takeDown.includes(id))) {
        await takeDownPost(server, caller.user, { postId, note: decision.note });
      }
    }
    await server.db.runTransaction((transaction) => close(server, transaction, decision, caller));
    if (decision.outcome === 'remove') await partWaysNow(server, decision.memberId);
  },
});
