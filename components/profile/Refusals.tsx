import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/domain/profile/profile';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

/** The changes that the committee turned down, and why. */
export function Refusals({ profile: { refusals = [] } }: { profile: Profile }) {
  const dismiss = useChange('profile.dismissRefusals');
  if (refusals.length === 0) return null;
  return (
    <Card role="status">
      <Text variant="overline" tone="gold">
        {t('status.note')}
      </Text>
      {refusals.map(({ kind, value, reason }) => (
        <View key={value}>
          <Text variant="bodyStrong">{t(`profile.refused.${kind}`)}</Text>
          <Text selectable>{reason}</Text>
        </View>
      ))}
      <Button
        variant="secondary"
        size="small"
        label={t('profile.refused.dismiss')}
        loading={dismiss.isPending}
        onPress={() => dismiss.mutate({})}
      />
    </Card>
  );
}
