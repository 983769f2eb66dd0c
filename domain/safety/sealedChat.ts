import { DAY } from '../time';

export const SEALED_DAYS = 21;
export const SEALED_FOR = SEALED_DAYS * DAY;

export const daysLeft = (expiresAt: number, now: number) =>
  Math.min(SEALED_DAYS, Math.ceil((expiresAt - now) / DAY));

/** What a report needs of someone who may have deleted their account by then. */
export interface Party {
  id: string;
  firstName: string;
  identityKey: string;
}

/** `sealedChats/{pairId}`, found by `userIds`. It does not record how the chat ended. */
export interface SealedChat {
  id: string;
  userIds: [string, string];
  parties: Party[];
  matchedAt: number;
  expiresAt: number;
}
