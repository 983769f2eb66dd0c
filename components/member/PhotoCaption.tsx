import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { photoGradient, space } from '@/constants/theme';

/** Darkens the foot of a photo, so that words can be read on it. */
export function PhotoCaption({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <View style={[styles.caption, style]}>
      <LinearGradient colors={photoGradient} locations={[0, 0.36, 1]} style={styles.shade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    marginTop: 'auto',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 1.5 * space.xxxl,
    pointerEvents: 'box-none',
  },
  shade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
