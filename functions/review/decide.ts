import { refuse } from '@/domain/errors';
import { moveStatus } from '@/domain/member/status';
import { decisionSchema } from '@/domain/review/schema';
import { t } from '@/i18n';
import { applications } from '../application/collections';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import { readMember, saveMember } from '../members/save';
import { recordHistory } from '../moderation/identityHistory';
import { notify } from '../notifications/notify';
import { audit } from '../staff/audit';
import { tally } from './totals';

export const decide = operation({
  access: 'reviewer',
  input: decisionSchema,
  async run(server, { applicationId, version, decision, ...input }, caller) {
    const note = input.note || null;
    const ref = applications(server).doc(applicationId);
    await server.db.runTransaction(async (transaction) => {
      const [application] = await readAll(transaction, [ref]);
      if (!application) refuse('applicationGone');
      if (application.userId === caller.id) refuse('ownCase');
      const isRepeat = application.reviewerId === caller.id && application.decision === decision;
      if (isRepeat) return;
      if (application.decision !== 'pending') refuse('alreadyDecided');
      if (application.version !== version) refuse('applicationChanged');
      const member = await readMember(server, application.userId, transaction);
      if (!member || member.user.deletedAt !== null) refuse('applicationGone');

      const now = server.now();
      const user = moveStatus(member.user, decision, now, note);
      await saveMember(server, transaction, member, { ...member, user });
      transaction.set(ref, {
        ...application,
        decision,
        note,
        reviewerId: caller.id,
        decidedAt: now,
      });
      if (decision === 'rejected') recordHistory(server, transaction, user, 'rejected');
      audit(server, transaction, caller.user, {
        action: `application_${decision}`,
        targetId: user.id,
        note,
      });
      tally(server, transaction, { [decision]: 1, waited: now - application.submittedAt });
      bumpRevision(server, transaction, 'applications');
      notify(server, transaction, {
        toId: user.id,
        kind: 'application',
        title: t(`review.push.${decision}.title`),
        body: t(`review.push.${decision}.body`),
        path: '/',
      });
    });
  },
});
