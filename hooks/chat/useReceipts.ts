import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Message } from '@/domain/chat/records';
import { isTransient } from '@/domain/errors';
import { call } from '@/services/api';

/** Tells the server how far the member has read, while the chat is in front of them. */
export function useReceipts(matchId: string, onScreen: Message | undefined): void {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInFront = useIsFocused() && isAppInFront;
  const {
    mutate,
    isPending,
    variables: reported = 0,
  } = useMutation({
    mutationFn: (upTo: number) => call('chat.read', { matchId, upTo }),
    networkMode: 'online',
    retry: (_, error) => isTransient(error),
  });
  const upTo = onScreen?.readAt === null ? onScreen.seq : 0;

  useEffect(() => {
    if (isInFront && !isPending && upTo > reported) mutate(upTo);
  }, [isInFront, isPending, upTo, reported, mutate]);
}
