import { planOf } from '@/domain/billing/plans';
import { useMe } from '@/hooks/session/useMe';

/** The plan that the member holds now, if any. */
export function usePlan() {
  const { tier, entitlement } = useMe();
  return tier === 'free' ? undefined : planOf(entitlement?.productId);
}
