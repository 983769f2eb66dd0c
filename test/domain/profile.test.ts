import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ageOn } from '@/domain/profile/age';
import { adultBirthdateSchema, profileFormSchema } from '@/domain/profile/schema';
import { check } from '@/domain/schemas';
import { normalizePhone } from '@/domain/signIn/phone';
import { cleanLine, cleanParagraphs, fold } from '@/domain/text';
import * as sentences from '@/i18n/en';
import { SAMPLE_FORM } from '../support/samples';

const form = { ...SAMPLE_FORM, photoKeys: [randomUUID(), randomUUID()] };
const withChange = (change) => check(profileFormSchema, { ...form, ...change });

describe('the profile schema', () => {
  test.each(['D’Andre', "Ja'Nae", 'Mary-Anne', 'Ọláyínká', 'ሰላም', 'عائشة', '美咲', 'J. R.'])(
    'takes the name %s',
    (firstName) => {
      expect(
        withChange({ firstName: `  ${firstName.normalize('NFD')}\u00A0` }).value.firstName,
      ).toBe(firstName.normalize('NFC'));
    },
  );

  test.each([
    [{ firstName: ' \u200B ' }, 'Enter your first name.'],
    [
      { firstName: '<b>Al</b>' },
      'Use letters for your name. Spaces, hyphens and apostrophes are fine.',
    ],
    [{ firstName: 'a'.repeat(41) }, 'Keep it to 40 characters or fewer.'],
    [{ about: 'a'.repeat(79) + '   ' }, 'Write at least 80 characters.'],
    [{ about: 'a'.repeat(501) }, 'Keep it to 500 characters or fewer.'],
    [{ birthdate: '1995-02-29' }, 'Enter a real date, with its month, day and year.'],
    [{ interestedIn: [] }, 'Choose at least one.'],
    [{ home: undefined }, 'Choose your city.'],
    [{ prompts: form.prompts.slice(1) }, 'Choose and answer three prompts.'],
    [{ prompts: Array(3).fill(form.prompts[0]) }, 'Choose three different prompts.'],
    [{ photoKeys: [randomUUID()] }, 'Add at least 2 photos'],
    [{ photoKeys: Array.from({ length: 7 }, () => randomUUID()) }, 'Keep it to 6 photos'],
  ])('names the problem in case %#', (change, reason) => {
    expect(withChange(change)).toEqual({ ok: false, field: Object.keys(change)[0], reason });
  });

  test('counts an emoji as one character', () => {
    expect(withChange({ about: '🌻'.repeat(500) }).ok).toBe(true);
  });

  test('drops fields that a client may not set', () => {
    expect(withChange({ status: 'accepted' }).value).not.toHaveProperty('status');
  });
});

describe('age', () => {
  test('someone born on 29 February turns 18 on 1 March', () => {
    expect([ageOn('2008-02-29', '2026-02-28'), ageOn('2008-02-29', '2026-03-01')]).toEqual([
      17, 18,
    ]);
  });

  test.each([
    ['2009-03-03', undefined],
    ['2009-03-04', 'You must be 18 or older to join Akoma.'],
    ['2030-01-01', 'Check the year you were born.'],
    ['1095-01-01', 'Check the year you were born.'],
  ])('on 3 March 2027, a birthdate of %s gives %s', (birthdate, reason) => {
    expect(check(adultBirthdateSchema('2027-03-03'), birthdate).reason).toBe(reason);
  });
});

describe('typed text', () => {
  test('keeps paragraphs and joined emoji, and loses stray spaces', () => {
    expect(cleanParagraphs(' One  two \r\n\r\n\r\n\t👩🏾‍⚕️\u0000 ')).toBe('One two\n\n👩🏾‍⚕️');
  });

  test('cleaning twice is the same as cleaning once', () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom(' ', '\n', '\r', '\u200B'),
      ),
    });
    fc.assert(
      fc.property(
        text,
        fc.constantFrom(cleanLine, cleanParagraphs),
        (typed, clean) => clean(clean(typed)) === clean(typed),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('searching ignores case, accents and punctuation', () => {
    expect([' SÃO  Paulo ', 'Łódź', 'N’Djamena', 'Port-au-Prince'].map(fold)).toEqual([
      'sao paulo',
      'lodz',
      'ndjamena',
      'port au prince',
    ]);
  });
});

describe('phone numbers', () => {
  test.each([
    '(404) 555-0123',
    '404.555.0123',
    '+1 404 555 0123',
    '1-404-555-0123',
    '\u202A+1 (404) 555\u20110123\u202C',
    '４０４５５５０１２３',
    'tel:+14045550123',
  ])('reads %s', (typed) => expect(normalizePhone(typed)).toBe('+14045550123'));

  test('reads a national number by the chosen country, and an international one by its own code', () => {
    expect([normalizePhone('024 123 4567', 'GH'), normalizePhone('+44 7400 123456', 'GH')]).toEqual(
      ['+233241234567', '+447400123456'],
    );
  });

  test.each(['', '555-0123', 'call me', '404 555 01234'])('refuses "%s"', (typed) =>
    expect(normalizePhone(typed)).toBeNull(),
  );
});

test('no two features define the same error code', () => {
  const codes = Object.values(sentences).flatMap(({ errors }) => Object.keys(errors));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
