import { expect, test } from 'vitest';
import { countryOf, searchCountries } from '@/domain/signIn/countries';

test.each([
  [' GHANA', 'GH'],
  ['+234', 'NG'],
  ['uk', 'GB'],
  ['U.S.A.', 'US'],
  ['Côte d’Ivoire', 'CI'],
  ['tobago', 'TT'],
])('“%s” finds %s first', (typed, code) => {
  expect(searchCountries(typed)[0]?.code).toBe(code);
});

test('a region with no phone numbers falls back to the United States', () => {
  expect(countryOf('AQ')).toEqual({ code: 'US', name: 'United States', dial: '+1' });
});
