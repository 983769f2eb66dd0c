import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import type { Card } from '@/domain/member/card';
import { refresh } from '@/hooks/server/useCall';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { dropFromDeck } from '@/store/deck';

export type NamedMember = Pick<Card, 'id' | 'firstName'>;
type Change = 'block' | 'unblock';

export async function changeBlock(change: Change, memberId: string): Promise<void> {
  await call(`safety.${change}`, { memberId });
  dropFromDeck(memberId);
  void refresh(
    'members.cards',
    'likes.count',
    'likes.list',
    'lounge.threads',
    'lounge.thread',
    'safety.blocked',
  );
}

/** Asks first, and resolves to whether it was done. */
async function askTo(change: Change, { id, firstName: name }: NamedMember): Promise<boolean> {
  const sure = await confirm({
    title: t(`safety.${change}.title`, { name }),
    message: t(`safety.${change}.message`),
    confirmLabel: t(`safety.${change}.action`),
    destructive: change === 'block',
  });
  if (!sure) return false;
  try {
    await changeBlock(change, id);
    toast(t(`safety.${change}.done`, { name }));
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

export const askToBlock = (member: NamedMember) => askTo('block', member);
export const askToUnblock = (member: NamedMember) => askTo('unblock', member);
