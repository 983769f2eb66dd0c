import { useState } from 'react';
import { Checkout } from '@/components/billing/Checkout';
import { Comparison } from '@/components/billing/Comparison';
import { PaywallHeader } from '@/components/billing/PaywallHeader';
import { tierName } from '@/components/billing/wording';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { includesTier } from '@/domain/billing/entitlement';
import { tierNeeded, type PaywallReason } from '@/domain/billing/paywall';
import { PAID_TIERS } from '@/domain/billing/plans';
import { useOffers } from '@/hooks/billing/useOffers';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export interface PaywallProps {
  reason: PaywallReason;
  /** Left out where the paywall stands in for a locked tab. */
  onClose?: () => void;
}

export function Paywall({ reason, onClose }: PaywallProps) {
  const [tier, setTier] = useState(tierNeeded(reason, useMe().tier));
  const offers = useOffers();

  return (
    <Screen plum scroll header={<PaywallHeader reason={reason} onClose={onClose} />}>
      <Comparison chosen={tier} />
      <Segmented
        label={t('billing.paywall.tier')}
        options={PAID_TIERS.map((value) => ({ value, label: tierName(value) }))}
        value={tier}
        onChange={setTier}
      />
      {!includesTier(tier, tierNeeded(reason, 'free')) && (
        <Banner message={t('billing.paywall.fallsShort')} />
      )}
      <QueryState query={offers} skeleton={<Skeleton height={104} />}>
        {(all) => (
          <Checkout offers={all.filter((offer) => offer.tier === tier)} onSwitched={onClose} />
        )}
      </QueryState>
    </Screen>
  );
}
