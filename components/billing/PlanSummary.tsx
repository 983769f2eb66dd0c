import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { outlookOf, planName } from '@/components/billing/wording';
import type { Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { space, themes } from '@/constants/theme';
import { usePlan } from '@/hooks/billing/usePlan';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function PlanSummary({ action }: { action?: Action }) {
  const me = useMe();
  const plan = usePlan();
  return (
    <ThemeScope name="plum">
      <Card onPress={action?.onPress} style={styles.card}>
        <Icon icon={Crown} size={26} tone="gold" />
        <View style={styles.words}>
          <Text variant="bodyStrong">{plan ? planName(plan) : t('billing.freePlan')}</Text>
          <Text variant="caption" tone="muted">
            {outlookOf(me)}
          </Text>
        </View>
        {action && (
          <Text variant="captionStrong" tone="gold">
            {action.label}
          </Text>
        )}
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: themes.plum.colors.background,
  },
  words: { flex: 1 },
});
