import { HOUR, MINUTE, SECOND } from '../time';

export const CODE_RULES = {
  digits: 6,
  lifetime: 10 * MINUTE,
  resendAfter: 30 * SECOND,
  /** Wrong tries and sends are both counted over this long. */
  window: HOUR,
  wrongTries: 5,
  sends: 5,
  /** Texts a day across all numbers, which bounds the bill if someone abuses sign-in. */
  dailyBudget: 10_000,
} as const;

/** The digits of a code as typed, or as pasted with the whole text around it. */
export function codeDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}
