import { router } from 'expo-router';
import { PlanSummary } from '@/components/billing/PlanSummary';
import { usePlan } from '@/hooks/billing/usePlan';
import { t } from '@/i18n';

export function PlanCard() {
  const label = t(usePlan() ? 'billing.manage' : 'billing.upgrade');
  return <PlanSummary action={{ label, onPress: () => router.push('/settings/subscription') }} />;
}
