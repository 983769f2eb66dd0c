import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import type { PostView } from '@/domain/lounge/post';
import { refresh } from '@/hooks/server/useCall';
import { t } from '@/i18n';
import { call } from '@/services/api';

/** Each of these asks first, and resolves to whether it went ahead. */
export async function askToDelete({ id, replyCount }: PostView): Promise<boolean> {
  const sure = await confirm({
    title: t('lounge.delete.title'),
    message: t(replyCount > 0 ? 'lounge.delete.withReplies' : 'lounge.delete.message'),
    confirmLabel: t('lounge.delete.confirm'),
    destructive: true,
  });
  if (!sure) return false;
  await call('lounge.delete', { postId: id });
  toast(t('lounge.delete.done'));
  return true;
}

export async function askToMute({ id }: PostView): Promise<boolean> {
  const sure = await confirm({
    title: t('lounge.mute.title'),
    message: t('lounge.mute.message'),
    confirmLabel: t('lounge.mute.confirm'),
  });
  if (!sure) return false;
  await call('lounge.mute', { postId: id });
  void refresh('lounge.mutes');
  toast(t('lounge.mute.done'));
  return true;
}
