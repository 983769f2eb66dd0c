import * as z from 'zod';
import { t } from '@/i18n';
import { CODE_RULES, codeDigits } from './code';
import { normalizePhone } from './phone';

const LONGEST_PASTE = 200;

/** A number with no country code is read as American. */
export const phoneSchema = z
  .string()
  .max(LONGEST_PASTE, t('signIn.invalidPhone'))
  .transform((typed) => normalizePhone(typed))
  .pipe(z.string(t('signIn.invalidPhone')));

export const codeSchema = z
  .string()
  .max(LONGEST_PASTE)
  .overwrite(codeDigits)
  .length(CODE_RULES.digits, t('signIn.invalidCode'));
