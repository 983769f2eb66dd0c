import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Match, Message } from '@/domain/chat/records';
import { extendThread } from '@/domain/chat/thread';
import { useRecentMatches } from '@/hooks/matches/useMatchList';
import { useLiveList } from '@/hooks/server/useLive';
import { latestMessages, messagesBefore } from '@/services/chat/sources';
import { readList } from '@/services/documents';

export interface Earlier {
  state: 'none' | 'more' | 'loading' | 'offline' | 'failed';
  load: () => void;
}

const STATES = { idle: 'more', success: 'more', pending: 'loading', error: 'failed' } as const;

/** A chat's messages, oldest first: the latest are live, and earlier ones are read on request. */
export function useThread({ id, lastMessage }: Match) {
  const isRecent = useRecentMatches()?.some((match) => match.id === id);
  const live = useLiveList<Message>(latestMessages(id), { keep: isRecent ? 'recent' : undefined });
  const [gathered, setGathered] = useState<Message[]>([]);
  const [merged, setMerged] = useState<Message[]>();
  const gather = (messages: Message[]) => setGathered((thread) => extendThread(thread, messages));
  if (live.data && live.data !== merged) {
    setMerged(live.data);
    gather(live.data);
  }

  const isLoading = live.isLoading && lastMessage !== null;
  // Offline, `lastMessage` can be newer than the cached thread. Append it unless `seq` has a gap.
  const messages = useMemo(() => {
    if (!lastMessage) return gathered;
    const lastCached = gathered.at(-1);
    const isContiguous = !lastCached || lastMessage.seq === lastCached.seq + 1;
    return isContiguous ? [...gathered, lastMessage] : gathered;
  }, [gathered, lastMessage]);

  const page = useMutation({
    mutationFn: (seq: number) => readList<Message>(messagesBefore(id, seq)),
    networkMode: 'online',
    gcTime: 0,
    onSuccess: gather,
  });
  const firstSeq = messages[0]?.seq ?? 1;
  const progress = page.isPaused ? 'offline' : STATES[page.status];
  const earlier: Earlier = {
    state: firstSeq === 1 ? 'none' : progress,
    load: () => page.mutate(firstSeq),
  };

  return { messages: isLoading ? undefined : messages, earlier };
}
