import * as z from 'zod';
import { t } from '@/i18n';
import { PROMPT_IDS } from '../profile/prompts';
import { idSchema, paragraphsSchema } from '../schemas';

export const REQUEST_LIMIT = 500;

export const requestSchema = z.object({
  id: idSchema,
  toId: idSchema,
  text: paragraphsSchema({ max: REQUEST_LIMIT, tooShort: t('chat.blank') }),
  /** The recipient's prompt that the text answers. */
  prompt: z.enum(PROMPT_IDS).optional(),
});
