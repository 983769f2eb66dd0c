import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 5;

/** Fills the window with something that can be pinched, dragged and double-tapped. */
export function Zoomable({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const inBounds = ({ x, y }: { x: number; y: number }, zoom: number) => {
    'worklet';
    const slack = (zoom - 1) / 2;
    return {
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    };
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, LARGEST_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(inBounds({ x: x + changeX, y: y + changeY }, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );
  const zoomed = useAnimatedStyle(() => {
    const { x, y } = inBounds(offset.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
