import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

/** Shows only where a keyboard is likely: in a wide browser window. */
export function KeyCap({ label, color }: { label: string; color?: string }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  if (Platform.OS !== 'web' || width < layout.wideFrom) return null;

  const ink = color ?? colors.muted;
  return (
    <Text aria-hidden variant="smallStrong" style={[styles.cap, { color: ink, borderColor: ink }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  cap: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: 6,
    textAlign: 'center',
    textTransform: 'capitalize',
  },
});
