import { FlashList } from '@shopify/flash-list';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConsolePage } from '@/components/console/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import type { Selection } from '@/hooks/console/useSelection';
import { makeStyles } from '@/hooks/ui/makeStyles';

export const ROW_AVATAR = 44;

interface ListProps<Item> {
  /** As `usePages` returns it. */
  pages: {
    query: ComponentProps<typeof QueryState<{ items: Item[] }>>['query'];
    loadMore?: () => void;
  };
  selection: Selection<Item>;
  empty: ComponentProps<typeof EmptyState>;
  row: (item: Item) => Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'trailing'>;
}

interface ListDetailProps<Item> extends ListProps<Item> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays above the list, as a search field does. */
  above?: ReactNode;
  /** Draws a `DetailPage`, which starts afresh for each item. */
  children: (item: Item) => ReactNode;
}

/** A list beside its open item. A phone shows one or the other. */
export function ListDetail<Item extends { id: string }>(props: ListDetailProps<Item>) {
  const { title, subtitle, actions, above, children, ...list } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const { selected } = list.selection;
  const detail = selected && <Fragment key={selected.id}>{children(selected)}</Fragment>;

  if (!wide) {
    return (
      detail ?? (
        <ConsolePage title={title} subtitle={subtitle} actions={actions}>
          {above}
          <List {...list} />
        </ConsolePage>
      )
    );
  }
  return (
    <View style={styles.columns}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.list}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          </View>
          {actions}
        </View>
        {above}
        <List {...list} />
      </SafeAreaView>
      {detail}
    </View>
  );
}

function List<Item extends { id: string }>({ pages, selection, empty, row }: ListProps<Item>) {
  const styles = useStyles();
  const wide = useIsWide();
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
    <QueryState query={pages.query} skeleton={<SkeletonRows avatar={ROW_AVATAR} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState {...empty} />
        ) : (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            onEndReached={pages.loadMore}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        )
      }
    </QueryState>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: {
    width: 290,
    gap: space.md,
    paddingTop: space.xl,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: 10 },
  fill: { flex: 1 },
  row: { marginBottom: space.xs, borderRadius: radius.md, outlineOffset: -2 },
  inset: { paddingHorizontal: 10 },
  current: { backgroundColor: colors.accentTint },
}));
