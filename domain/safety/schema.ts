import * as z from 'zod';
import { t } from '@/i18n';
import { idSchema, paragraphsSchema } from '../schemas';
import { REPORT_REASONS, REPORT_TEXT_LIMIT } from './report';

export const reportSchema = z.object({
  id: idSchema,
  reason: z.enum(REPORT_REASONS, t('safety.report.chooseReason')),
  text: paragraphsSchema({ min: 0, max: REPORT_TEXT_LIMIT }).default(''),
});

export type ReportForm = z.output<typeof reportSchema>;
