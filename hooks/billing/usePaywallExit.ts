import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { includesTier } from '@/domain/billing/entitlement';
import { tierNeeded, type PaywallReason } from '@/domain/billing/paywall';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { answerPaywall } from './openPaywall';

/** Leaves the paywall as soon as the member's tier rises, by whatever path, and answers whoever opened it. */
export function usePaywallExit(reason: PaywallReason): () => void {
  const { tier } = useMe();
  const goBack = useGoBack('/');
  const [lowest, setLowest] = useState(tier);
  if (!includesTier(tier, lowest)) setLowest(tier);
  const hasRisen = !includesTier(lowest, tier);
  const unlocked = includesTier(tier, tierNeeded(reason, lowest));

  const latest = useRef({ goBack, unlocked });
  useEffect(() => {
    latest.current = { goBack, unlocked };
  });
  useEffect(() => () => answerPaywall(latest.current.unlocked), []);
  useFocusEffect(
    useCallback(() => {
      if (hasRisen) latest.current.goBack();
    }, [hasRisen]),
  );
  return goBack;
}
