import type { ErrorCode } from '@/i18n';
import { includesTier, type Tier } from '../billing/entitlement';
import { isApplying } from './status';
import type { User } from './user';

/** Who may call an operation or open a screen. */
export type Access =
  'signedIn' | 'applicant' | 'member' | 'deluxe' | 'vip' | 'moderator' | 'reviewer';

export interface Standing {
  user: Pick<User, 'status' | 'role'>;
  tier: Tier;
}

/** Why this person is kept out, or null if they are let in. */
export function denialOf({ user, tier }: Standing, access: Access): ErrorCode | null {
  switch (access) {
    case 'signedIn':
      return null;
    case 'applicant':
      return isApplying(user.status) ? null : 'forbidden';
    case 'moderator':
      return user.role ? null : 'forbidden';
    case 'reviewer':
      return user.role === 'reviewer' ? null : 'forbidden';
    default:
      if (user.status !== 'accepted') return 'forbidden';
      if (access === 'member' || includesTier(tier, access)) return null;
      return access === 'vip' ? 'needsVip' : 'needsDeluxe';
  }
}

export const hasAccess = (standing: Standing, access: Access) =>
  denialOf(standing, access) === null;
