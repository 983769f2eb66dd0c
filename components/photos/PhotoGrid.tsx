import type { ComponentProps, PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

export const COLUMNS = 3;
const HALF_GAP = 5;

export function PhotoGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export function PhotoCell({ style, ...props }: ComponentProps<typeof Animated.View>) {
  return <Animated.View {...props} style={[styles.cell, style]} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '33.3%', aspectRatio: 7 / 9, padding: HALF_GAP },
});
