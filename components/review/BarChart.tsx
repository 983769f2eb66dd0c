import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

interface BarChartProps {
  title: string;
  days: { date: string; value: number }[];
  color: string;
}

const HEIGHT = 160;
const GRID = [1, 0.5, 0];
const BAR_SHARE = 0.66;

/** A top for the scale whose half is a round number too. */
function scaleTop(highest: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(highest / 1.6)));
  return Math.max(1, Math.ceil(highest / step)) * step;
}

const percent = (share: number) => `${100 * share}%`;

export function BarChart({ title, days, color }: BarChartProps) {
  const { colors } = useTheme();
  const highest = Math.ceil(Math.max(...days.map(({ value }) => value)));
  const top = scaleTop(highest);
  const dateAt = (share: number) =>
    moment(days[Math.round(share * (days.length - 1))]?.date).format('MMM D');
  const summary = t('review.overview.chartSummary', {
    title,
    from: dateAt(0),
    to: dateAt(1),
    highest,
  });

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={styles.scale}>
          {GRID.map((share) => (
            <Text key={share} variant="small" tone="muted">
              {share * top}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={HEIGHT}>
            {GRID.map(percent).map((y) => (
              <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
            ))}
            {days.map(({ date, value }, index) => (
              <Rect
                key={date}
                x={percent((index + (1 - BAR_SHARE) / 2) / days.length)}
                y={percent(1 - value / top)}
                width={percent(BAR_SHARE / days.length)}
                height={percent(value / top)}
                rx={3}
                fill={color}
              />
            ))}
          </Svg>
          <View style={styles.dates}>
            {GRID.map((share) => (
              <Text key={share} variant="small" tone="muted">
                {dateAt(1 - share)}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const { lineHeight } = typography.small;

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xl },
  chart: { flexDirection: 'row', gap: space.sm },
  scale: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: HEIGHT + lineHeight,
    marginTop: -lineHeight / 2,
  },
  plot: { flex: 1, gap: space.sm },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
