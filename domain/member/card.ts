import { wholeKm } from '../geo';
import type { PhotoRef } from '../photos';
import { shownAge, utcDate } from '../profile/age';
import type { ProfileContent } from '../profile/profile';
import { positionAt, visitAt, type Listing } from './listing';

export const CARDS_PER_CALL = 50;

type Shown =
  | 'firstName'
  | 'gender'
  | 'pronouns'
  | 'genderWords'
  | 'city'
  | 'job'
  | 'education'
  | 'about'
  | 'prompts';

/** All that one member ever learns of another. It has no birthdate, phone or coordinates. */
export interface Card extends Pick<ProfileContent, Shown> {
  id: string;
  age: number;
  /** Null on a person's own card. */
  km: number | null;
  /** The other city that the member is browsing. */
  visiting: string | null;
  photos: PhotoRef[];
}

/** A card with nothing that depends on a viewer, as in a preview. */
export function plainCard(id: string, content: ProfileContent, now: number): Card {
  const { firstName, gender, pronouns, genderWords, city, job, education, about, prompts } =
    content;
  return {
    id,
    firstName,
    gender,
    pronouns,
    genderWords,
    city,
    job,
    education,
    about,
    prompts,
    age: shownAge(content.birthdate, utcDate(now)),
    km: null,
    visiting: null,
    photos: content.photoKeys.map((key) => ({ key })),
  };
}

/** Another city replaces a member's home in Discover only. */
export function cardFor(
  viewer: Listing,
  target: Listing,
  now: number,
  { inDiscover = false } = {},
): Card {
  const card = plainCard(target.id, target, now);
  if (viewer.id === target.id) return card;
  if (!inDiscover) return { ...card, km: wholeKm(viewer.home, target.home) };
  const km = wholeKm(positionAt(viewer, now), positionAt(target, now));
  return { ...card, km, visiting: visitAt(target, now)?.city ?? null };
}
