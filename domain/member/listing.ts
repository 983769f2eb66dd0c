import { heldUntil, type Entitlement } from '../billing/entitlement';
import type { Point } from '../geo';
import { numberKeyOf } from '../hiding/keys';
import { contentOf, type Profile, type ProfileContent } from '../profile/profile';
import type { User } from './user';

/** The facts about one person, from which everything that others see is derived. */
export interface Member {
  user: User;
  profile: Profile | null;
  entitlement: Entitlement | null;
}

export interface Visit extends Point {
  city: string;
  until: number;
}

/** `listings/{uid}`: all that showing a member needs. Only accepted members have one. */
export interface Listing extends ProfileContent {
  id: string;
  home: Point;
  visit: Visit | null;
  incognitoUntil: number;
  pausedFrom: number | null;
  /** How this member would stand in another's `hiddenNumbers`. */
  numberKey: string;
  hiddenNumbers: string[];
  verified: boolean;
}

/** A pause that waits for the end of VIP is known beforehand, so it begins by the clock. */
export function pauseStart({ user, entitlement }: Omit<Member, 'profile'>): number | null {
  if (user.pausedBy) return 0;
  return user.incognito && user.pauseOnLapse ? heldUntil(entitlement, 'vip') : null;
}

export function listingOf({ user, profile, entitlement }: Member): Listing | null {
  if (user.status !== 'accepted' || user.deletedAt !== null || !profile) return null;
  const { overrideCity: city, overrideLat: lat, overrideLng: lng } = profile;
  const isVisiting = city !== null && lat !== null && lng !== null;
  return {
    ...contentOf(profile),
    id: user.id,
    home: { lat: profile.homeLat, lng: profile.homeLng },
    visit: isVisiting ? { city, lat, lng, until: heldUntil(entitlement, 'deluxe') } : null,
    incognitoUntil: user.incognito ? heldUntil(entitlement, 'vip') : 0,
    pausedFrom: pauseStart({ user, entitlement }),
    numberKey: numberKeyOf(user.identityKey),
    hiddenNumbers: user.hiddenNumbers,
    verified: user.verified,
  };
}

export function visitAt({ visit }: Listing, now: number): Visit | null {
  return visit && now < visit.until ? visit : null;
}

export function positionAt(listing: Listing, now: number): Point {
  return visitAt(listing, now) ?? listing.home;
}

export function isIncognito(
  { incognitoUntil }: Pick<Listing, 'incognitoUntil'>,
  now: number,
): boolean {
  return now < incognitoUntil;
}

export function isPaused({ pausedFrom }: Pick<Listing, 'pausedFrom'>, now: number): boolean {
  return pausedFrom !== null && now >= pausedFrom;
}
