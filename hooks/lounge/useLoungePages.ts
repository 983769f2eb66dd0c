import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { refresh } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages } from '@/hooks/server/usePages';
import type { InputOf } from '@/services/api';

export const LOUNGE_LISTS = ['lounge.threads', 'lounge.thread'] as const;

export const refreshLounge = () => refresh(...LOUNGE_LISTS);

/** Live only while it is on screen, since the server counts each call as a visit. */
export function useLoungePages<Name extends (typeof LOUNGE_LISTS)[number]>(
  name: Name,
  input: InputOf<Name> & object,
) {
  const focused = useIsFocused();
  const { query, loadMore } = usePages(name, input, { enabled: focused });
  useFeed(focused ? 'lounge' : null, name);

  // Blocks and mutes can empty a whole page.
  const isBare = query.data?.items.length === 0 && !query.isError;
  useEffect(() => {
    if (isBare) loadMore();
  }, [isBare, loadMore]);

  return { query, loadMore };
}
