import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { motion } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

export const NATIVE_DRIVER = Platform.OS !== 'web';

interface Options {
  from?: number;
  duration?: number;
  /** A new function restarts the animation, so keep it stable. */
  onArrive?: () => void;
}

/** An animated value that eases to `target` whenever it changes, or jumps under reduced motion. */
export function useEased(target: number, options: Options = {}) {
  const [value] = useState(() => new Animated.Value(options.from ?? target));
  const duration = useReducedMotion() ? 0 : (options.duration ?? motion.normal);
  const { onArrive } = options;

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    animation.start(({ finished }) => finished && onArrive?.());
    return () => animation.stop();
  }, [duration, onArrive, target, value]);

  return value;
}
