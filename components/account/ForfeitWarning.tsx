import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { radius, space } from '@/constants/theme';
import type { PaidTier } from '@/domain/billing/entitlement';
import { showError } from '@/hooks/server/useChange';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';
import { askStore } from '@/services/providers/billing';

export function ForfeitWarning({ tier }: { tier: PaidTier }) {
  const styles = useStyles();
  return (
    <View style={styles.warning}>
      <Icon icon={Crown} size={22} tone="gold" />
      <View style={styles.words}>
        <Text variant="bodyStrong">
          {t('account.delete.plan.title', { tier: t(`common.tiers.${tier}`) })}
        </Text>
        <Text variant="caption">{t('account.delete.plan.message')}</Text>
        <TextButton
          tone="gold"
          label={t('billing.manageInStore')}
          onPress={() => askStore((store) => store.manage()).catch(showError)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  warning: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.goldTint,
  },
  words: { flex: 1, alignItems: 'flex-start' },
}));
