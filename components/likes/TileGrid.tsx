import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';

interface TileGridProps<Item> extends Omit<FlashListProps<Item>, 'renderItem' | 'children'> {
  children: (item: Item) => ReactNode;
}

const HALF_GAP = 5;

export function TileGrid<Item>({ children, ...list }: TileGridProps<Item>) {
  return (
    <FlashList
      numColumns={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <View style={styles.cell}>{children(item)}</View>}
      {...list}
    />
  );
}

export function TileSkeletons() {
  return (
    <View style={[styles.grid, styles.wrapped]}>
      {[0, 1, 2, 3].map((place) => (
        <View key={place} style={[styles.cell, styles.half]}>
          <Skeleton height="100%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg - HALF_GAP },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '100%', aspectRatio: 0.8, padding: HALF_GAP },
  half: { width: '50%' },
});
