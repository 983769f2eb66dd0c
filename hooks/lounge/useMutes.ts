import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/server/useCall';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

/** The muted authors, as rows for the blocked list. */
export function useMutes() {
  const { data = [] } = useCall('lounge.mutes', {});
  const { mutate } = useChange('lounge.unmute', {
    refreshes: ['lounge.mutes'],
    onSuccess: () => toast(t('lounge.mute.undone')),
  });
  return data.map(({ id, topic, createdAt }) => {
    const source = t('lounge.mute.from', { topic: t(`lounge.topics.${topic}`), at: createdAt });
    const undo = {
      label: t('lounge.mute.undo'),
      'aria-label': t('lounge.mute.undoLabel', { source }),
      onPress: () => mutate({ id }),
    };
    return { id, firstName: t('lounge.nameless'), icon: VenetianMask, source, undo };
  });
}
