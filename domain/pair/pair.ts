import type { PromptAnswer } from '../profile/profile';

export const SWIPE_ACTIONS = ['like', 'pass'] as const;
export type SwipeAction = (typeof SWIPE_ACTIONS)[number];

export interface Act {
  /** Picked by the app, so that a repeat is known for one. */
  id: string;
  at: number;
}

export type RequestStatus = 'pending' | 'accepted' | 'declined';

export interface Request extends Act {
  text: string;
  /** The recipient's prompt that the text answers. */
  quote: PromptAnswer | null;
  status: RequestStatus;
  /** Kept from its recipient, who may not see its sender. */
  withheld: boolean;
}

/** Whether a request stands in its recipient's list. */
export const isListed = (request: Request | null) =>
  request?.status === 'pending' && !request.withheld;

/** What one person has done toward the other. A like can follow a pass, by Second Chance. */
export interface Side {
  userId: string;
  like: Act | null;
  pass: Act | null;
  request: Request | null;
  blockedAt: number | null;
}

export const MATCH_STATES = ['none', 'active', 'ended'] as const;
export type MatchState = (typeof MATCH_STATES)[number];

/** The whole state between two people, as one of them stands in it. */
export interface Pair {
  mine: Side;
  theirs: Side;
  match: MatchState;
}

/** Also the id of their match and of its channel. */
export function pairId(a: string, b: string): string {
  return [a, b].sort().join('_');
}

export function strangers(myId: string, theirId: string): Pair {
  const side = (userId: string): Side => ({
    userId,
    like: null,
    pass: null,
    request: null,
    blockedAt: null,
  });
  return { mine: side(myId), theirs: side(theirId), match: 'none' };
}

export function flip({ mine, theirs, match }: Pair): Pair {
  return { mine: theirs, theirs: mine, match };
}

export function seenBy(userId: string, { mine, theirs, match }: Pair): Pair {
  const pair = { mine, theirs, match };
  return mine.userId === userId ? pair : flip(pair);
}
