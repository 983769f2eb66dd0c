import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from '@/components/ui/indicators';
import { radius } from '@/constants/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, style }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={style}
    >
      <View aria-hidden style={styles.bar}>
        <Bar progress={value} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radius.pill },
});
