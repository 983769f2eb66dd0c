import { IncognitoNotices } from '@/components/incognito/IncognitoNotices';
import { useStoreTransactions } from '@/hooks/billing/useStoreTransactions';
import { useOwnDocument } from '@/hooks/session/useMe';

/** Follows a member's plan on every screen. */
export function PlanWatcher() {
  useStoreTransactions();
  // The copy on the device may be from before a renewal, and must raise no false alarm.
  const { isFetchedAfterMount, isError } = useOwnDocument('entitlements');
  return isFetchedAfterMount && !isError ? <IncognitoNotices /> : null;
}
