import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout, motion } from '@/constants/theme';
import { actionOfDrag, SWIPE_DISTANCE } from '@/domain/discover/drag';
import type { SwipeAction } from '@/domain/pair/pair';
import { haptics } from '@/services/haptics';

export interface CardMotion {
  /** In the stack, or on its way out by one side. */
  place: 'top' | 'under' | SwipeAction;
  /** The side that it flies in from, when it first appears. */
  from?: SwipeAction;
  /** Resolves to whether the card may go. */
  onSwipe: (action: SwipeAction) => Promise<boolean>;
}

export const SIDES = { like: 1, pass: -1, top: 0, under: 0 };

// A browser still reports the last speed of a pointer that has stood still for this long.
const AT_REST_AFTER = 100;
const DEGREES_PER_WIDTH = 16;
const UNDER_SCALE = 0.95;

const SPRING = { duration: motion.slow, dampingRatio: 0.78 };
export const FLIGHT = { duration: motion.slow, easing: Easing.out(Easing.quad) };

export function useCardMotion({ place, from, onSwipe }: CardMotion) {
  const width = Math.min(useWindowDimensions().width, layout.wideFrom);
  const offScreen = 1.4 * width;
  const x = useSharedValue(SIDES[from ?? 'top'] * offScreen);
  const y = useSharedValue(0);
  const scale = useSharedValue(place === 'under' ? UNDER_SCALE : 1);
  const movedAt = useSharedValue(0);
  const [dragged, setDragged] = useState(false);

  useEffect(() => {
    scale.set(withTiming(place === 'under' ? UNDER_SCALE : 1, { duration: motion.normal }));
    if (SIDES[place] === 0) for (const axis of [x, y]) axis.set(withSpring(0, SPRING));
    else x.set(withTiming(SIDES[place] * offScreen, FLIGHT));
  }, [place, offScreen, scale, x, y]);

  async function release(distance: number, speed: number) {
    // In a browser a click follows the release, and it must not turn the photo.
    setTimeout(() => setDragged(false));
    const action = actionOfDrag(distance, speed);
    if (action && (await onSwipe(action))) return;
    for (const axis of [x, y]) axis.set(withSpring(0, SPRING));
  }

  const tick = haptics.select;
  const gesture = Gesture.Pan()
    .enabled(place === 'top')
    .onStart(() => scheduleOnRN(setDragged, true))
    .onUpdate(({ translationX, translationY }) => {
      const crosses =
        Math.abs(x.get()) < SWIPE_DISTANCE && Math.abs(translationX) >= SWIPE_DISTANCE;
      if (crosses) scheduleOnRN(tick);
      x.set(translationX);
      y.set(translationY / 2);
      movedAt.set(Date.now());
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const isMoving = Date.now() - movedAt.get() < AT_REST_AFTER;
      scheduleOnRN(release, completed ? translationX : 0, isMoving ? velocityX : 0);
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { rotate: `${(x.get() / width) * DEGREES_PER_WIDTH}deg` },
      { scale: scale.get() },
    ],
  }));
  return { gesture, style, x, dragged };
}
