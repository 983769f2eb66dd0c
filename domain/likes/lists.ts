import type { Setting } from '../member/visibility';
import type { SwipeAction } from '../pair/pair';
import { DAY } from '../time';

export const LIKES_LISTS = ['likesYou', 'secondChance'] as const;
export type LikesList = (typeof LIKES_LISTS)[number];

interface ListDefinition {
  action: SwipeAction;
  /** The swipe field that holds the viewer's id. */
  viewerField: 'fromId' | 'toId';
  /** The swipe field that holds the listed member's id. */
  memberField: 'fromId' | 'toId';
  /** The `setting` passed to `canSee`. */
  setting: Setting;
}

export const LIST_DEFINITIONS: Record<LikesList, ListDefinition> = {
  likesYou: { action: 'like', viewerField: 'toId', memberField: 'fromId', setting: 'deck' },
  secondChance: { action: 'pass', viewerField: 'fromId', memberField: 'toId', setting: 'approach' },
};

export const SECOND_CHANCE_LASTS = 30 * DAY;

/** A longer list is only said to have "more", so that counting it costs the same at any length. */
export const MOST_COUNTED = 50;

export interface Tally {
  count: number;
  more: boolean;
}
