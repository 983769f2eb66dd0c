import { useMemo } from 'react';
import { plainCard, type Card } from '@/domain/member/card';
import type { Profile } from '@/domain/profile/profile';
import { serverNow } from '@/services/clock';
import { useMe, useOwnDocument } from './useMe';

/** Its data is null until an application has been submitted. */
export const useMyProfile = () => useOwnDocument<Profile>('profiles');

/** The person's own card, as others see it. */
export function useMyCard(): Card | undefined {
  const { data: profile } = useMyProfile();
  const { verified } = useMe().user;
  return useMemo(
    () => (profile ? plainCard(profile.userId, { ...profile, verified }, serverNow()) : undefined),
    [profile, verified],
  );
}
