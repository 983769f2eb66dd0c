import { wholeKm } from '../geo';
import { commonGround, type Traits } from '../intentions/traits';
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
  | 'prompts'
  | 'intentions';

/** All that one member ever learns of another. It has no birthdate, phone or coordinates. */
export interface Card extends Pick<ProfileContent, Shown> {
  id: string;
  age: number;
  /** Null on a person's own card. */
  km: number | null;
  /** The other city that the member is browsing. */
  visiting: string | null;
  /** What the member and the viewer have in common. Null on a person's own card. */
  shared: Traits | null;
  verified: boolean;
  photos: PhotoRef[];
}

/** A card with nothing that depends on a viewer, as in a preview. */
export function plainCard(
  id: string,
  content: ProfileContent & { verified?: boolean },
  now: number,
): Card {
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
    intentions: content.intentions,
    age: shownAge(content.birthdate, utcDate(now)),
    km: null,
    visiting: null,
    shared: null,
    verified: content.verified ?? false,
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
  const plain = plainCard(target.id, target, now);
  if (viewer.id === target.id) return plain;
  const card = { ...plain, shared: commonGround(viewer, target) };
  if (!inDiscover) return { ...card, km: wholeKm(viewer.home, target.home) };
  const km = wholeKm(positionAt(viewer, now), positionAt(target, now));
  return { ...card, km, visiting: visitAt(target, now)?.city ?? null };
}
