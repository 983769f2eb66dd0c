import { confirm } from '@/components/ui/confirm';
import { isUnsent } from '@/domain/chat/outgoing';
import { t } from '@/i18n';
import { signOut } from '@/services/session';
import { findOutgoing } from '@/store/outbox';

/** Asks, then signs out. `PushListener` sees that, and frees the device's token. */
export function useSignOut(): () => Promise<void> {
  return async () => {
    const count = findOutgoing(isUnsent).length;
    const confirmed = await confirm({
      title: t('notifications.signOut.title'),
      message: t(`notifications.signOut.${count > 0 ? 'unsent' : 'message'}`, { count }),
      confirmLabel: t('notifications.signOut.confirm'),
    });
    if (confirmed) await signOut();
  };
}
