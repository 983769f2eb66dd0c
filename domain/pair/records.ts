import type { PromptAnswer } from '../profile/profile';
import { pairId, type Pair, type RequestStatus, type SwipeAction } from './pair';
import { relationOf } from './relation';

/** `swipes/{fromId}_{id}` */
export interface Swipe {
  id: string;
  fromId: string;
  toId: string;
  action: SwipeAction;
  createdAt: number;
  undone: boolean;
  /** A like that awaits its answer (Likes You), or a pass that a like may follow (Second Chance). */
  open: boolean;
  /** The like of a direct message sent in incognito, which a rewind steps past. */
  withRequest?: true;
  /** Set, with `open: false`, while the swipe is excluded because `hiddenFromId` cannot see `hiddenId`. */
  hiddenId?: string;
  hiddenFromId?: string;
}

/** `directMessages/{fromId}_{toId}` */
export interface DirectMessage {
  id: string;
  fromId: string;
  toId: string;
  channelId: string;
  text: string;
  quote: PromptAnswer | null;
  sentAt: number;
  status: RequestStatus;
  withheld: boolean;
}

/** `blocks/{blockerId}_{blockedId}` */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** As the blocker knew it, for their list. */
  blockedName?: string;
  createdAt: number;
}

export function swipeOf(pair: Pair, action: SwipeAction): Swipe | null {
  const { mine, theirs, match } = pair;
  const act = mine[action];
  if (!act) return null;
  const nextMove =
    action === 'like' ? { mine: theirs, theirs: mine } : { mine: { ...mine, pass: null }, theirs };
  const { blocked, answered } = relationOf({ ...nextMove, match });
  const open = match === 'none' && !blocked && !answered;
  return {
    id: act.id,
    fromId: mine.userId,
    toId: theirs.userId,
    action,
    createdAt: act.at,
    undone: false,
    open,
    ...(mine.request?.id === act.id && { withRequest: true }),
  };
}

export function directMessageOf({ mine, theirs }: Pair): DirectMessage | null {
  if (!mine.request) return null;
  const { at, ...request } = mine.request;
  const channelId = pairId(mine.userId, theirs.userId);
  return { ...request, fromId: mine.userId, toId: theirs.userId, channelId, sentAt: at };
}

export function blockOf({ mine, theirs }: Pair): Block | null {
  if (mine.blockedAt === null) return null;
  return { blockerId: mine.userId, blockedId: theirs.userId, createdAt: mine.blockedAt };
}
