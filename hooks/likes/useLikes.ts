import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LikesList, Tally } from '@/domain/likes/lists';
import { refresh, useCall } from '@/hooks/server/useCall';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';
import { latestAction, useSwipes } from '@/store/swipes';

const refreshLikes = () => refresh('likes.count', 'likes.list');

export const useTally = (list: LikesList) => useCall('likes.count', { list }, { keep: 'recent' });

export const tallyLabel = ({ count, more }: Tally) =>
  more ? t('likes.over', { count }) : String(count);

/** Asks again each time the screen is opened, and once the swipes made on it are stored. */
export function useFreshLikes(): void {
  const focused = useIsFocused();
  const isDue = useSwipes(({ unsent }) => focused && unsent.length === 0);
  useEffect(() => {
    if (isDue) void refreshLikes();
  }, [isDue]);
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
    await refreshLikes();
    setRefreshing(false);
  }
  return { query, cards, loadMore, pull: { refreshing, onRefresh } };
}
