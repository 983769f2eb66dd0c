import * as z from 'zod';
import { AGE_RANGE, KM_RANGE } from './filters';

const ageSchema = z.int().min(AGE_RANGE.min).max(AGE_RANGE.max);

export const filtersSchema = z
  .object({
    ageMin: ageSchema,
    ageMax: ageSchema,
    maxKm: z.int().min(KM_RANGE.min).max(KM_RANGE.max),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax);
