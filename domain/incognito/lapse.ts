import { heldUntil, tierAt } from '../billing/entitlement';
import type { Member } from '../member/listing';
import type { User } from '../member/user';

/** A pause that only stood in for incognito ends when incognito is back. */
export function incognitoAgain(user: User): User {
  const pausedBy = user.pausedBy === 'lapse' ? null : user.pausedBy;
  return { ...user, incognito: true, incognitoLapse: null, pausedBy };
}

/**
 * Turns incognito off once VIP has stopped, and pauses a member who asked for that. Both are undone
 * only when the store turns out to have covered that moment, as with a renewal whose event came late.
 */
export function settleIncognito(before: Member, after: Member, now: number): User {
  const { user, entitlement } = after;
  const isVip = (member: Member) => tierAt(member.entitlement, now) === 'vip';
  const hasStopped = !isVip(after) || (before.user.incognito && !isVip(before));
  const endsNow = user.incognito && hasStopped;
  const lapse = endsNow
    ? { at: Math.min(now, heldUntil(before.entitlement, 'vip')), seen: false }
    : user.incognitoLapse;
  if (!lapse) return user;

  const wasCovered = isVip(after) && (entitlement?.periodStartedAt ?? Infinity) <= lapse.at;
  if (wasCovered) return incognitoAgain(user);
  const pausedBy = user.pausedBy ?? (endsNow && user.pauseOnLapse ? 'lapse' : null);
  return { ...user, incognito: false, incognitoLapse: lapse, pausedBy };
}
