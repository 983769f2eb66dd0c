import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { SliderThumb } from '@/components/ui/SliderThumb';
import { percentOf, SliderTrack, THUMB_SIZE, type SliderScale } from '@/components/ui/SliderTrack';
import { layout } from '@/constants/theme';

interface SliderProps extends SliderScale {
  value: number;
  onChange: (value: number) => void;
}

export function Slider({ value, onChange, ...scale }: SliderProps) {
  const { label, min, max, step = 1, format = String } = scale;
  return (
    <SliderTrack label={label} summary={format(value)} from={0} to={percentOf(value, scale)}>
      <SliderThumb scale={scale} value={value} onChange={onChange} />
      <View aria-hidden style={styles.touch}>
        <NativeSlider
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.slider}
        />
      </View>
    </SliderTrack>
  );
}

const styles = StyleSheet.create({
  // The platform's slider takes the touches, unseen. iOS gives none to a fully clear view.
  touch: { ...StyleSheet.absoluteFillObject, marginHorizontal: -THUMB_SIZE / 2, opacity: 0.02 },
  slider: { height: layout.touchTarget, flexDirection: 'row' },
});
