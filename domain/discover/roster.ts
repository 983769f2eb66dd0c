import type { Point } from '../geo';
import { packTraits, traitsOf, unpackTraits, type Traits } from '../intentions/traits';
import type { Listing } from '../member/listing';
import { GENDERS, type Gender } from '../profile/profile';
import { cellOf } from './cells';

/** Enough about one member to filter and rank them without reading their listing. */
export interface RosterEntry extends Point {
  id: string;
  birthdate: string;
  gender: Gender;
  interestedIn: Gender[];
  incognitoUntil: number;
  pausedFrom: number | null;
  verified: boolean;
  traits: Traits;
}

/** Where one entry belongs, and its stored form. */
interface Placement {
  group: string;
  key: string;
  value: string;
}

const FORMAT = '1';
const VISIT_SUFFIX = '_visit';

export const rosterGroup = (cell: string, gender: Gender) => `${cell}_${gender}`;

/** A visitor keeps their home entry too, so that the end of a plan needs no write. */
export function placementsOf(listing: Listing): Placement[] {
  const { id, home, visit, birthdate, gender, interestedIn, incognitoUntil } = listing;
  const seeking = interestedIn.map((wanted) => wanted.charAt(0)).join('');
  const placeAt = (key: string, point: Point): Placement => ({
    group: rosterGroup(cellOf(point), gender),
    key,
    value: [
      FORMAT,
      point.lat,
      point.lng,
      birthdate,
      seeking,
      incognitoUntil,
      listing.pausedFrom ?? '',
      visit?.until ?? 0,
      Number(listing.verified),
      packTraits(traitsOf(listing)),
    ].join('|'),
  });
  return [placeAt(id, home), ...(visit ? [placeAt(id + VISIT_SUFFIX, visit)] : [])];
}

/** Null when the member is at their other position for now. */
export function readEntry(
  key: string,
  value: string,
  gender: Gender,
  now: number,
): RosterEntry | null {
  const [
    format,
    lat,
    lng,
    birthdate = '',
    seeking = '',
    incognitoUntil,
    pausedFrom,
    visitUntil,
    verified,
    traits = '',
  ] = value.split('|');
  const isVisit = key.endsWith(VISIT_SUFFIX);
  const isAway = now < Number(visitUntil);
  if (format !== FORMAT || isVisit !== isAway) return null;
  return {
    id: isVisit ? key.slice(0, -VISIT_SUFFIX.length) : key,
    lat: Number(lat),
    lng: Number(lng),
    birthdate,
    gender,
    interestedIn: GENDERS.filter((wanted) => seeking.includes(wanted.charAt(0))),
    incognitoUntil: Number(incognitoUntil),
    pausedFrom: pausedFrom ? Number(pausedFrom) : null,
    verified: verified === '1',
    traits: unpackTraits(traits),
  };
}
