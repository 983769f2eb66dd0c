import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import type { Row } from '@/domain/chat/rows';
import { useOutbox } from '@/store/outbox';
import type { Earlier } from './useThread';

const NEAR_LATEST = 60;
const SCREENS_LOADED_AHEAD = 2;
const A_GLANCE = { minimumViewTime: 250, viewAreaCoveragePercentThreshold: 30 };
const HOLD_STILL = { minIndexForVisible: 0 };

/**
 * For an inverted list. Keeps the latest message in view until the reader scrolls away from it,
 * loads earlier ones ahead of them, and knows the latest one that has been on screen.
 */
export function useChatScroll(rows: Row[], earlier: Earlier) {
  const list = useRef<FlatList<Row>>(null);
  const offset = useRef(0);
  const [following, setFollowing] = useState(true);
  const [seenSeq, setSeenSeq] = useState(0);
  const latestSeq = rows.at(-1)?.seq ?? 0;
  if (following && latestSeq > seenSeq) setSeenSeq(latestSeq);

  const toLatest = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  useEffect(() => {
    if (offset.current <= NEAR_LATEST) toLatest();
  }, [latestSeq, toLatest]);
  useEffect(
    () =>
      useOutbox.subscribe((now, before) => {
        if (now.items.length > before.items.length) toLatest();
      }),
    [toLatest],
  );

  const listProps = {
    maintainVisibleContentPosition: following ? undefined : HOLD_STILL,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      offset.current = contentOffset.y;
      const isAway = contentOffset.y > NEAR_LATEST;
      setFollowing(!isAway);
      const screensAbove = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
      if (isAway && screensAbove < SCREENS_LOADED_AHEAD && earlier.state === 'more') earlier.load();
    },
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
        setSeenSeq((seq) => Math.max(seq, ...viewableItems.map(({ item }) => item.seq)));
      },
      [],
    ),
    viewabilityConfig: A_GLANCE,
  } satisfies Partial<FlatListProps<Row>>;

  return { list, listProps, following, seenSeq, toLatest };
}
