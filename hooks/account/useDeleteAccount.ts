import { confirm } from '@/components/ui/confirm';
import { planAtStake } from '@/domain/account/deletion';
import { showError, useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { signOut } from '@/services/session';
import { useDeletion } from '@/store/deletion';

export function useDeleteAccount() {
  const plan = planAtStake(useMe());
  const { mutate, isPending } = useChange('account.delete', {
    onSuccess: signOut,
    onError(error) {
      useDeletion.setState({ farewell: null });
      showError(error);
    },
  });

  async function ask() {
    const question = plan ? 'plan' : 'confirm';
    const tier = t(`common.tiers.${plan?.tier ?? 'free'}`);
    const confirmed = await confirm({
      title: t(`account.delete.${question}.title`, { tier }),
      message: t(`account.delete.${question}.message`),
      confirmLabel: t(`account.delete.${question}.confirm`),
      cancelLabel: t('account.delete.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    // Set first, because the account's listener may sign the person out before the reply comes.
    useDeletion.setState({ farewell: { hadPlan: plan !== null } });
    mutate({ forfeitsPlan: plan !== null });
  }

  return { plan, ask, busy: isPending };
}
