import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { layout, radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

export const THUMB_SIZE = 26;

export interface SliderScale {
  label: string;
  min: number;
  max: number;
  step?: number;
  /** How a value is written and spoken. */
  format?: (value: number) => string;
}

export const percentOf = (value: number, { min, max }: SliderScale) =>
  (100 * (value - min)) / (max - min);

interface SliderTrackProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  summary: string;
  /** The filled stretch, in percent. */
  from: number;
  to: number;
  children: ReactNode;
}

export function SliderTrack({ label, summary, from, to, onLayout, children }: SliderTrackProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.caption}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="title" tone="accent" style={styles.summary}>
          {summary}
        </Text>
      </View>
      <View onLayout={onLayout} style={styles.travel}>
        <View style={styles.rail} />
        <View style={[styles.fill, { left: `${from}%`, right: `${100 - to}%` }]} />
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const line = { height: 5, marginHorizontal: -10, borderRadius: radius.pill };
  return {
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
    summary: { fontSize: 24 },
    travel: {
      height: layout.touchTarget,
      justifyContent: 'center',
      marginHorizontal: THUMB_SIZE / 2,
      userSelect: 'none',
    },
    rail: { ...line, backgroundColor: colors.border },
    fill: { ...line, position: 'absolute', backgroundColor: colors.primary },
  };
});
