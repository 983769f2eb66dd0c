import type { User } from '../member/user';
import { lengthOf } from '../text';
import { asProposed } from './changes';
import type { Profile } from './profile';

export const STRONG = { interests: 3, photos: 4, about: 160 } as const;

// The ten answers that everyone gives are half of the meter.
const SUBMITTED_PERCENT = 50;

export type StrengthStep = ReturnType<typeof strengthOf>['steps'][number];

/** Advice for its owner alone: nothing is ranked, queued or decided by it. */
export function strengthOf(user: User, profile: Profile) {
  const { intentions, photoKeys, about } = asProposed(profile);
  const steps = [
    { name: 'intentions', done: intentions.goal !== null },
    { name: 'interests', done: intentions.interests.length >= STRONG.interests },
    { name: 'selfie', done: user.verified || user.selfieSentAt !== null },
    { name: 'photos', done: photoKeys.length >= STRONG.photos },
    { name: 'about', done: lengthOf(about) >= STRONG.about },
  ] as const;
  const left = steps.filter(({ done }) => !done);
  const percent = 100 - ((100 - SUBMITTED_PERCENT) * left.length) / steps.length;
  return { steps, next: left[0], percent };
}
