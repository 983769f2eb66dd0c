import { expect, test } from 'vitest';
import { addHiddenWords, holdsHiddenWord } from '@/domain/requests/hiddenWords';

test.each([
  ['crypto', 'Ask me about CRYPTO!', true],
  ['fiancé', 'I need a fiance by June', true],
  ['fiance', 'I need a FIANCE\u0301 by June', true],
  ['sugar daddy', 'Want a sugar-daddy?', true],
  ['sugar daddy', 'sugar\n  daddy', true],
  ["y'all", 'Hey y’all', true],
  ['yall', 'well...y’all', true],
  ['sexy', 'hey...sexy', true],
  ['onlyfans', 'my OnlyFans’s free', true],
  ['cash', 'ｃａｓｈ only', true],
  ['🍆', 'hi🍆', true],
  ['👅', 'Hello 😊', false],
  ['🖕🏿', '🖕🏽', true],
  ['ass', 'I teach a class on bass', false],
  ['sugar daddy', 'My daddy grew sugar cane', false],
  ['.*', 'Anything at all', false],
  ['', 'Anything at all', false],
])('hiding %j, the request %j is hidden: %s', (word, text, hidden) => {
  expect(holdsHiddenWord(text, [word])).toBe(hidden);
});

test('typed entries are cleaned, split at commas and added once', () => {
  expect(addHiddenWords(['Crypto'], ' crypto,  cash   app ,, 🍆, Cash-App')).toEqual({
    words: ['Crypto', 'cash app', '🍆'],
  });
});

test.each([
  [[], ' , ', 'Type a word first.'],
  [['fiancé'], 'FIANCE', 'That’s already on your list.'],
  [[], 'x'.repeat(41), 'Keep each one to 40 characters or fewer.'],
  [
    Array.from({ length: 100 }, (_, n) => `w${n}`),
    'more',
    'Your list can hold 100. Remove one to make room.',
  ],
])('an entry that cannot be added says why (%#)', (words, typed, problem) => {
  expect(addHiddenWords(words, typed)).toEqual({ problem });
});
