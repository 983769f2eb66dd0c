import * as z from 'zod';
import { t } from '@/i18n';
import { allDifferent } from '../lists';
import { idSchema, lineSchema, paragraphsSchema } from '../schemas';
import { ADULT_AGE, ageOn, OLDEST_AGE } from './age';
import { GENDERS, PROFILE_LIMITS as LIMITS } from './profile';
import { PROMPT_IDS } from './prompts';

const NAME = /^(?=.*\p{L})[\p{L}\p{M}\p{Pd}'‘’`´.·・ \u200C\u200D]+$/u;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** The server names the city itself, so only the id and the position are taken. */
const placeSchema = z.object({ ...pointSchema.shape, cityId: z.int() }, t('member.invalid.city'));

const promptAnswerSchema = z.object({
  q: z.enum(PROMPT_IDS, t('member.invalid.prompts')),
  a: lineSchema({ max: LIMITS.answer, tooShort: t('member.invalid.answer') }),
});

/** The one definition of a valid profile, for the application, the edit form and the server. */
export const profileFormSchema = z.object({
  firstName: lineSchema({ max: LIMITS.name, tooShort: t('member.invalid.name') }).regex(
    NAME,
    t('member.invalid.nameLetters'),
  ),
  birthdate: z.iso.date({ error: t('member.invalid.birthdate'), abort: true }),
  gender: z.enum(GENDERS, t('member.invalid.gender')),
  pronouns: lineSchema({ min: 0, max: LIMITS.pronouns }).default(''),
  genderWords: lineSchema({ min: 0, max: LIMITS.genderWords }).default(''),
  interestedIn: z
    .array(z.enum(GENDERS), t('member.invalid.interestedIn'))
    .min(1, t('member.invalid.interestedIn'))
    .overwrite((chosen) => GENDERS.filter((gender) => chosen.includes(gender))),
  home: placeSchema,
  job: lineSchema({ max: LIMITS.job, tooShort: t('member.invalid.job') }),
  education: lineSchema({ max: LIMITS.education, tooShort: t('member.invalid.education') }),
  about: paragraphsSchema({ min: LIMITS.aboutMin, max: LIMITS.aboutMax }),
  prompts: z
    .array(promptAnswerSchema)
    .length(LIMITS.prompts, t('member.invalid.prompts'))
    .refine(
      (prompts) => allDifferent(prompts.map(({ q }) => q)),
      t('member.invalid.promptsRepeat'),
    ),
  photoKeys: z
    .array(idSchema)
    .min(LIMITS.photosMin, t('member.invalid.photosFew', { min: LIMITS.photosMin }))
    .max(LIMITS.photosMax, t('member.invalid.photosMany', { max: LIMITS.photosMax }))
    .refine(allDifferent, t('member.invalid.photosRepeat')),
});

export type ProfileForm = z.output<typeof profileFormSchema>;

/** The birthdate's rules that depend on the person's own date, `YYYY-MM-DD`. */
export function adultBirthdateSchema(today: string) {
  return profileFormSchema.shape.birthdate
    .refine(
      (date) => date <= today && ageOn(date, today) <= OLDEST_AGE,
      t('member.invalid.birthYear'),
    )
    .refine(
      (date) => ageOn(date, today) >= ADULT_AGE,
      t('member.invalid.underage', { age: ADULT_AGE }),
    );
}

/** Any of the application's answers. One that is left out stays as it is. */
export const profileEditSchema = profileFormSchema
  .extend({
    pronouns: profileFormSchema.shape.pronouns.unwrap(),
    genderWords: profileFormSchema.shape.genderWords.unwrap(),
  })
  .partial();
