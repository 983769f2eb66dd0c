import { isIncognito, isPaused } from '../member/listing';
import { canSee, type Encounter, type Presence } from '../member/visibility';
import type { LoungePost } from './post';

export function isNameless(post: LoungePost, author: Presence, now: number): boolean {
  return post.writtenIncognito || isIncognito(author, now) || isPaused(author, now);
}

interface Reading extends Encounter {
  /** A block stood between the two when the post was written. */
  blockedThen: boolean;
  muted: boolean;
}

/** A nameless post ignores today's blocks: if it came and went with one, that would name its author. */
export function canRead(post: LoungePost, reading: Reading, now: number): boolean {
  const { target, blockedThen, muted } = reading;
  if (!target) return !blockedThen && post.replyCount > 0;
  if (isNameless(post, target, now)) return !blockedThen && !muted;
  return canSee(reading, 'lounge', now);
}

/**
 * What a mute covers. Posts that once bore a name are kept apart from those that never did: if they
 * vanished together, whoever remembered the first would know who wrote the second.
 */
export const voiceOf = (post: LoungePost) => `${post.authorId}:${post.writtenIncognito}`;

export const MOST_MUTES = 500;
