import { refuse } from '../errors';
import { DAY } from '../time';
import type { Status, User } from './user';

const MOVES: Record<Status, readonly Status[]> = {
  draft: ['waitlisted'],
  waitlisted: ['accepted', 'rejected', 'changes_requested'],
  changes_requested: ['waitlisted'],
  accepted: ['removed'],
  rejected: [],
  removed: [],
};

export const CLOSED_PROFILE_KEPT_FOR = 30 * DAY;

export const isClosed = (status: Status) => status === 'rejected' || status === 'removed';
export const isApplying = (status: Status) => status !== 'accepted' && !isClosed(status);

export function moveStatus(
  user: User,
  status: Status,
  now: number,
  note: string | null = null,
): User {
  if (!MOVES[user.status].includes(status)) refuse('statusChanged');
  const dates =
    status === 'waitlisted' ? { submittedAt: now, decidedAt: null } : { decidedAt: now };
  const purgeAt = isClosed(status) ? now + CLOSED_PROFILE_KEPT_FOR : null;
  return { ...user, ...dates, status, note, purgeAt };
}
