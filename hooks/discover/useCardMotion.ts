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

/** A card let go this many points from the middle is swiped. */
export const SWIPE_DISTANCE = 110;
// A flick counts for as far as it would carry the card in this time.
const FLICK_SECONDS = 0.12;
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
  const [dragged, setDragged] = useState(false);

  useEffect(() => {
    scale.set(withTiming(place === 'under' ? UNDER_SCALE : 1, { duration: motion.normal }));
    if (SIDES[place] === 0) for (const axis of [x, y]) axis.set(withSpring(0, SPRING));
    else x.set(withTiming(SIDES[place] * offScreen, FLIGHT));
  }, [place, offScreen, scale, x, y]);

  async function release(reach: number) {
    // In a browser a click follows the release, and it must not turn the photo.
    setTimeout(() => setDragged(false));
    const goes = Math.abs(reach) >= SWIPE_DISTANCE && (await onSwipe(reach > 0 ? 'like' : 'pass'));
    if (!goes) for (const axis of [x, y]) axis.set(withSpring(0, SPRING));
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
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      // A card flung back toward the middle is a change of mind, not a swipe the other way.
      scheduleOnRN(release, completed && reach * translationX > 0 ? reach : 0);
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
