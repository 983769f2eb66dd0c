import type { Relation } from '../pair/relation';
import { isIncognito, type Listing } from './listing';

/**
 * Where one member would meet another, from the most open place to the least:
 * - `lounge`: their posts, named or not
 * - `profile`: their name, card and photos
 * - `approach`: a like, a pass or a direct message to them
 * - `deck`: as someone still to be answered, in Discover and Likes You
 * - `chat`: their messages
 */
export type Setting = 'lounge' | 'profile' | 'approach' | 'deck' | 'chat';

export type Presence = Pick<Listing, 'id' | 'gender' | 'interestedIn' | 'incognitoUntil'>;

export interface Encounter {
  viewer: Presence;
  /** Missing for anyone who is not an accepted member. */
  target: Presence | undefined;
  relation: Relation;
}

/** The one rule for who sees whom. */
export function canSee(
  { viewer, target, relation }: Encounter,
  setting: Setting,
  now: number,
): boolean {
  if (!target || relation.blocked) return false;
  if (setting === 'lounge') return true;
  if (viewer.id === target.id) return setting === 'profile';
  if (relation.match !== 'none') return relation.match === 'active' && setting !== 'deck';
  if (setting === 'chat') return false;
  if (isIncognito(target, now) && !relation.likesViewer) return false;
  if (setting === 'profile') return true;

  const isMutual =
    viewer.interestedIn.includes(target.gender) && target.interestedIn.includes(viewer.gender);
  return isMutual && !(setting === 'deck' && relation.answered);
}
