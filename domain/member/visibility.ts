import type { Relation } from '../pair/relation';
import { isIncognito, isPaused, type Listing } from './listing';

/**
 * Where one member would meet another, from the most open place to the least:
 * - `lounge`: their posts, named or not
 * - `profile`: their name, card and photos
 * - `approach`: a like, a pass or a direct message to them
 * - `deck`: as someone still to be answered, in Discover and Likes You
 * - `chat`: their messages
 */
export type Setting = 'lounge' | 'profile' | 'approach' | 'deck' | 'chat';

export type Presence = Pick<
  Listing,
  'id' | 'gender' | 'interestedIn' | 'incognitoUntil' | 'pausedFrom'
>;

export interface Encounter {
  viewer: Presence & Pick<Listing, 'numberKey'>;
  /** Missing for anyone who is not an accepted member. A roster entry has no room for numbers. */
  target: (Presence & Partial<Pick<Listing, 'hiddenNumbers'>>) | undefined;
  relation: Relation;
}

export const hidesFrom = (target: Encounter['target'], viewer: Encounter['viewer']) =>
  target?.hiddenNumbers?.includes(viewer.numberKey) ?? false;

/** The one rule for who sees whom. */
export function canSee(
  { viewer, target, relation }: Encounter,
  setting: Setting,
  now: number,
): boolean {
  if (!target || relation.blocked) return false;
  if (viewer.id === target.id) return setting === 'lounge' || setting === 'profile';
  // A match that hiding ended or prevented would tell the member whose number it is.
  if (hidesFrom(target, viewer) && relation.match !== 'active') return false;
  if (setting === 'lounge') return true;
  if (relation.match !== 'none') return relation.match === 'active' && setting !== 'deck';
  if (setting === 'chat') return false;
  if (isIncognito(target, now) && !relation.likesViewer) return false;
  if (setting === 'profile') return !isPaused(target, now) || relation.awaitsViewer;
  if (isPaused(viewer, now) || isPaused(target, now)) return false;

  const isMutual =
    viewer.interestedIn.includes(target.gender) && target.interestedIn.includes(viewer.gender);
  return isMutual && !(setting === 'deck' && relation.answered);
}
