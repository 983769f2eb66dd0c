import { PROFILE_LIMITS, type Change, type Profile, type ProfileContent } from './profile';

type ProfileEdit = Partial<Omit<ProfileContent, 'city' | 'region'>>;

const REFUSALS_KEPT = 8;

export const isSameChange = (a: Change, b: Change) => a.kind === b.kind && a.value === b.value;

/** The parts of a profile that need the committee's approval. */
export function reviewedParts({ firstName, birthdate, photoKeys }: ProfileContent): Change[] {
  return [
    { kind: 'name', value: firstName },
    { kind: 'birthdate', value: birthdate },
    ...photoKeys.map((value) => ({ kind: 'photo' as const, value })),
  ];
}

const pendingValues = ({ pending = [] }: Profile, kind: Change['kind']) =>
  pending.filter((change) => change.kind === kind).map(({ value }) => value);

/** Every photo that the profile holds, approved or not. */
export const heldPhotoKeys = (profile: Profile) => [
  ...profile.photoKeys,
  ...pendingValues(profile, 'photo'),
];

/** The profile as its owner sees it: as if all that waits were approved. */
export function asProposed(profile: Profile): Profile {
  const { firstName, birthdate, photoKeys, photoOrder = [] } = profile;
  const held = heldPhotoKeys(profile);
  return {
    ...profile,
    firstName: pendingValues(profile, 'name')[0] ?? firstName,
    birthdate: pendingValues(profile, 'birthdate')[0] ?? birthdate,
    photoKeys:
      held.length > photoKeys.length ? photoOrder.filter((key) => held.includes(key)) : photoKeys,
  };
}

/** The approved photos in the owner's order. A removed one stays only while two are needed. */
function shownPhotos(approved: string[], order: string[]): string[] {
  const kept = order.filter((key) => approved.includes(key));
  const removed = approved.filter((key) => !kept.includes(key));
  return [...kept, ...removed].slice(0, Math.max(kept.length, PROFILE_LIMITS.photosMin));
}

/** Applies what needs no review, and leaves the rest waiting. Undoing a change withdraws it. */
export function applyEdit(profile: Profile, edit: ProfileEdit, now: number): Profile {
  const proposed = { ...asProposed(profile), ...edit };
  const approved = reviewedParts(profile);
  const pending = reviewedParts(proposed).filter(
    (part) => !approved.some((known) => isSameChange(known, part)),
  );
  return {
    ...proposed,
    firstName: profile.firstName,
    birthdate: profile.birthdate,
    photoKeys: shownPhotos(profile.photoKeys, proposed.photoKeys),
    photoOrder: proposed.photoKeys,
    pending,
    pendingSince: pending.length > 0 ? (profile.pendingSince ?? now) : null,
  };
}

function decided(profile: Profile, change: Change): Profile {
  const pending = (profile.pending ?? []).filter((other) => !isSameChange(other, change));
  return { ...profile, pending, ...(pending.length === 0 && { pendingSince: null }) };
}

export function approveChange(profile: Profile, change: Change): Profile {
  const { photoKeys, photoOrder = [] } = profile;
  const effects = {
    name: { firstName: change.value },
    birthdate: { birthdate: change.value },
    photo: { photoKeys: shownPhotos([...photoKeys, change.value], photoOrder) },
  };
  return { ...decided(profile, change), ...effects[change.kind] };
}

export function refuseChange(profile: Profile, change: Change, reason: string): Profile {
  const earlier = (profile.refusals ?? []).filter((other) => !isSameChange(other, change));
  const refusals = [...earlier, { ...change, reason }].slice(-REFUSALS_KEPT);
  return { ...decided(profile, change), refusals };
}
