import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Message } from '@/domain/chat/records';
import { t } from '@/i18n';

/** Has a screen reader say each message that comes while the chat is open. */
export function useAnnouncement(name: string, latest: Message | undefined): void {
  const said = useRef(latest?.id);
  useEffect(() => {
    if (!latest || latest.id === said.current || latest.readAt !== null) return;
    said.current = latest.id;
    const text = latest.text || t('chat.photo');
    AccessibilityInfo.announceForAccessibility(t('chat.spoken.theirs', { name, text }));
  }, [name, latest]);
}
