import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LikesList, Tally } from '@/domain/likes/lists';
import { recheck, refresh, useCall } from '@/hooks/server/useCall';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';
import { latestAction, useSwipes } from '@/store/swipes';

const LIKES_CALLS = ['likes.count', 'likes.list'] as const;

export const useTally = (list: LikesList) => useCall('likes.count', { list }, { keep: 'recent' });

export const tallyLabel = ({ count, more }: Tally) =>
  more ? t('likes.over', { count }) : String(count);

/** Asks again each time the screen is opened, and once the swipes made on it are stored. */
export function useFreshLikes(): void {
  const focused = useIsFocused();
  const isSending = useSwipes(({ unsent }) => focused && unsent.length > 0);
  const wasSending = useRef(false);
  useEffect(() => {
    if (focused && !isSending) void (wasSending.current ? refresh : recheck)(...LIKES_CALLS);
    wasSending.current = isSending;
  }, [focused, isSending]);
}

/** A member who is answered leaves the list at once, ahead of the server. */
export function useLikesList(list: LikesList) {
  const { query, loadMore } = usePages('likes.list', { list });
  const [refreshing, setRefreshing] = useState(false);

  const cards = useSwipes(
    useShallow((swipes) =>
      (query.data?.items ?? []).filter(({ id }) => {
        const action = latestAction(swipes, id);
        return list === 'likesYou' ? action === undefined : action !== 'like';
      }),
    ),
  );
  async function onRefresh() {
    setRefreshing(true);
    await refresh(...LIKES_CALLS);
    setRefreshing(false);
  }
  return { query, cards, loadMore, pull: { refreshing, onRefresh } };
}
