import { View, type ViewProps } from 'react-native';
import { keyProps } from '@/components/ui/keyProps';
import { percentOf, THUMB_SIZE, type SliderScale } from '@/components/ui/SliderTrack';
import { fixedColors, layout, radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface SliderThumbProps extends ViewProps {
  scale: SliderScale;
  value: number;
  onChange: (value: number) => void;
}

const PAGE_STEPS = 10;

/** The part of a slider that keyboards and screen readers work. */
export function SliderThumb({ scale, value, onChange, style, ...props }: SliderThumbProps) {
  const styles = useStyles();
  const { label, min, max, step = 1, format = String } = scale;
  const move = (steps: number) => onChange(Math.min(max, Math.max(min, value + steps * step)));

  return (
    <View
      accessible
      // iOS gives the role "slider" no trait, so VoiceOver could not move it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={format(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => move(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...keyProps({
        ArrowRight: () => move(1),
        ArrowUp: () => move(1),
        ArrowLeft: () => move(-1),
        ArrowDown: () => move(-1),
        PageUp: () => move(PAGE_STEPS),
        PageDown: () => move(-PAGE_STEPS),
        Home: () => onChange(min),
        End: () => onChange(max),
      })}
      {...props}
      style={[styles.target, { left: `${percentOf(value, scale)}%` }, style]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    marginLeft: -layout.touchTarget / 2,
    padding: (layout.touchTarget - THUMB_SIZE) / 2,
    borderRadius: radius.pill,
    outlineColor: colors.accent,
    outlineOffset: -5,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: fixedColors.white,
  },
}));
