import type { Place, Point } from '../geo';
import type { Filters } from '../discover/filters';
import type { Intentions } from '../intentions/intentions';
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
  intentions: Intentions;
}

export const CHANGE_KINDS = ['name', 'birthdate', 'photo'] as const;

/** A member's new first name, birthdate or photo key, which the committee sees before anyone else. */
export interface Change {
  kind: (typeof CHANGE_KINDS)[number];
  value: string;
}

/** What editing leaves on a member's profile. None of it reaches the listing. */
interface Edits {
  pending?: Change[];
  /** The member's place in the committee's queue, or null when nothing waits. */
  pendingSince?: number | null;
  /** The photos as their owner arranged them, those in review included. */
  photoOrder?: string[];
  /** Kept until the member dismisses them. */
  refusals?: (Change & { reason: string })[];
  /** Where the member last moved to, and when. */
  settled?: Point & { at: number };
}

/** `profiles/{uid}` */
export interface Profile extends ProfileContent, Filters, Edits {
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
  const { city, region, job, education, about, prompts, photoKeys, intentions } = profile;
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
    intentions,
  };
}

export function homeOf({ cityId, city, region, homeLat, homeLng }: Profile): Place {
  return { cityId, city, region, lat: homeLat, lng: homeLng };
}

export function homeFields({ cityId, city, region, lat, lng }: Place) {
  return { cityId, city, region, homeLat: lat, homeLng: lng };
}
