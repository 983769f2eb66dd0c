import { toast } from '@/components/ui/toast';
import { isUnsent } from '@/domain/chat/outgoing';
import { t } from '@/i18n';
import { clearDraft } from '@/store/chatDrafts';
import { findOutgoing } from '@/store/outbox';
import { liveKey } from '../live';
import type { KnownCard } from '../memberCards';
import { queryClient } from '../queryClient';
import { discardOutgoing } from './outbox';
import { latestMessages } from './sources';

/** The chats whose messages the device holds. */
export function cachedChatIds(): string[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['live'] })
    .flatMap(({ queryHash }) => /channels\/([^/]+)\/messages/.exec(queryHash)?.[1] ?? []);
}

export function uncacheMessages(matchId: string, type: 'all' | 'inactive'): void {
  queryClient.removeQueries({ queryKey: liveKey(latestMessages(matchId)), type });
}

/** Lets go of the cards of matches, except these people's and those on screen. */
export function uncacheMatchesExcept(partnerIds: string[]): void {
  const cards = queryClient.getQueriesData<KnownCard | null>({ queryKey: ['members.cards'] });
  for (const [queryKey, card] of cards) {
    if (card?.matched && !partnerIds.includes(card.id)) {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
  }
}

/** Erases a chat that has ended from the device, and says so if something in it was never sent. */
export function forgetChat(matchId: string): void {
  const count = findOutgoing((item) => item.matchId === matchId && isUnsent(item)).length;
  if (count > 0) toast(t('chat.ended.unsent', { count }), { tone: 'danger' });
  discardOutgoing((item) => item.matchId === matchId);
  clearDraft(matchId);
  uncacheMessages(matchId, 'all');
}
