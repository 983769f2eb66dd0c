import { useLocalSearchParams } from 'expo-router';
import { Paywall } from '@/components/billing/Paywall';
import { PAYWALL_REASONS } from '@/domain/billing/paywall';
import { usePaywallExit } from '@/hooks/billing/usePaywallExit';

export function PaywallScreen() {
  const params = useLocalSearchParams();
  const reason = PAYWALL_REASONS.find((known) => known === params.reason) ?? 'upgrade';
  return <Paywall reason={reason} onClose={usePaywallExit(reason)} />;
}
