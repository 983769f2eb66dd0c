import { StyleSheet } from 'react-native';
import { periodName, priceOf } from '@/components/billing/wording';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Offer } from '@/hooks/billing/useOffers';
import { usePlan } from '@/hooks/billing/usePlan';
import { t } from '@/i18n';

interface PeriodCardProps {
  offer: Offer;
  /** The same tier by the month, which a saving is measured against. */
  monthly: Offer | undefined;
  checked: boolean;
  onPress: () => void;
}

function savingOf({ price, months }: Offer, monthly: Offer | undefined) {
  const percent = monthly ? Math.floor(100 - (100 * price) / months / monthly.price) : 0;
  return percent > 0 ? t('billing.paywall.saving', { percent }) : null;
}

export function PeriodCard({ offer, monthly, checked, onPress }: PeriodCardProps) {
  const note =
    usePlan()?.id === offer.id ? t('billing.paywall.yourPlan') : savingOf(offer, monthly);
  return (
    <Card
      role="radio"
      aria-checked={checked}
      highlighted={checked}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="captionStrong">{periodName(offer)}</Text>
      <Text variant="heading">{priceOf(offer)}</Text>
      <Text variant="small" tone="muted" align="center">
        {t('billing.paywall.perMonth', { price: priceOf(offer, offer.months) })}
      </Text>
      {note && <Pill label={note} tone={checked ? 'primary' : 'neutral'} style={styles.note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: 20,
    paddingBottom: space.md,
  },
  note: { position: 'absolute', top: -14 },
});
