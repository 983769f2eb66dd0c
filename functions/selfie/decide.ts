import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { PROFILE_LIMITS } from '@/domain/profile/profile';
import { NOTE_LIMIT } from '@/domain/review/application';
import { idSchema, paragraphsSchema } from '@/domain/schemas';
import { selfieStage, waitingSelfie } from '@/domain/selfie/check';
import { t } from '@/i18n';
import { operation, type Caller } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { changeMember } from '../members/save';
import { notify } from '../notifications/notify';
import { audit } from '../staff/audit';

const subjectSchema = z.object({ userId: idSchema, key: idSchema });

/** An approval names the photos that the reviewer saw. A reason makes it a refusal. */
type Decision = z.output<typeof subjectSchema> & { photoKeys?: string[]; reason?: string };

async function decide(server: Server, decision: Decision, caller: Caller) {
  const { userId, key, photoKeys = [], reason = null } = decision;
  if (userId === caller.id) refuse('ownCase');
  const verdict = reason ? 'refused' : 'verified';

  await changeMember(server, userId, ({ user, profile }, transaction) => {
    if (user.selfie?.photoKey !== key || !profile) refuse('selfieGone');
    if (!waitingSelfie(user)) return selfieStage(user) === verdict ? {} : refuse('selfieGone');
    if (!reason && !profile.photoKeys.every((shown) => photoKeys.includes(shown))) {
      refuse('photosChanged');
    }

    const action = `selfie_${verdict}` as const;
    audit(server, transaction, caller.user, { action, targetId: userId, note: reason });
    if (user.status === 'waitlisted') bumpRevision(server, transaction, 'applications');
    notify(server, transaction, {
      toId: userId,
      kind: 'account',
      title: t(`selfie.${verdict}.title`),
      body: t(`selfie.${verdict}.hint`),
      path: '/selfie',
    });
    const selfie = { ...user.selfie, refusal: reason };
    return { user: { ...user, selfie, selfieSentAt: null, checkedPhotoKeys: photoKeys } };
  });
}

export const approve = operation({
  access: 'reviewer',
  input: subjectSchema.extend({ photoKeys: z.array(idSchema).max(PROFILE_LIMITS.photosMax) }),
  run: decide,
});

export const refuseWithReason = operation({
  access: 'reviewer',
  input: subjectSchema.extend({
    reason: paragraphsSchema({ max: NOTE_LIMIT, tooShort: t('selfie.review.reasonRequired') }),
  }),
  run: decide,
});
