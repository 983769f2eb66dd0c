import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { dayOf, timeOf } from '@/components/chat/wording';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import type { Bubble } from '@/domain/chat/rows';
import { t } from '@/i18n';
import { discardOutgoing } from '@/services/chat/outbox';
import { changeOutgoing } from '@/store/outbox';

interface MessageMenuProps {
  bubble: Bubble;
  now: number;
  onClose: () => void;
}

export function MessageMenu({ bubble: { id, text, at, receipt }, now, onClose }: MessageMenuProps) {
  async function copy() {
    if (await setStringAsync(text)) toast(t('chat.actions.copied'), { tone: 'success' });
  }

  async function remove() {
    const confirmed = await confirm({
      title: t('chat.actions.removeQuestion'),
      confirmLabel: t('chat.actions.remove'),
      destructive: true,
    });
    if (confirmed) discardOutgoing((item) => item.id === id);
  }

  const retry = () => changeOutgoing(id, { failure: null });
  const actions: SheetAction[] = [];
  if (text) actions.push({ title: t('chat.actions.copy'), icon: Copy, onPress: copy });
  if (receipt?.state === 'failed') {
    actions.unshift({ title: t('chat.actions.retry'), icon: RotateCw, onPress: retry });
    actions.push({ title: t('chat.actions.remove'), icon: Trash, danger: true, onPress: remove });
  }

  const title = t('chat.dayAndTime', { day: dayOf(at, now), time: timeOf(at) });
  return <ActionSheet visible title={title} actions={actions} onClose={onClose} />;
}
