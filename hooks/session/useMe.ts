import { createContext, useContext, useMemo } from 'react';
import { tierAt, type Entitlement, type Tier } from '@/domain/billing/entitlement';
import type { User } from '@/domain/member/user';
import { useLiveDocument } from '@/hooks/server/useLive';
import { useSession } from '@/store/session';
import { useNow } from './useNow';

/** The signed-in person, live. The tier follows a lapse by the clock. */
export interface Me {
  id: string;
  user: User;
  entitlement: Entitlement | null;
  tier: Tier;
}

export const MeContext = createContext<Me | null>(null);

/** Null when nobody is signed in. */
export const useVisitor = () => useContext(MeContext);

export function useMe(): Me {
  const me = useVisitor();
  if (!me) throw new Error('This screen must be behind a sign-in guard');
  return me;
}

/** One of the signed-in person's own documents, live and kept on the device. */
export function useOwnDocument<Data>(
  collection: 'users' | 'profiles' | 'entitlements' | 'dailyCounters' | 'drafts' | 'preferences',
) {
  const userId = useSession((session) => session.userId);
  return useLiveDocument<Data>(userId ? `${collection}/${userId}` : null, { keep: 'always' });
}

/** Loads the value of `MeContext`. */
export function useAccount() {
  const userQuery = useOwnDocument<User>('users');
  const entitlementQuery = useOwnDocument<Entitlement>('entitlements');
  const [user, entitlement] = [userQuery.data, entitlementQuery.data];
  const tier = tierAt(entitlement ?? null, useNow(entitlement?.expiresAt));
  const me = useMemo(
    () =>
      user && user.deletedAt === null && entitlement !== undefined
        ? { id: user.id, user, entitlement, tier }
        : null,
    [user, entitlement, tier],
  );
  return {
    me,
    isGone: user === null || Boolean(user?.deletedAt),
    error: userQuery.error ?? entitlementQuery.error,
  };
}
