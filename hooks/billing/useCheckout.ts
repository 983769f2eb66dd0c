import { useMutation } from '@tanstack/react-query';
import { tierName } from '@/components/billing/wording';
import { toast } from '@/components/ui/toast';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';
import { askStore } from '@/services/providers/billing';
import { buyPlan, restorePlan } from '@/services/purchases';
import type { Offer } from './useOffers';

type Errand = Offer | 'restore' | 'manage';

function celebrate(message: string) {
  haptics.success();
  toast(message, { tone: 'success' });
}

/** Runs one errand at the store at a time: buying an offer, restoring or managing. */
export function useCheckout(onSwitched?: () => void) {
  const { id } = useMe();

  async function run(errand: Errand) {
    if (errand === 'manage') return askStore((store) => store.manage());
    if (errand === 'restore') {
      const { tier } = await restorePlan();
      return celebrate(t('billing.outcome.restored', { tier: tierName(tier) }));
    }
    const change = await buyPlan(id, errand.id);
    const outcome = change === 'switch' ? 'switched' : 'granted';
    celebrate(t(`billing.outcome.${outcome}`, { tier: tierName(errand.tier) }));
    return change;
  }

  const { mutate, isPending, variables, error } = useMutation({ mutationFn: run });
  return {
    start(errand: Errand) {
      if (isPending) return;
      mutate(errand, { onSuccess: (change) => change === 'switch' && onSwitched?.() });
    },
    running: isPending ? variables : undefined,
    error,
  };
}
