import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { toast } from '@/components/ui/toast';
import { isRefusal, messageOf } from '@/domain/errors';
import type { Card } from '@/domain/member/card';
import type { PromptId } from '@/domain/profile/prompts';
import { requestSchema } from '@/domain/requests/schema';
import { check } from '@/domain/schemas';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';
import { celebrateMatch } from '@/store/celebration';
import { dropFromDeck } from '@/store/deck';
import { saveRequestDraft, useRequestDraft } from '@/store/requestDrafts';

export interface Recipient {
  card: Card;
  /** The prompt to start with quoted. */
  prompt?: PromptId;
}

export function useRequestForm({ card, prompt: firstPrompt }: Recipient, onSent: () => void) {
  const [id] = useState(randomUUID);
  const [prompt, setPrompt] = useState(firstPrompt);
  const [error, setError] = useState<string>();
  const text = useRequestDraft(card.id);

  const { mutate, isPending } = useChange('requests.send', {
    refreshes: ['members.cards'],
    onSuccess({ matchId }) {
      saveRequestDraft(card.id, '');
      dropFromDeck(card.id);
      onSent();
      if (matchId) return celebrateMatch(card, matchId);
      haptics.success();
      toast(t('requests.composer.sent', { name: card.firstName }), { tone: 'success' });
    },
    onError(refusal) {
      if (isRefusal(refusal, 'outOfDirectMessages')) void openPaywall('directMessages');
      else setError(messageOf(refusal));
    },
  });

  function setText(typed: string) {
    setError(undefined);
    saveRequestDraft(card.id, typed);
  }

  function send() {
    const checked = check(requestSchema, { id, toId: card.id, text, prompt });
    setError(checked.ok ? undefined : checked.reason);
    if (checked.ok) mutate(checked.value);
  }

  return { text, setText, prompt, setPrompt, error, send, isPending };
}
