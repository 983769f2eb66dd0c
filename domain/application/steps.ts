import type { Answers } from './draft';

/** The application's steps in order, and the answers that each one takes. */
export const STEP_FIELDS = {
  name: ['firstName'],
  birthdate: ['birthdate'],
  gender: ['gender', 'pronouns', 'genderWords'],
  seeking: ['interestedIn'],
  city: ['home'],
  job: ['job'],
  education: ['education'],
  about: ['about'],
  prompts: ['prompts'],
  photos: ['photoKeys'],
} as const satisfies Record<string, (keyof Answers)[]>;

export type Step = keyof typeof STEP_FIELDS;
export const STEPS = Object.keys(STEP_FIELDS) as Step[];

export const isStep = (name: unknown): name is Step => STEPS.some((step) => step === name);

/** What is wrong with an answer. `field` is a path, such as `prompts.1.a`. */
export interface Problem {
  field: string;
  reason: string;
}
