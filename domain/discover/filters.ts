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
