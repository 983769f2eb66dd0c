import { refuse } from '../errors';
import type { Act, Pair, Request, RequestStatus, Side, SwipeAction } from './pair';
import { relationOf } from './relation';

export type PairEvent =
  | { type: SwipeAction | 'rewind'; id: string }
  | ({ type: 'request'; withLike: boolean } & Pick<Request, 'id' | 'text' | 'quote' | 'withheld'>)
  | { type: 'withhold'; withheld: boolean }
  | { type: 'accept' | 'decline' | 'unmatch' | 'block' | 'unblock' | 'leave' | 'erase' };

function withMine(pair: Pair, change: Partial<Side>): Pair {
  return { ...pair, mine: { ...pair.mine, ...change } };
}

function withRequestStatus(side: Side, status: RequestStatus): Side {
  if (!side.request || side.request.status === 'accepted') return side;
  return { ...side, request: { ...side.request, status } };
}

function matched({ mine, theirs }: Pair): Pair {
  return {
    mine: withRequestStatus(mine, 'accepted'),
    theirs: withRequestStatus(theirs, 'accepted'),
    match: 'active',
  };
}

function parted({ mine, theirs, match }: Pair): Pair {
  return {
    mine: withRequestStatus(mine, 'declined'),
    theirs: withRequestStatus(theirs, 'declined'),
    match: match === 'none' ? 'none' : 'ended',
  };
}

function requireOpen(pair: Pair): void {
  if (pair.match === 'ended' || relationOf(pair).blocked) refuse('memberUnavailable');
}

const isAwaitingMe = ({ theirs }: Pair) => theirs.request?.status === 'pending';

function like(pair: Pair, act: Act): Pair {
  if (pair.mine.like || pair.match === 'active') return pair;
  const liked = withMine(pair, { like: act });
  // Liking someone whose direct message is waiting accepts it.
  return pair.theirs.like || isAwaitingMe(pair) ? matched(liked) : liked;
}

function sendRequest(pair: Pair, request: Request, withLike: boolean): Pair {
  if (pair.mine.request?.id === request.id) return pair;
  if (pair.match === 'active') refuse('alreadyMatched');
  if (pair.mine.request) refuse('alreadyWrote');
  const sent = withMine(pair, { request });
  if (pair.theirs.request) return matched(sent);
  return withLike ? like(sent, { id: request.id, at: request.at }) : sent;
}

function rewindSwipe(pair: Pair, swipeId: string): Pair {
  const isLike = pair.mine.like?.id === swipeId;
  const isPass = pair.mine.pass?.id === swipeId;
  if (!isLike && !isPass) return pair;
  if (pair.match !== 'none') refuse('rewindMatched');
  return withMine(pair, isLike ? { like: null } : { pass: null });
}

/** The only way a pair changes. The event is `mine`'s, and repeating one changes nothing. */
export function reducePair(pair: Pair, event: PairEvent, now: number): Pair {
  switch (event.type) {
    case 'like':
      requireOpen(pair);
      return like(pair, { id: event.id, at: now });
    case 'pass':
      requireOpen(pair);
      if (pair.mine.like || pair.mine.pass || pair.match === 'active') return pair;
      return withMine(pair, { pass: { id: event.id, at: now } });
    case 'request': {
      requireOpen(pair);
      const { id, text, quote, withheld, withLike } = event;
      return sendRequest(pair, { id, text, quote, withheld, at: now, status: 'pending' }, withLike);
    }
    case 'withhold':
      if (pair.mine.request?.status !== 'pending') return pair;
      return withMine(pair, { request: { ...pair.mine.request, withheld: event.withheld } });
    case 'rewind':
      return rewindSwipe(pair, event.id);
    case 'accept':
      requireOpen(pair);
      if (pair.match === 'active') return pair;
      return isAwaitingMe(pair) ? matched(pair) : refuse('memberUnavailable');
    case 'decline':
      return { ...pair, theirs: withRequestStatus(pair.theirs, 'declined') };
    case 'unmatch':
      return pair.match === 'none' ? refuse('memberUnavailable') : parted(pair);
    case 'block':
      return parted(withMine(pair, { blockedAt: pair.mine.blockedAt ?? now }));
    case 'unblock':
      return withMine(pair, { blockedAt: null });
    case 'leave':
      return parted(pair);
    case 'erase':
      // The direct messages that opened an ended chat go when the chat does.
      if (pair.match !== 'ended') return pair;
      return { ...withMine(pair, { request: null }), theirs: { ...pair.theirs, request: null } };
  }
}
