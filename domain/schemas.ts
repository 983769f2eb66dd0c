import * as z from 'zod';
import { t } from '@/i18n';
import { unique } from './lists';
import { cleanLine, cleanParagraphs, lengthOf } from './text';

/** Members, photos and every change that the app names are identified by a UUID. */
export const idSchema = z.uuid().toLowerCase();

interface TextRule {
  /** 1 unless given; 0 lets the text be blank. */
  min?: number;
  max: number;
  tooShort?: string;
}

function cleaned(clean: (text: string) => string, { min = 1, max, tooShort }: TextRule) {
  const shortMessage = tooShort ?? t(min > 1 ? 'common.tooShort' : 'common.required', { min });
  return z
    .string()
    .overwrite(clean)
    .refine((text) => lengthOf(text) >= min, { error: shortMessage, abort: true })
    .refine((text) => lengthOf(text) <= max, { error: t('common.tooLong', { max }), abort: true });
}

/** Typed text on one line. Lengths count what is left after cleaning. */
export const lineSchema = (rule: TextRule) => cleaned(cleanLine, rule);

/** Typed text that keeps its line breaks. */
export const paragraphsSchema = (rule: TextRule) => cleaned(cleanParagraphs, rule);

/** Any of the options, each once. */
export const choicesSchema = <Option extends string>(options: readonly Option[]) =>
  z.array(z.enum(options)).max(options.length).overwrite(unique);

export type Checked<Value> =
  { ok: true; value: Value } | { ok: false; field: string; reason: string };

/** Validates for a form or for the server, and words the first problem for a person. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown): Checked<Value> {
  const result = schema.safeParse(input, { error: () => t('errors.malformed') });
  if (result.success) return { ok: true, value: result.data };
  const [issue] = result.error.issues;
  return {
    ok: false,
    field: issue?.path.join('.') ?? '',
    reason: issue?.message ?? t('errors.malformed'),
  };
}
