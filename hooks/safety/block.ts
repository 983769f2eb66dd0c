import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import type { Card } from '@/domain/member/card';
import { refresh } from '@/hooks/server/useCall';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { dropFromDeck } from '@/store/deck';

export type NamedMember = Pick<Card, 'id' | 'firstName'>;

export async function blockMember(memberId: string): Promise<void> {
  await call('safety.block', { memberId });
  dropFromDeck(memberId);
  void refresh('members.cards', 'safety.blocked', 'safety.pastMatches');
}

/** Resolves to whether the member is now blocked. */
export async function askToBlock({ id, firstName: name }: NamedMember): Promise<boolean> {
  const sure = await confirm({
    title: t('safety.block.title', { name }),
    message: t('safety.block.message'),
    confirmLabel: t('safety.block.action'),
    destructive: true,
  });
  if (!sure) return false;
  try {
    await blockMember(id);
    toast(t('safety.block.done', { name }));
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
