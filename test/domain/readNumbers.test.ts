import { expect, test } from 'vitest';
import { readNumbers } from '@/domain/hiding/readNumbers';

const [ATLANTA, HOUSTON, LONDON] = ['+14045550123', '+17135550188', '+442079460958'];

test.each([
  '(404) 555-0123',
  '404.555.0123',
  '4045550123',
  '1-404-555-0123',
  '+1 (404) 555 0123',
  '(+1) 404 555 0123',
  '404/555-0123',
  '\u202A+1\u00A0404\u2011555\u20110123\u202C',
  '４０４－５５５－０１２３',
  'tel:+14045550123',
  'Aunt Viv (work): 404-555-0123 ext. 12',
  '404 555 0123, +14045550123,',
])('reads %s as one number', (typed) => {
  expect(readNumbers(typed, 'US')).toEqual({ phones: [ATLANTA], unread: [] });
});

test.each([
  '404-555-0123\r\n713-555-0188\n\n+44 20 7946 0958',
  '404 555 0123; 713 555 0188, 0044 20 7946 0958',
  '404 555 0123 713 555 0188 +44 (0)20 7946 0958',
  '(404) 555-0123 (713) 555-0188 / 011 44 20 7946 0958',
  'Mom 4045550123 and Dad 7135550188 or +442079460958.',
])('reads %j as three', (typed) => {
  expect(readNumbers(typed, 'US')).toEqual({ phones: [ATLANTA, HOUSTON, LONDON], unread: [] });
});

test('a number with no country code is from the member’s country', () => {
  expect(readNumbers('020 7946 0958', 'GB').phones).toEqual([LONDON]);
});

test.each(['555-0123', 'Uncle Ray', '404 555 01234', '+99 404 555 0123', '020 7946 0958'])(
  'gives back %s, and guesses no number from it',
  (odd) => {
    expect(readNumbers(`${odd}\n713 555 0188`, 'US')).toEqual({ phones: [HOUSTON], unread: [odd] });
  },
);

test('gives back the part of a line that is no number', () => {
  expect(readNumbers('404 555 0123 or 555-0188', 'US')).toEqual({
    phones: [ATLANTA],
    unread: ['555-0188'],
  });
});
