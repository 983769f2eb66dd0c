import * as z from 'zod';
import { t } from '@/i18n';
import { PHOTO_LIMITS } from '../photos';
import { PROMPT_IDS } from '../profile/prompts';
import { idSchema, paragraphsSchema } from '../schemas';

export const MESSAGE_LIMIT = 2000;

export const matchIdSchema = z.string().max(100);

/** Blank text is fine only beside a photo. */
export const messageTextSchema = (hasPhoto: boolean) =>
  paragraphsSchema({ min: hasPhoto ? 0 : 1, max: MESSAGE_LIMIT, tooShort: t('chat.blank') });

export const sendSchema = z
  .object({
    id: idSchema,
    matchId: matchIdSchema,
    text: messageTextSchema(true).default(''),
    photo: z
      .object({ key: idSchema, aspect: z.number().positive().max(PHOTO_LIMITS.storedPixels) })
      .optional(),
    /** The recipient's prompt that the message answers. */
    prompt: z.enum(PROMPT_IDS).optional(),
  })
  .refine(({ text, photo }) => text || photo, { path: ['text'], error: t('chat.blank') });
