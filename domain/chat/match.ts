import { unique } from '../lists';
import { pairId } from '../pair/pair';
import type { Match, Message } from './records';

export const partnerIn = ({ userA, userB }: Match, myId: string) =>
  userA === myId ? userB : userA;

/** The other person that a match's id names, or null unless it is the id of a pair of mine. */
export function partnerNamedBy(matchId: string, myId: string): string | null {
  const theirId = matchId.match(/[\da-f-]{36}/g)?.find((id) => id !== myId);
  return theirId && pairId(myId, theirId) === matchId ? theirId : null;
}

export const unreadIn = (match: Match, readerId: string) => match.unread[readerId] ?? 0;

export function withMessage(match: Match, message: Message): Match {
  const toId = partnerIn(match, message.fromId);
  return {
    ...match,
    lastMessage: message,
    lastActivityAt: Math.max(match.lastActivityAt, message.sentAt),
    started: true,
    writerIds: unique([...match.writerIds, message.fromId]),
    unread: { ...match.unread, [toId]: unreadIn(match, toId) + 1 },
  };
}
