import type { FamilyPlan, Goal, Intentions } from '../intentions/intentions';
import { ADULT_AGE } from '../profile/age';

export interface Filters {
  ageMin: number;
  ageMax: number;
  maxKm: number;
  /** An empty list lets everyone through. Any other keeps out those who gave no answer. */
  onlyGoals: Goal[];
  onlyChildren: FamilyPlan[];
  onlyVerified: boolean;
}

export const AGE_RANGE = { min: ADULT_AGE, max: 80 } as const;
export const KM_RANGE = { min: 5, max: 300 } as const;

const ANY_ANSWERS = { onlyGoals: [], onlyChildren: [], onlyVerified: false };

export const DEFAULT_FILTERS: Filters = {
  ageMin: AGE_RANGE.min,
  ageMax: AGE_RANGE.max,
  maxKm: 50,
  ...ANY_ANSWERS,
};

interface Filtered extends Pick<Intentions, 'goal' | 'children'> {
  age: number;
  km: number;
  verified: boolean;
}

const allows = <Answer>(only: Answer[], answer: Answer) =>
  only.length === 0 || only.includes(answer);

export function passesFilters(filters: Filters, member: Filtered): boolean {
  // The top of the range means "and over".
  const cappedAge = Math.min(member.age, AGE_RANGE.max);
  return (
    cappedAge >= filters.ageMin &&
    cappedAge <= filters.ageMax &&
    member.km <= filters.maxKm &&
    allows(filters.onlyGoals, member.goal) &&
    allows(filters.onlyChildren, member.children) &&
    (member.verified || !filters.onlyVerified)
  );
}

/** Whether the filters go beyond age and distance. */
export const isSelective = ({ onlyGoals, onlyChildren, onlyVerified }: Filters) =>
  onlyVerified || onlyGoals.length > 0 || onlyChildren.length > 0;

const WIDER_BY_YEARS = 5;
const LEAST_WIDENED_KM = 25;

/** One step out in age and distance with the other filters off, or null when nothing can be wider. */
export function widened(filters: Filters): Filters | null {
  const ageMin = Math.max(AGE_RANGE.min, filters.ageMin - WIDER_BY_YEARS);
  const ageMax = Math.min(AGE_RANGE.max, filters.ageMax + WIDER_BY_YEARS);
  const maxKm = Math.min(KM_RANGE.max, Math.max(LEAST_WIDENED_KM, 2 * filters.maxKm));
  const isSame = ageMin === filters.ageMin && ageMax === filters.ageMax && maxKm === filters.maxKm;
  return isSame && !isSelective(filters) ? null : { ageMin, ageMax, maxKm, ...ANY_ANSWERS };
}
