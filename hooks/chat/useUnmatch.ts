import { router } from 'expo-router';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

export const leaveChat = () => router.dismissTo('/matches');

/** Asks, then ends the match. */
export function useUnmatch(matchId: string, name: string): () => Promise<void> {
  const unmatch = useChange('chat.unmatch', {
    onSuccess() {
      leaveChat();
      toast(t('chat.unmatch.done', { name }));
    },
  });
  return async () => {
    const confirmed = await confirm({
      title: t('chat.unmatch.title', { name }),
      message: t('chat.unmatch.message'),
      confirmLabel: t('chat.unmatch.action'),
      destructive: true,
    });
    if (confirmed) unmatch.mutate({ matchId });
  };
}
