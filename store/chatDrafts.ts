import type { Message } from '@/domain/chat/records';
import { createStoredAccountStore } from './accountStore';

export type ChatDraft = Pick<Message, 'text' | 'quote'>;

const BLANK: ChatDraft = { text: '', quote: null };

/** By match id. A blank draft has no entry. */
export const useChatDrafts = createStoredAccountStore<Record<string, ChatDraft>>('chatDrafts', {});

export const useChatDraft = (matchId: string) =>
  useChatDrafts((drafts) => drafts[matchId] ?? BLANK);

export function changeDraft(matchId: string, change: Partial<ChatDraft>): void {
  useChatDrafts.setState(({ [matchId]: before = BLANK, ...others }) => {
    const draft = { ...before, ...change };
    return draft.text || draft.quote ? { ...others, [matchId]: draft } : others;
  }, true);
}

export const clearDraft = (matchId: string) => changeDraft(matchId, BLANK);
