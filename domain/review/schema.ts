import * as z from 'zod';
import { t } from '@/i18n';
import { idSchema, paragraphsSchema } from '../schemas';
import { NOTE_LIMIT, VERDICTS } from './application';

export const decisionSchema = z
  .object({
    applicationId: idSchema,
    version: z.int().positive(),
    decision: z.enum(VERDICTS),
    note: paragraphsSchema({ min: 0, max: NOTE_LIMIT }).default(''),
  })
  .superRefine(({ decision, note }, context) => {
    if (decision === 'accepted' || note) return;
    context.addIssue({
      code: 'custom',
      path: ['note'],
      message: t(`review.noteRequired.${decision}`),
    });
  });
