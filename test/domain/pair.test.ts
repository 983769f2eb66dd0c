import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@/domain/errors';
import { moveStatus } from '@/domain/member/status';
import { STATUSES } from '@/domain/member/user';
import { seenBy, strangers } from '@/domain/pair/pair';
import { reducePair } from '@/domain/pair/reducer';
import { packRelation, relationOf, unpackRelation } from '@/domain/pair/relation';

const eventOf = (type, id = type) => ({ type, id, text: 'Hello', quote: null, withLike: false });

/** Plays moves such as "a like" and "a rewind like". */
const play = (...moves) =>
  moves.reduce(
    (pair, move) => {
      const [who, type, id] = move.split(' ');
      return reducePair(seenBy(who, pair), eventOf(type, id), 1);
    },
    strangers('a', 'b'),
  );

function unlessRefused(change, fallback) {
  try {
    return change();
  } catch (error) {
    if (error instanceof Refusal) return fallback;
    throw error;
  }
}

test.each([
  [['a like', 'b like'], 'active'],
  [['a like', 'b pass'], 'none'],
  [['a like', 'b pass', 'b like'], 'active'],
  [['a like', 'a rewind like', 'b like'], 'none'],
  [['a request', 'b accept'], 'active'],
  [['a request', 'b like'], 'active'],
  [['a request', 'b request'], 'active'],
  [['a request', 'b decline'], 'none'],
  [['a like', 'b like', 'a unmatch'], 'ended'],
  [['a like', 'b like', 'a block', 'a unblock'], 'ended'],
])('%j leaves the match %s', (moves, match) => {
  expect(play(...moves).match).toBe(match);
});

test.each([
  [['a like', 'b like', 'a rewind like'], 'rewindMatched'],
  [['a request', 'b decline', 'a request again'], 'alreadyWrote'],
  [['a block', 'b like'], 'memberUnavailable'],
  [['a like', 'b like', 'b unmatch', 'b request'], 'memberUnavailable'],
  [['b accept'], 'memberUnavailable'],
])('%j is refused with %s', (moves, code) => {
  expect(() => play(...moves)).toThrow(expect.objectContaining({ code }));
});

test('any event can be repeated safely, an ended match stays ended, and a block leaves none active', () => {
  const types = [
    'like',
    'pass',
    'rewind',
    'request',
    'accept',
    'decline',
    'unmatch',
    'block',
    'unblock',
    'leave',
  ];
  const move = fc.tuple(
    fc.constantFrom('a', 'b'),
    fc.constantFrom(...types),
    fc.constantFrom('1', '2'),
  );
  fc.assert(
    fc.property(fc.array(move, { maxLength: 12 }), (moves) => {
      let pair = strangers('a', 'b');
      for (const [who, type, id] of moves) {
        const before = seenBy(who, pair);
        const event = eventOf(
          type,
          type === 'rewind' ? `${id === '1' ? 'like' : 'pass'}1` : type + id,
        );
        pair = unlessRefused(() => reducePair(before, event, 1), before);
        expect(unlessRefused(() => reducePair(pair, event, 2), pair)).toEqual(pair);
        expect(before.match === 'ended' && pair.match !== 'ended').toBe(false);
        expect(relationOf(pair).blocked && pair.match === 'active').toBe(false);
        expect(unpackRelation(packRelation(relationOf(pair)))).toEqual(relationOf(pair));
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a status moves only as the rules say', () => {
  const allowed = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => unlessRefused(() => moveStatus({ status: from }, to, 1), null)).map(
      (to) => `${from} → ${to}`,
    ),
  );
  expect(allowed).toEqual([
    'draft → waitlisted',
    'waitlisted → changes_requested',
    'waitlisted → accepted',
    'waitlisted → rejected',
    'changes_requested → waitlisted',
    'accepted → removed',
  ]);
});
