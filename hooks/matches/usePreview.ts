import { unreadIn } from '@/domain/chat/match';
import { isUnsent } from '@/domain/chat/outgoing';
import type { Match } from '@/domain/chat/records';
import { cleanLine } from '@/domain/text';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { useChatDraft } from '@/store/chatDrafts';
import { useOutbox } from '@/store/outbox';

const lineOf = ({ text }: { text: string }) => ({ text: cleanLine(text) || t('chat.photo') });

/** A conversation in one line: what the member has yet to get out, or else its latest message. */
export function usePreview(match: Match) {
  const me = useMe();
  const draft = useChatDraft(match.id);
  const unsent = useOutbox(({ items }) => {
    const own = items.filter((item) => item.matchId === match.id && isUnsent(item));
    return own.find(({ failure }) => failure) ?? own.at(-1);
  });
  const hasFailed = Boolean(unsent?.failure);

  function word() {
    if (unsent) return t(hasFailed ? 'matches.notSent' : 'matches.sending', lineOf(unsent));
    if (cleanLine(draft.text) && unreadIn(match, me.id) === 0) {
      return t('matches.draft', lineOf(draft));
    }
    if (!match.lastMessage) return '';
    const line = lineOf(match.lastMessage);
    return match.lastMessage.fromId === me.id ? t('chat.spoken.mine', line) : line.text;
  }

  return { preview: word(), hasFailed };
}
