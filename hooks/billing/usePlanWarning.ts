import { longDate } from '@/components/billing/wording';
import { warningFor } from '@/domain/billing/warning';
import { useMe } from '@/hooks/session/useMe';
import { useNow } from '@/hooks/session/useNow';

export function usePlanWarning() {
  const me = useMe();
  return warningFor(me, useNow(me.entitlement?.expiresAt), longDate);
}
