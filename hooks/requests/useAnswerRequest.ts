import { confirm } from '@/components/ui/confirm';
import type { Card } from '@/domain/member/card';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { celebrateMatch } from '@/store/celebration';
import { dropFromDeck } from '@/store/deck';

export function useAnswerRequest(sender: Card, onDeclined?: () => void) {
  const accepting = useChange('requests.accept', {
    refreshes: ['members.cards'],
    onSuccess({ matchId }) {
      dropFromDeck(sender.id);
      celebrateMatch(sender, matchId);
    },
  });
  const declining = useChange('requests.decline', {
    refreshes: ['members.cards'],
    onSuccess() {
      dropFromDeck(sender.id);
      onDeclined?.();
    },
  });

  async function decline() {
    const sure = await confirm({
      title: t('requests.decline.title', { name: sender.firstName }),
      message: t('requests.decline.message'),
      confirmLabel: t('requests.decline.action'),
      destructive: true,
    });
    if (sure) declining.mutate({ fromId: sender.id });
  }

  return {
    accept: {
      loading: accepting.isPending,
      onPress: () => accepting.mutate({ fromId: sender.id }),
    },
    decline: { loading: declining.isPending, onPress: decline },
  };
}
