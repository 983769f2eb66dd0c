import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { Row } from '@/domain/chat/rows';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { useOutbox } from '@/store/outbox';
import type { Earlier } from './useThread';

const NEAR_END = 80;
const SCREENS_LOADED_AHEAD = 2;

/**
 * Keeps the latest message in view until the reader scrolls away from it, loads earlier ones ahead
 * of them, and knows the latest one that has been on screen.
 */
export function useChatScroll(rows: Row[], earlier: Earlier) {
  const list = useRef<FlashListRef<Row>>(null);
  const last = useRef({ offset: 0, gap: 0 });
  const [following, setFollowing] = useState(true);
  const [seenSeq, setSeenSeq] = useState(0);
  const animated = !useReducedMotion() && seenSeq > 0;

  const keepUp = (options: { animated: boolean }) => {
    if (following) list.current?.getNativeScrollRef()?.scrollToEnd(options);
  };

  useEffect(() => {
    if (following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [following]);
  useEffect(
    () =>
      useOutbox.subscribe((now, before) => {
        if (now.items.length > before.items.length) setFollowing(true);
      }),
    [],
  );
  // The list goes by places, and would miss a new row in the place of an old one.
  useEffect(() => list.current?.recomputeViewableItems(), [rows]);

  const listProps = {
    scrollEventThrottle: 16,
    onLayout: () => keepUp({ animated: false }),
    onContentSizeChange: () => keepUp({ animated }),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const gap = contentSize.height - layoutMeasurement.height - offset;
      const wentBack = offset < last.current.offset && gap > last.current.gap && seenSeq > 0;
      last.current = { offset, gap };
      if (gap < 1) setFollowing(true);
      else if (wentBack && gap > NEAR_END) setFollowing(false);

      const isNearStart = offset < SCREENS_LOADED_AHEAD * layoutMeasurement.height;
      if (wentBack && isNearStart && earlier.state === 'more') earlier.load();
    },
    onViewableItemsChanged({ viewableItems }) {
      setSeenSeq((seq) => Math.max(seq, ...viewableItems.map(({ item }) => item?.seq ?? 0)));
    },
  } satisfies Partial<FlashListProps<Row>>;

  return { list, listProps, following, seenSeq, toLatest: () => setFollowing(true) };
}
