import { ADULT_AGE } from '../profile/age';

export interface Filters {
  ageMin: number;
  ageMax: number;
  maxKm: number;
}

export const AGE_RANGE = { min: ADULT_AGE, max: 80 } as const;
export const KM_RANGE = { min: 5, max: 300 } as const;

export const DEFAULT_FILTERS: Filters = { ageMin: AGE_RANGE.min, ageMax: AGE_RANGE.max, maxKm: 50 };

export function passesFilters(filters: Filters, { age, km }: { age: number; km: number }): boolean {
  // The top of the range means "and over".
  const cappedAge = Math.min(age, AGE_RANGE.max);
  return cappedAge >= filters.ageMin && cappedAge <= filters.ageMax && km <= filters.maxKm;
}

const WIDER_BY_YEARS = 5;
const LEAST_WIDENED_KM = 25;

/** One step out in both age and distance, or null when neither can go farther. */
export function widened(filters: Filters): Filters | null {
  const ageMin = Math.max(AGE_RANGE.min, filters.ageMin - WIDER_BY_YEARS);
  const ageMax = Math.min(AGE_RANGE.max, filters.ageMax + WIDER_BY_YEARS);
  const maxKm = Math.min(KM_RANGE.max, Math.max(LEAST_WIDENED_KM, 2 * filters.maxKm));
  const isSame = ageMin === filters.ageMin && ageMax === filters.ageMax && maxKm === filters.maxKm;
  return isSame ? null : { ageMin, ageMax, maxKm };
}
