import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConsolePage } from '@/components/console/ConsolePage';
import { SelectableList, type ListProps } from '@/components/console/SelectableList';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import { makeStyles } from '@/hooks/ui/makeStyles';

export { ROW_AVATAR } from '@/components/console/SelectableList';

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
  const { data, error, isPaused } = list.pages.query;
  const isBare = !above && (data ? data.items.length === 0 : error || isPaused);

  if (!wide || isBare) {
    return (
      detail ?? (
        <ConsolePage title={title} subtitle={subtitle} actions={actions}>
          {above}
          <SelectableList {...list} />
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
        <SelectableList {...list} />
      </SafeAreaView>
      {detail}
    </View>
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
}));
