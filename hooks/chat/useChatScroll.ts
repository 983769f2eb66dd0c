import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Row } from '@/domain/chat/rows';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { useOutbox } from '@/store/outbox';
import type { Earlier } from './useThread';

const NEAR_END = 80;
const SCREENS_LOADED_AHEAD = 2;
/** Until it first scrolls, the list draws outward from its last row. This reaches a short chat's first. */
const SCREENS_DRAWN_AHEAD = 1.25;

/**
 * Keeps the latest message in view until the reader scrolls away from it, loads earlier ones ahead
 * of them, and knows the latest one that has been on screen.
 */
export function useChatScroll(rows: Row[], earlier: Earlier) {
  const list = useRef<FlashListRef<Row>>(null);
  const last = useRef({ offset: 0, gap: Infinity });
  const [following, setFollowing] = useState(true);
  const [seenSeq, setSeenSeq] = useState(0);
  const still = useReducedMotion();
  const latestSeq = rows.at(-1)?.seq ?? 0;
  if (following && latestSeq > seenSeq) setSeenSeq(latestSeq);

  const keepUp = (animated: boolean) => {
    if (following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated });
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

  const listProps = {
    drawDistance: SCREENS_DRAWN_AHEAD * useWindowDimensions().height,
    scrollEventThrottle: 16,
    onLayout: () => keepUp(false),
    onContentSizeChange: () => keepUp(!still && last.current.gap < NEAR_END),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const gap = contentSize.height - layoutMeasurement.height - offset;
      const wentBack = offset < last.current.offset && gap > Math.max(NEAR_END, last.current.gap);
      last.current = { offset, gap };
      if (wentBack || gap < 1) setFollowing(!wentBack);

      const lowest = !following && rows[list.current?.computeVisibleIndices().endIndex ?? 0];
      if (lowest && lowest.seq > seenSeq) setSeenSeq(lowest.seq);
      const isNearStart = offset < SCREENS_LOADED_AHEAD * layoutMeasurement.height;
      if (wentBack && isNearStart && earlier.state === 'more') earlier.load();
    },
  } satisfies Partial<FlashListProps<Row>>;

  return { list, listProps, following, seenSeq, toLatest: () => setFollowing(true) };
}
