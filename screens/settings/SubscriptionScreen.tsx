import Crown from 'lucide-react-native/icons/crown';
import { Comparison } from '@/components/billing/Comparison';
import { PlanActions } from '@/components/billing/PlanActions';
import { PlanSummary } from '@/components/billing/PlanSummary';
import { PlanWarning } from '@/components/billing/PlanWarning';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function SubscriptionScreen() {
  const me = useMe();
  return (
    <Screen
      scroll
      header={<Header title={t('billing.subscription.title')} back="/settings" />}
      footer={
        <Button
          icon={Crown}
          variant={me.tier === 'vip' ? 'secondary' : 'primary'}
          label={t(`billing.subscription.choose.${me.tier}`)}
          onPress={() => openPaywall('upgrade')}
        />
      }
    >
      <PlanSummary />
      <PlanWarning />
      <PlanActions />
      <Comparison chosen={me.tier} />
      <Text variant="caption" tone="muted" align="center">
        {t('billing.subscription.oneAccount')}
      </Text>
    </Screen>
  );
}
