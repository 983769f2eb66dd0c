import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { approveChange, isSameChange, refuseChange, reviewedParts } from '@/domain/profile/changes';
import { CHANGE_KINDS, type Change } from '@/domain/profile/profile';
import { NOTE_LIMIT } from '@/domain/review/application';
import { idSchema, paragraphsSchema } from '@/domain/schemas';
import { t } from '@/i18n';
import { operation, type Caller } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { changeMember } from '../members/save';
import { notify } from '../notifications/notify';
import { audit } from '../staff/audit';
import { discardDropped } from './dropped';

/** A decision names the very value that the reviewer saw, so a later edit cannot ride on it. */
const subjectSchema = z.object({
  memberId: idSchema,
  kind: z.enum(CHANGE_KINDS),
  value: z.string().max(200),
});

/** A reason makes it a refusal. */
type Decision = z.output<typeof subjectSchema> & { reason?: string };

async function decide(server: Server, { memberId, reason, ...change }: Decision, caller: Caller) {
  if (memberId === caller.id) refuse('ownCase');
  const verdict = reason ? 'refused' : 'approved';
  const isIn = (changes: Change[] = []) => changes.some((other) => isSameChange(other, change));

  await changeMember(server, memberId, ({ profile: before }, transaction) => {
    if (!before) refuse('memberUnavailable');
    if (!before.pendingSince || !isIn(before.pending)) {
      const isRepeat = isIn(reason ? before.refusals : reviewedParts(before));
      return isRepeat ? {} : refuse('changeGone');
    }

    const profile = reason ? refuseChange(before, change, reason) : approveChange(before, change);
    discardDropped(server, transaction, before, profile);
    bumpRevision(server, transaction, 'profileChanges');
    audit(server, transaction, caller.user, {
      action: `change_${verdict}`,
      targetId: memberId,
      note: [t(`profile.review.kinds.${change.kind}`), reason].filter(Boolean).join(': '),
    });
    // Several approvals in a row make one push.
    if (reason || !profile.pendingSince) {
      notify(server, transaction, {
        toId: memberId,
        kind: 'account',
        title: t(`profile.${verdict}.${change.kind}`),
        body: t(`profile.${verdict}.push`),
        path: '/profile',
      });
    }
    return { profile };
  });
}

export const approve = operation({ access: 'reviewer', input: subjectSchema, run: decide });

export const refuseWithReason = operation({
  access: 'reviewer',
  input: subjectSchema.extend({
    reason: paragraphsSchema({ max: NOTE_LIMIT, tooShort: t('profile.review.reasonRequired') }),
  }),
  run: decide,
});
