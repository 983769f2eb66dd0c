import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { space, themes } from '@/constants/theme';

const { colors } = themes.plum;

/** Fits in a screen's gutter, so it covers nothing. */
export function Handle({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Open dev tools" onPress={onPress} style={styles.handle}>
      <Wrench size={11} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    left: 0,
    minWidth: space.lg - 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: space.sm,
    borderBottomRightRadius: space.sm,
    backgroundColor: colors.primary,
  },
});
