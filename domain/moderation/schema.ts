import * as z from 'zod';
import { t } from '@/i18n';
import { NOTE_LIMIT } from '../review/application';
import { idSchema, paragraphsSchema } from '../schemas';

export const removalSchema = z.object({
  userId: idSchema,
  note: paragraphsSchema({ max: NOTE_LIMIT, tooShort: t('moderation.remove.noteRequired') }),
});
