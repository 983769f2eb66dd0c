import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Whether the scroll view that is given `measuring` holds more than it can show. */
export function useOverflow() {
  const [heights, setHeights] = useState({ frame: Infinity, content: 0 });
  const note = (height: Partial<typeof heights>) => setHeights((was) => ({ ...was, ...height }));
  return {
    overflows: heights.content > heights.frame + 1,
    measuring: {
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => note({ frame: nativeEvent.layout.height }),
      onContentSizeChange: (_: number, content: number) => note({ content }),
    },
  };
}
