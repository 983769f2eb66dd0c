import type { Place } from '../geo';
import { contentOf, homeOf, type Profile, type ProfileContent } from '../profile/profile';

/** What the fields hold, valid or not. A birthdate's parts are as typed: `1995-6-`. */
export interface Answers extends Omit<ProfileContent, 'gender' | 'city' | 'region' | 'intentions'> {
  gender?: ProfileContent['gender'];
  home?: Place;
}

/** `drafts/{uid}`, written by its owner: the application so far. Only Submit makes it count. */
export interface Draft extends Partial<Answers> {
  /** The step to resume at, from 0. */
  step?: number;
}

export const NO_ANSWERS: Answers = {
  firstName: '',
  birthdate: '',
  pronouns: '',
  genderWords: '',
  interestedIn: [],
  job: '',
  education: '',
  about: '',
  prompts: [],
  photoKeys: [],
};

export function answersOf(profile: Profile): Answers {
  const { city, region, intentions, ...content } = contentOf(profile);
  return { ...content, home: homeOf(profile) };
}

export function paddedDate(typed: string): string {
  return typed.replace(/-(\d)\b/g, '-0$1');
}
