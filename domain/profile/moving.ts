import { refuse } from '../errors';
import { haversineKm, type Place, type Point } from '../geo';
import { DAY } from '../time';
import { homeFields, type Profile } from './profile';

export const MOVE_RULES = { nearbyKm: 50, days: 30 } as const;

// Nearby is measured from where the member settled, so that short hops cannot add up to a move.
const settledAt = ({ settled, homeLat, homeLng }: Profile) =>
  settled ?? { lat: homeLat, lng: homeLng, at: 0 };

export const isMove = (profile: Profile, to: Point) =>
  haversineKm(settledAt(profile), to) > MOVE_RULES.nearbyKm;

/** Home can be corrected nearby at any time. A real move is rare, or it would be Deluxe for free. */
export function moveHome(profile: Profile, place: Place, now: number): Profile {
  const settled = settledAt(profile);
  if (!isMove(profile, place)) return { ...profile, ...homeFields(place), settled };
  const count = Math.ceil((settled.at - now) / DAY) + MOVE_RULES.days;
  if (count > 0) refuse('movedRecently', { count });
  return { ...profile, ...homeFields(place), settled: { lat: place.lat, lng: place.lng, at: now } };
}
