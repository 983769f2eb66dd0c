import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import type { Selection } from '@/hooks/console/useSelection';
import { makeStyles } from '@/hooks/ui/makeStyles';

export const ROW_AVATAR = 44;

export interface ListProps<Item> {
  /** As `usePages` returns it. */
  pages: {
    query: ComponentProps<typeof QueryState<{ items: Item[] }>>['query'];
    loadMore?: () => void;
  };
  selection: Selection<Item>;
  empty: ComponentProps<typeof EmptyState>;
  row: (item: Item) => Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'trailing'>;
}

export function SelectableList<Item extends { id: string }>(props: ListProps<Item>) {
  return (
    <QueryState query={props.pages.query} skeleton={<SkeletonRows avatar={ROW_AVATAR} />}>
      {({ items }) =>
        items.length === 0 ? <EmptyState {...props.empty} /> : <Rows {...props} items={items} />
      }
    </QueryState>
  );
}

function Rows<Item extends { id: string }>(props: ListProps<Item> & { items: Item[] }) {
  const { items, pages, selection, row } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const list = useRef<FlashListRef<Item>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const index = items.findIndex(({ id }) => id === selection.selected?.id);

  // A key or a link can select a row that is out of sight.
  useEffect(() => {
    const seen = isLaidOut && index >= 0 && list.current?.computeVisibleIndices();
    if (seen && (index < seen.startIndex || index >= seen.endIndex)) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [isLaidOut, index]);

  const renderItem = ({ item }: { item: Item }) => {
    const current = item.id === selection.selected?.id;
    return (
      <ListRow
        {...row(item)}
        chevron={!wide}
        aria-current={current}
        onPress={() => selection.select(item)}
        style={[styles.row, wide && styles.inset, current && styles.current]}
      />
    );
  };
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onLoad={() => setIsLaidOut(true)}
      onEndReached={pages.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { marginBottom: space.xs, borderRadius: radius.md, outlineOffset: -2 },
  inset: { paddingHorizontal: 10 },
  current: { backgroundColor: colors.accentTint },
}));
