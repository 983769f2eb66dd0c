import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SliderThumb } from '@/components/ui/SliderThumb';
import { percentOf, SliderTrack, type SliderScale } from '@/components/ui/SliderTrack';
import { layout } from '@/constants/theme';
import { t } from '@/i18n';

interface RangeSliderProps extends SliderScale {
  value: readonly [low: number, high: number];
  onChange: (value: [low: number, high: number]) => void;
}

const OVERHANG = layout.touchTarget / 2;

export function RangeSlider({ value: [low, high], onChange, ...scale }: RangeSliderProps) {
  const { label, min, max, step = 1, format = String } = scale;
  const [width, setWidth] = useState(1);
  const drag = useRef<{ origin: number; thumb?: 'low' | 'high' }>({ origin: 0 });

  const moveLow = (next: number) => onChange([Math.max(min, Math.min(next, high)), high]);
  const moveHigh = (next: number) => onChange([low, Math.min(max, Math.max(next, low))]);

  const follow = ({ nativeEvent }: GestureResponderEvent) => {
    const share = (nativeEvent.pageX - drag.current.origin) / width;
    const next = min + Math.round((share * (max - min)) / step) * step;
    // Thumbs that lie on each other wait to see which way the finger goes.
    if (!drag.current.thumb && low === high && next === low) return;
    drag.current.thumb ??= next < (low + high) / 2 ? 'low' : 'high';
    (drag.current.thumb === 'low' ? moveLow : moveHigh)(next);
  };

  const grab = ({ nativeEvent }: GestureResponderEvent) => {
    drag.current = { origin: nativeEvent.pageX - nativeEvent.locationX + OVERHANG };
    // True keeps an Android scroll view from taking the drag away.
    return true;
  };

  const spoken = { label: label.toLowerCase() };
  return (
    <SliderTrack
      label={label}
      summary={t('ui.range', { low: format(low), high: format(high) })}
      from={percentOf(low, scale)}
      to={percentOf(high, scale)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SliderThumb
        aria-label={t('ui.rangeLow', spoken)}
        scale={scale}
        value={low}
        onChange={moveLow}
      />
      <SliderThumb
        aria-label={t('ui.rangeHigh', spoken)}
        scale={scale}
        value={high}
        onChange={moveHigh}
      />
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={follow}
        onResponderRelease={follow}
        style={styles.touch}
      />
    </SliderTrack>
  );
}

const styles = StyleSheet.create({
  touch: { ...StyleSheet.absoluteFillObject, marginHorizontal: -OVERHANG },
});
