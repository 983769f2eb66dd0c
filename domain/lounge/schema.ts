import * as z from 'zod';
import { t } from '@/i18n';
import { NOTE_LIMIT } from '../review/application';
import { idSchema, lineSchema, paragraphsSchema } from '../schemas';
import { POST_LIMITS, TOPICS } from './post';

export const topicSchema = z.enum(TOPICS, { error: t('lounge.form.noTopic') });
const title = lineSchema({ max: POST_LIMITS.title, tooShort: t('lounge.form.noTitle') });
const body = paragraphsSchema({ max: POST_LIMITS.body, tooShort: t('lounge.form.noBody') });

export const threadSchema = z.object({ id: idSchema, topic: topicSchema, title, body });

export const replySchema = z.object({ id: idSchema, threadId: idSchema, body });

export const editSchema = z.object({ postId: idSchema, title: title.optional(), body });

export const takeDownSchema = z.object({
  postId: idSchema,
  note: paragraphsSchema({ max: NOTE_LIMIT, tooShort: t('lounge.staff.noNote') }),
});
