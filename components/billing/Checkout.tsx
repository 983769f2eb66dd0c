import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PeriodCard } from '@/components/billing/PeriodCard';
import { StoreProblem } from '@/components/billing/StoreProblem';
import { everyPeriod, longDate, priceOf, tierName } from '@/components/billing/wording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { changeBetween } from '@/domain/billing/plans';
import { useCheckout } from '@/hooks/billing/useCheckout';
import type { Offer } from '@/hooks/billing/useOffers';
import { usePlan } from '@/hooks/billing/usePlan';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

const SUGGESTED_MONTHS = 3;
/** The width of window that three prices side by side need, for each of their characters. */
const WIDTH_PER_CHARACTER = 45;

interface CheckoutProps {
  /** One tier's. */
  offers: Offer[];
  onSwitched?: () => void;
}

export function Checkout({ offers, onSwitched }: CheckoutProps) {
  const { entitlement } = useMe();
  const held = usePlan();
  const { width, fontScale } = useWindowDimensions();
  const { start, running, error } = useCheckout(onSwitched);
  const [months, setMonths] = useState(held?.months ?? SUGGESTED_MONTHS);
  const lasting = (count: number) => offers.find((offer) => offer.months === count);
  const chosen = lasting(months) ?? offers[0];
  if (!chosen) return <Banner message={t('errors.nothingOnSale')} />;

  const fitsRow = offers.every(
    (offer) => priceOf(offer).length * WIDTH_PER_CHARACTER * fontScale <= width,
  );
  const change = changeBetween(held, chosen);
  const starts = t(`billing.paywall.starts.${change}`, {
    every: everyPeriod(chosen),
    date: entitlement ? longDate(entitlement.expiresAt) : '',
  });

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('billing.paywall.period')}
        style={[styles.periods, fitsRow && styles.row]}
      >
        {offers.map((offer) => (
          <PeriodCard
            key={offer.id}
            offer={offer}
            monthly={lasting(1)}
            checked={offer === chosen}
            onPress={() => setMonths(offer.months)}
          />
        ))}
      </View>
      <View style={styles.foot}>
        <StoreProblem error={error} />
        {change === 'none' ? (
          <Button
            variant="secondary"
            label={t('billing.manageInStore')}
            onPress={() => start('manage')}
          />
        ) : (
          <Button
            icon={Crown}
            label={t(`billing.paywall.buy.${change}`, {
              tier: tierName(chosen.tier),
              price: priceOf(chosen),
            })}
            loading={typeof running === 'object'}
            onPress={() => start(chosen)}
          />
        )}
        <Text variant="small" tone="muted" align="center">
          {t('billing.paywall.smallPrint', { starts })}
        </Text>
        <View style={styles.links}>
          <TextButton
            label={t('billing.paywall.restore')}
            disabled={running === 'restore'}
            onPress={() => start('restore')}
          />
          {(['terms', 'privacy'] as const).map((page) => (
            <TextButton
              key={page}
              role="link"
              label={t(`billing.paywall.${page}`)}
              onPress={() => router.push(`/about/${page}`)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  periods: { columnGap: space.sm, rowGap: space.xl, marginTop: space.md },
  row: { flexDirection: 'row' },
  foot: { gap: space.sm, marginTop: 'auto' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    marginVertical: -space.sm,
  },
});
