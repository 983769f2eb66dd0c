import { tierAt } from '../billing/entitlement';
import type { Place } from '../geo';
import type { Member } from '../member/listing';
import type { Profile } from '../profile/profile';

/** The profile of someone who browses `place`, or their home when it is null. */
export function browsing(profile: Profile | null, place: Place | null): Profile | null {
  const { city = null, lat = null, lng = null } = place ?? {};
  return profile && { ...profile, overrideCity: city, overrideLat: lat, overrideLng: lng };
}

/** Forgets a visit whose plan has ended, so that a later plan does not bring it back. */
export function endLapsedVisit(before: Member, after: Member, now: number): Member {
  const hasLapsed = before.profile?.overrideCity && tierAt(before.entitlement, now) === 'free';
  return hasLapsed ? { ...after, profile: browsing(after.profile, null) } : after;
}
