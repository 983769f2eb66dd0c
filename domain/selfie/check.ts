import { refuse } from '../errors';
import type { User } from '../member/user';
import { DAY, HOUR, MINUTE } from '../time';

export const POSES = [
  'wave',
  'thumbUp',
  'fist',
  'pointUp',
  'head',
  'ear',
  'chin',
  'heart',
] as const;
export type Pose = (typeof POSES)[number];

const POSE_MINUTES = 15;
const POSES_A_DAY = 3;

/** A person's latest try for the Verified badge. It lives on their user. */
export interface SelfieCheck {
  pose: Pose;
  drawnAt: number;
  /** When the day's other poses were drawn. */
  earlierDraws: number[];
  /** The selfie that was sent for this pose. Its file is erased once it leaves the queue. */
  photoKey: string | null;
  refusal: string | null;
}

export const poseExpiry = ({ drawnAt }: SelfieCheck) => drawnAt + POSE_MINUTES * MINUTE;

export const minutesLeft = (check: SelfieCheck, now: number) =>
  Math.min(POSE_MINUTES, Math.ceil((poseExpiry(check) - now) / MINUTE));

/** The check whose pose may still be answered, if there is one. */
export function openCheck(check: SelfieCheck | null, now: number): SelfieCheck | null {
  return check && !check.photoKey && now < poseExpiry(check) ? check : null;
}

/** A pose stands until it expires, and a day has few, so nobody can fish for one they have a photo of. */
export function drawPose(user: User, pose: Pose, now: number): User {
  if (user.verified || user.selfieSentAt || openCheck(user.selfie, now)) return user;
  const draws = user.selfie ? [...user.selfie.earlierDraws, user.selfie.drawnAt] : [];
  const earlierDraws = draws.filter((at) => now < at + DAY);
  if (earlierDraws.length >= POSES_A_DAY) {
    const count = Math.ceil((Math.min(...earlierDraws) + DAY - now) / HOUR);
    refuse('outOfPoses', { limit: POSES_A_DAY, count });
  }
  return { ...user, selfie: { pose, drawnAt: now, earlierDraws, photoKey: null, refusal: null } };
}

export function sendSelfie(
  user: User,
  photo: { key: string; createdAt: number },
  now: number,
): User {
  if (user.selfie?.photoKey === photo.key) return user;
  const check = openCheck(user.selfie, now);
  if (!check || photo.createdAt < check.drawnAt) refuse('poseExpired');
  return { ...user, selfie: { ...check, photoKey: photo.key }, selfieSentAt: now };
}

export function selfieStage({ verified, selfie, selfieSentAt }: User) {
  if (verified) return 'verified';
  if (selfieSentAt) return 'waiting';
  if (selfie && !selfie.photoKey) return 'unanswered';
  return selfie?.refusal ? 'refused' : 'start';
}

export const waitingSelfie = (user: User) => (user.selfieSentAt && user.selfie?.photoKey) || null;
