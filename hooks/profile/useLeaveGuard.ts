import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/components/ui/confirm';
import { t } from '@/i18n';

/** Asks before a screen is left with changes that are not saved. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const discards = await confirm({
      title: t('profile.discard.title'),
      confirmLabel: t('profile.discard.confirm'),
      cancelLabel: t('profile.discard.cancel'),
      destructive: true,
    });
    if (discards) navigation.dispatch(data.action);
  });
}
