import { useEffect, useState } from 'react';
import { messageTextSchema } from '@/domain/chat/schema';
import { check } from '@/domain/schemas';
import { t } from '@/i18n';
import { enqueue } from '@/services/chat/outbox';
import { haptics } from '@/services/haptics';
import type { LocalPhoto } from '@/services/photos/localPhoto';
import { pickPhotos, recoverPickedPhotos, type PhotoSource } from '@/services/photos/pick';
import { changeDraft, clearDraft, useChatDraft } from '@/store/chatDrafts';
import { useOwnTyping } from './useTyping';

export function useComposer(matchId: string) {
  const draft = useChatDraft(matchId);
  const typing = useOwnTyping(matchId);
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [refused, setRefused] = useState<{ text: string; reason: string }>();
  useEffect(() => {
    void recoverPickedPhotos(`chat/${matchId}`).then(([picked]) => picked && setPhoto(picked));
  }, [matchId]);

  function write(text: string) {
    changeDraft(matchId, { text });
    setRefused(undefined);
    if (text) typing.signal();
  }

  async function addPhoto(source: PhotoSource) {
    const [picked] = await pickPhotos(`chat/${matchId}`, source);
    if (!picked) return;
    setPhoto(picked);
    setRefused(undefined);
  }

  function send() {
    const text = check(messageTextSchema(photo !== null), draft.text);
    if (!text.ok) return setRefused({ text: draft.text, reason: text.reason });
    enqueue(matchId, { ...draft, text: text.value }, photo).catch(() => {
      changeDraft(matchId, draft);
      setPhoto(photo);
      setRefused({ text: draft.text, reason: t('chat.composer.noRoom') });
    });
    clearDraft(matchId);
    setPhoto(null);
    setRefused(undefined);
    typing.end();
    haptics.select();
  }

  return {
    ...draft,
    photo,
    error: refused?.text === draft.text ? refused.reason : null,
    write,
    addPhoto,
    send,
    removePhoto: () => setPhoto(null),
    removeQuote: () => changeDraft(matchId, { quote: null }),
  };
}
