import * as z from 'zod';
import { t } from '@/i18n';
import { PROFILE_LIMITS } from '../profile/profile';
import { idSchema, lineSchema, paragraphsSchema } from '../schemas';
import { WORDS_LIMITS } from './invitation';

export const invitationSchema = z.object({
  id: idSchema,
  forName: lineSchema({ max: PROFILE_LIMITS.name, tooShort: t('vouching.write.nameRequired') }),
  words: paragraphsSchema(WORDS_LIMITS),
});
