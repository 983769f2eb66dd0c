import { heldUntil, tierAt } from '../billing/entitlement';
import type { Member } from '../member/listing';
import type { User } from '../member/user';

/**
 * Turns incognito off once VIP has stopped. It comes back by itself only when the store turns out
 * to have covered that moment, as with a renewal whose event came late.
 */
export function settleIncognito(before: Member, after: Member, now: number): User {
  const { user, entitlement } = after;
  const isVip = (member: Member) => tierAt(member.entitlement, now) === 'vip';
  const hasStopped = !isVip(after) || (before.user.incognito && !isVip(before));
  const lapse =
    user.incognito && hasStopped
      ? { at: Math.min(now, heldUntil(before.entitlement, 'vip')), seen: false }
      : user.incognitoLapse;
  if (!lapse) return user;

  const wasCovered = isVip(after) && (entitlement?.periodStartedAt ?? Infinity) <= lapse.at;
  return { ...user, incognito: wasCovered, incognitoLapse: wasCovered ? null : lapse };
}
