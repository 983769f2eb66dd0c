import { confirm } from '@/components/ui/confirm';
import { t } from '@/i18n';
import { signOut } from '@/services/session';

/** Asks, then signs out. `PushListener` sees that, and frees the device's token. */
export function useSignOut(): () => Promise<void> {
  return async () => {
    const confirmed = await confirm({
      title: t('notifications.signOut.title'),
      message: t('notifications.signOut.message'),
      confirmLabel: t('notifications.signOut.confirm'),
    });
    if (confirmed) await signOut();
  };
}
