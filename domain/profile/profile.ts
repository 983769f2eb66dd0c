import type { Place } from '../geo';
import type { Filters } from '../discover/filters';
import type { PromptId } from './prompts';

export const GENDERS = ['woman', 'man', 'nonbinary'] as const;
export type Gender = (typeof GENDERS)[number];

export const PROFILE_LIMITS = {
  name: 40,
  pronouns: 30,
  genderWords: 40,
  job: 60,
  education: 80,
  aboutMin: 80,
  aboutMax: 500,
  prompts: 3,
  answer: 250,
  photosMin: 2,
  photosMax: 6,
} as const;

export interface PromptAnswer {
  q: PromptId;
  a: string;
}

/** What a person tells about themselves, and the committee reviews. */
export interface ProfileContent {
  firstName: string;
  /** `YYYY-MM-DD`, with no time zone. */
  birthdate: string;
  gender: Gender;
  pronouns: string;
  genderWords: string;
  interestedIn: Gender[];
  city: string;
  region: string;
  job: string;
  education: string;
  about: string;
  prompts: PromptAnswer[];
  photoKeys: string[];
}

/** `profiles/{uid}` */
export interface Profile extends ProfileContent, Filters {
  userId: string;
  cityId: number;
  homeLat: number;
  homeLng: number;
  overrideCity: string | null;
  overrideLat: number | null;
  overrideLng: number | null;
}

export function contentOf(profile: ProfileContent): ProfileContent {
  const { firstName, birthdate, gender, pronouns, genderWords, interestedIn } = profile;
  const { city, region, job, education, about, prompts, photoKeys } = profile;
  return {
    firstName,
    birthdate,
    gender,
    pronouns,
    genderWords,
    interestedIn,
    city,
    region,
    job,
    education,
    about,
    prompts,
    photoKeys,
  };
}

export function homeOf({ cityId, city, region, homeLat, homeLng }: Profile): Place {
  return { cityId, city, region, lat: homeLat, lng: homeLng };
}

export function homeFields({ cityId, city, region, lat, lng }: Place) {
  return { cityId, city, region, homeLat: lat, homeLng: lng };
}
