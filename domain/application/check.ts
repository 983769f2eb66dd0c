import type * as z from 'zod';
import { NO_INTENTIONS } from '../intentions/intentions';
import type { ProfileContent } from '../profile/profile';
import { adultBirthdateSchema, profileFormSchema, type ProfileForm } from '../profile/schema';
import { check, type Checked } from '../schemas';
import { paddedDate, type Answers } from './draft';
import { STEP_FIELDS, type Step } from './steps';

const schemaOn = (today: string) =>
  profileFormSchema.extend({ birthdate: adultBirthdateSchema(today) });

const checkAnswers = <Value>(schema: z.ZodType<Value>, answers: Answers) =>
  check(schema, { ...answers, birthdate: paddedDate(answers.birthdate) });

export const checkApplication = (answers: Answers, today: string) =>
  checkAnswers(schemaOn(today), answers);

export function checkStep(
  step: Step,
  answers: Answers,
  today: string,
): Checked<Partial<ProfileForm>> {
  const fields: { [Field in keyof ProfileForm]?: true } = Object.fromEntries(
    STEP_FIELDS[step].map((field) => [field, true]),
  );
  return checkAnswers(schemaOn(today).pick(fields), answers);
}

/** The profile that these answers would make, with however many photos. Null until the rest is valid. */
export function previewOf(
  answers: Answers,
  today: string,
  intentions = NO_INTENTIONS,
): ProfileContent | null {
  const { home, photoKeys } = answers;
  const checked = checkAnswers(schemaOn(today).omit({ photoKeys: true }), answers);
  return checked.ok && home ? { ...checked.value, ...home, photoKeys, intentions } : null;
}
