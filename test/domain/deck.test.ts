import { expect, test } from 'vitest';
import { withNextAd } from '@/domain/discover/deck';
import { actionOfDrag } from '@/domain/discover/drag';
import { DEFAULT_FILTERS, widened } from '@/domain/discover/filters';

test.each([
  [0, 'abcdefghij', 'a b c d e f g h ad-2 i j'],
  [7, 'ab', 'a ad-2 b'],
  [8, '', 'ad-2'],
  [5, 'ab', 'a b'],
])('%i cards after an ad, the deck “%s” is dealt as “%s”', (cardsSinceAd, letters, dealt) => {
  const items = [...letters].map((key) => ({ key }));
  const keys = withNextAd(items, { cardsSinceAd, adsSeen: 2 }).map(({ key }) => key);
  expect(keys.join(' ')).toBe(dealt);
});

test.each([
  [
    { ageMin: 28, ageMax: 40, maxKm: 5 },
    { ageMin: 23, ageMax: 45, maxKm: 25 },
  ],
  [
    { ageMin: 20, ageMax: 78, maxKm: 200 },
    { ageMin: 18, ageMax: 80, maxKm: 300 },
  ],
  [{ ageMin: 18, ageMax: 80, maxKm: 300 }, null],
])('the filters %j widen to %j', (filters, wider) => {
  expect(widened({ ...DEFAULT_FILTERS, ...filters })).toEqual(
    wider && { ...DEFAULT_FILTERS, ...wider },
  );
});

test.each([
  [110, 0, 'like'],
  [-109, 0, null],
  [-50, -800, 'pass'],
  [130, -3000, null],
  [-15, -3000, null],
])('a card let go at %i points, moving at %i a second, gives %s', (distance, speed, action) => {
  expect(actionOfDrag(distance, speed)).toBe(action);
});
