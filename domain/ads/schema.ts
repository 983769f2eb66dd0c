import moment from 'moment';
import * as z from 'zod';
import { t } from '@/i18n';
import { idSchema, lineSchema } from '../schemas';
import { AD_LIMITS } from './ad';

const DATE_SPELLINGS = [
  'YYYY M D',
  'M D YYYY',
  'M D YY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
];

function readDate(typed: string): string | null {
  const parts = typed
    .split(/[\s,./-]+/)
    .map((part) => part.replace(/^0?(\d\d?)(st|nd|rd|th)?$/i, '$1'));
  const date = moment.utc(parts.join(' '), DATE_SPELLINGS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

const dateSchema = lineSchema({ max: 40 })
  .transform(readDate)
  .pipe(z.string(t('ads.invalid.date')));

const linkSchema = lineSchema({ max: AD_LIMITS.url })
  .transform((typed) => (/^[a-z]+:/i.test(typed) ? typed : `https://${typed}`))
  .pipe(
    z.url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      normalize: true,
      error: t('ads.invalid.url'),
    }),
  );

export const adSchema = z
  .object({
    id: idSchema,
    sponsor: lineSchema({ max: AD_LIMITS.sponsor }),
    headline: lineSchema({ max: AD_LIMITS.headline }),
    body: lineSchema({ max: AD_LIMITS.body }),
    url: linkSchema,
    photoKey: idSchema.nullable(),
    startsOn: dateSchema,
    endsOn: dateSchema,
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    error: t('ads.invalid.order'),
  });

export type AdForm = z.input<typeof adSchema>;
