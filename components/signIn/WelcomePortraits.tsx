import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Arch } from '@/components/ui/Arch';
import { layout, space } from '@/constants/theme';

const ARCHES = [
  { source: require('@/assets/portraits/welcome-left.webp'), width: 98, height: 200 },
  { source: require('@/assets/portraits/welcome-center.webp'), width: 150, height: 280 },
  { source: require('@/assets/portraits/welcome-right.webp'), width: 98, height: 200 },
];
const ROW = { width: 358, height: 280 };
// On a short phone the arches give way to the words and the buttons.
const HEIGHT_OF_THE_REST = 460;
const SMALLEST_SCALE = 0.5;

export function WelcomePortraits() {
  const window = useWindowDimensions();
  const scale = Math.min(
    (Math.min(window.width, layout.phoneWidth) - 2 * space.lg) / ROW.width,
    Math.max(SMALLEST_SCALE, (window.height - HEIGHT_OF_THE_REST) / ROW.height),
  );
  return (
    <View aria-hidden style={styles.row}>
      {ARCHES.map(({ source, width, height }, index) => (
        <Arch key={index} width={width * scale} height={height * scale}>
          <Image source={source} style={styles.portrait} />
        </Arch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  portrait: { width: '100%', height: '100%' },
});
