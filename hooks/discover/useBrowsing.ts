import { AGE_RANGE, DEFAULT_FILTERS, type Filters } from '@/domain/discover/filters';
import { useMe } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

export const ageLabel = (age: number) =>
  age === AGE_RANGE.max ? t('discover.filters.andOver', { age }) : String(age);

/** The member's saved filters, and the other city that they are browsing, if any. */
export function useBrowsing(): { filters: Filters; visiting: string | null } {
  const { tier } = useMe();
  const { data: profile } = useMyProfile();
  const { ageMin, ageMax, maxKm, onlyGoals, onlyChildren, onlyVerified } =
    profile ?? DEFAULT_FILTERS;
  return {
    filters: { ageMin, ageMax, maxKm, onlyGoals, onlyChildren, onlyVerified },
    visiting: profile && tier !== 'free' ? profile.overrideCity : null,
  };
}
