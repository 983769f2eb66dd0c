import * as z from 'zod';
import { t } from '@/i18n';
import { choicesSchema, lineSchema } from '../schemas';
import { FAITHS, FAMILY_PLANS, GOALS, HEIGHT_RANGE, ROOTS, ROOTS_WORDS_LIMIT } from './intentions';
import { INTERESTS, MOST_INTERESTS } from './interests';

/** An answer that is left out stays as it is. */
export const intentionsSchema = z
  .object({
    goal: z.enum(GOALS).nullable(),
    children: z.enum(FAMILY_PLANS).nullable(),
    faith: z.enum(FAITHS).nullable(),
    roots: choicesSchema(ROOTS),
    rootsWords: lineSchema({ min: 0, max: ROOTS_WORDS_LIMIT }),
    heightCm: z.int().min(HEIGHT_RANGE.min).max(HEIGHT_RANGE.max).nullable(),
    interests: choicesSchema(INTERESTS).max(
      MOST_INTERESTS,
      t('intentions.interests.tooMany', { max: MOST_INTERESTS }),
    ),
  })
  .partial();
