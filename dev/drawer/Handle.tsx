import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, space, themes } from '@/constants/theme';

export function Handle({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Open dev tools" onPress={onPress} style={styles.handle}>
      <View style={styles.grip} />
    </Touchable>
  );
}

const { background, border, accent } = themes.plum.colors;

const styles = StyleSheet.create({
  // What shows of it is narrower than a screen's margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '42%',
    left: space.lg - 2 - layout.touchTarget,
    height: 56,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 5,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: background,
  },
  grip: { width: 3, height: space.xl, borderRadius: radius.pill, backgroundColor: accent },
});
