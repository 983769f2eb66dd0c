import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, themes } from '@/constants/theme';

/** True where the app takes the whole window instead of the phone column. */
export const WideFrameContext = createContext(false);

export function AppFrame({ wide = false, children }: PropsWithChildren<{ wide?: boolean }>) {
  const { width } = useWindowDimensions();
  const inColumn = !wide && width >= layout.wideFrom;
  return (
    <WideFrameContext value={wide}>
      <View style={styles.window}>
        <View style={[styles.app, inColumn && styles.column]}>{children}</View>
      </View>
    </WideFrameContext>
  );
}

const { background, border } = themes.plum.colors;

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: background },
  app: { flex: 1, width: '100%', overflow: 'hidden' },
  column: { maxWidth: layout.phoneWidth, boxShadow: `0 0 0 1px ${border}` },
});
