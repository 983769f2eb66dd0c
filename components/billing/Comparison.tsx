import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { tierName } from '@/components/billing/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { includesTier, TIERS, type Tier } from '@/domain/billing/entitlement';
import { FREE_ALLOWANCE } from '@/domain/member/allowance';
import { makeStyles } from '@/hooks/ui/makeStyles';
import type { Tone } from '@/hooks/ui/useToneColor';
import { t } from '@/i18n';

const FEATURES = [
  { name: 'likes', from: 'deluxe', free: FREE_ALLOWANCE.likesUsed },
  { name: 'directMessages', from: 'deluxe', free: FREE_ALLOWANCE.dmsUsed },
  { name: 'likesYou', from: 'deluxe' },
  { name: 'rewind', from: 'deluxe' },
  { name: 'city', from: 'deluxe' },
  { name: 'incognito', from: 'vip' },
  { name: 'lounge', from: 'vip' },
] as const;

// Three columns share the width, so their text grows less than the rest.
const IN_COLUMN = { align: 'center', maxFontSizeMultiplier: 1.2 } as const;

interface MarkProps {
  feature: (typeof FEATURES)[number];
  tier: Tier;
  tone: Tone;
}

function Mark({ feature, tier, tone }: MarkProps) {
  const included = includesTier(tier, feature.from);
  if ('free' in feature) {
    return (
      <Text variant="caption" tone={tone} {...IN_COLUMN}>
        {included ? t('billing.comparison.noLimit') : feature.free}
      </Text>
    );
  }
  const verdict = included ? 'included' : 'notIncluded';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`billing.comparison.${verdict}`, { tier: tierName(tier) })}
    >
      <Icon icon={included ? Check : Minus} size={included ? 18 : 12} tone={tone} />
    </View>
  );
}

export function Comparison({ chosen }: { chosen: Tier }) {
  const styles = useStyles();
  const toneOf = (tier: Tier) => (tier === chosen ? 'gold' : 'muted');
  const cellOf = (tier: Tier) => [
    styles.cell,
    tier === 'free' && styles.narrow,
    tier === chosen && styles.chosen,
  ];

  return (
    <Card role="table" aria-label={t('billing.comparison.label')} style={styles.table}>
      <View role="row" style={styles.row}>
        <View role="cell" style={styles.name} />
        {TIERS.map((tier) => (
          <View key={tier} role="columnheader" style={[cellOf(tier), styles.top]}>
            <Text variant="captionStrong" tone={toneOf(tier)} {...IN_COLUMN}>
              {tierName(tier)}
            </Text>
          </View>
        ))}
      </View>
      {FEATURES.map((feature) => (
        <View key={feature.name} role="row" style={styles.row}>
          <View role="rowheader" style={styles.name}>
            <Text variant="caption" maxFontSizeMultiplier={1.6}>
              {t(`billing.comparison.${feature.name}`)}
            </Text>
          </View>
          {TIERS.map((tier) => (
            <View
              key={tier}
              role="cell"
              style={[cellOf(tier), feature === FEATURES.at(-1) && styles.bottom]}
            >
              <Mark feature={feature} tier={tier} tone={toneOf(tier)} />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { gap: 0, padding: space.sm, paddingLeft: 14 },
  row: { flexDirection: 'row', minHeight: 36 },
  name: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
  cell: { width: 64, alignItems: 'center', justifyContent: 'center' },
  narrow: { width: 42 },
  chosen: { backgroundColor: colors.surfaceAlt },
  top: { borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm },
  bottom: { borderBottomLeftRadius: radius.sm, borderBottomRightRadius: radius.sm },
}));
