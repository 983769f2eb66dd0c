import * as z from 'zod';
import { FAMILY_PLANS, GOALS } from '../intentions/intentions';
import { choicesSchema } from '../schemas';
import { AGE_RANGE, KM_RANGE } from './filters';

const ageSchema = z.int().min(AGE_RANGE.min).max(AGE_RANGE.max);

export const filtersSchema = z
  .object({
    ageMin: ageSchema,
    ageMax: ageSchema,
    maxKm: z.int().min(KM_RANGE.min).max(KM_RANGE.max),
    onlyGoals: choicesSchema(GOALS).default([]),
    onlyChildren: choicesSchema(FAMILY_PLANS).default([]),
    onlyVerified: z.boolean().default(false),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax);
