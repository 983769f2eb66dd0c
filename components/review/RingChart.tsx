import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

interface Part {
  label: string;
  value: number;
  color: string;
}

const SIZE = 120;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 52, strokeWidth: 14, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

const totalOf = (parts: Part[]) => parts.reduce((total, { value }) => total + value, 0);

export function RingChart({ title, parts }: { title: string; parts: Part[] }) {
  const { colors } = useTheme();
  const total = totalOf(parts);
  const arc = (value: number) => (AROUND * value) / Math.max(1, total);

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      <View style={styles.chart}>
        <View style={styles.ring}>
          <View aria-hidden style={styles.fromTop}>
            <Svg width={SIZE} height={SIZE}>
              <Circle {...RING} stroke={colors.surfaceAlt} />
              {parts.map(({ label, value, color }, index) => (
                <Circle
                  key={label}
                  {...RING}
                  stroke={color}
                  strokeDasharray={[arc(value), AROUND]}
                  strokeDashoffset={-arc(totalOf(parts.slice(0, index)))}
                />
              ))}
            </Svg>
          </View>
          <Text variant="title" maxFontSizeMultiplier={1}>
            {total}
          </Text>
        </View>
        <View style={styles.legend}>
          {parts.map(({ label, value, color }) => (
            <View key={label} accessible style={styles.entry}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text style={styles.label}>{label}</Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.lg },
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, flexBasis: 180, gap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flex: 1 },
});
