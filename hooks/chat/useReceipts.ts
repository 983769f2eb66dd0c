import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Message } from '@/domain/chat/records';
import { isTransient } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import { call } from '@/services/api';

/** A burst of messages shares one call. */
const BETWEEN_REPORTS = SECOND;

/** Tells the server how far the member has read, while the chat is in front of them. */
export function useReceipts(matchId: string, onScreen: Message | undefined): void {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInFront = useIsFocused() && isAppInFront;
  const {
    mutate,
    isPending,
    submittedAt,
    variables: reported = 0,
  } = useMutation({
    mutationFn: (upTo: number) => call('chat.read', { matchId, upTo }),
    networkMode: 'online',
    retry: (_, error) => isTransient(error),
  });
  const upTo = onScreen?.readAt === null ? onScreen.seq : 0;

  useEffect(() => {
    if (!isInFront || isPending || upTo <= reported) return;
    const rest = Math.min(BETWEEN_REPORTS, submittedAt + BETWEEN_REPORTS - Date.now());
    const timer = setTimeout(() => mutate(upTo), Math.max(0, rest));
    return () => clearTimeout(timer);
  }, [isInFront, isPending, upTo, reported, submittedAt, mutate]);
}
