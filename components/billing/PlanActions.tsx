import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import { StoreProblem } from '@/components/billing/StoreProblem';
import { everyPeriod, priceOf } from '@/components/billing/wording';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { useOffers } from '@/hooks/billing/useOffers';
import { usePlan } from '@/hooks/billing/usePlan';
import { t } from '@/i18n';

export function PlanActions() {
  const plan = usePlan();
  const offer = useOffers().data?.find(({ id }) => id === plan?.id);
  const { start, running, error } = useCheckout();
  return (
    <>
      <ListGroup>
        {offer && (
          <ListRow
            icon={Receipt}
            title={t('billing.subscription.price', {
              price: priceOf(offer),
              every: everyPeriod(offer),
            })}
            subtitle={t('billing.subscription.priceHint')}
          />
        )}
        <ListRow
          icon={Store}
          title={t('billing.manageInStore')}
          subtitle={t('billing.subscription.manageHint')}
          onPress={() => start('manage')}
        />
        <ListRow
          icon={RefreshCw}
          title={t('billing.subscription.restore')}
          subtitle={t('billing.subscription.restoreHint')}
          trailing={running === 'restore' && <Spinner />}
          chevron={false}
          onPress={() => start('restore')}
        />
      </ListGroup>
      <StoreProblem error={error} />
    </>
  );
}
