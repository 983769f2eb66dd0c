import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** Sets as many children side by side as fit at `minWidth`, and wraps the rest. */
export function Tiles({ minWidth, children }: PropsWithChildren<{ minWidth: number }>) {
  return (
    <View style={styles.tiles}>
      {Children.map(children, (child) => (
        <View style={[styles.tile, { flexBasis: minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexShrink: 1 },
});
