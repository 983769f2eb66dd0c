import { DAY } from '../time';

export const LIKES_LISTS = ['likesYou', 'secondChance'] as const;
export type LikesList = (typeof LIKES_LISTS)[number];

export const SECOND_CHANCE_LASTS = 30 * DAY;

/** A longer list is only said to have "more", so that counting it costs the same at any length. */
export const MOST_COUNTED = 50;

export interface Tally {
  count: number;
  more: boolean;
}
