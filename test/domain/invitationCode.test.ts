import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { codeFrom, readCode, spellCode } from '@/domain/vouching/code';
import { t } from '@/i18n';

test.each([
  '5K0M-2X19',
  '5k0m2x19',
  ' 5k0m 2x19\n',
  '5KOM – 2Xl9',
  'SKOM-ZXI9',
  '5 k 0 m 2 x 1 9',
  '“5K0M‑2X19”.',
  '５Ｋ０Ｍ２Ｘ１９',
  '5K\u200B0M-2X19',
  'your code 5kom 2x19 good luck',
  '[Jan 7, 2027 2130] Zora: enter 5K0M-2X19 today',
])('%j is one code', (typed) => expect(readCode(typed)).toBe('5K0M2X19'));

test.each(['', '5K0M-2X1', '5K0M-2X199', 'I think you belong on Akoma'])(
  '%j holds no code',
  (typed) => expect(readCode(typed)).toBeNull(),
);

test('every code is found again in the message that shares it', () => {
  for (let seed = 0; seed < 500; seed++) {
    const code = codeFrom(createHash('sha256').update(String(seed)).digest());
    const details = { name: 'Mary-Jane', code: spellCode(code), date: 'March 28' };
    expect(readCode(t('vouching.shared', details))).toBe(code);
  }
});
