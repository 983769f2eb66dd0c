import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { motion } from '@/constants/theme';
import { NATIVE_DRIVER } from '@/hooks/ui/useEased';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

const CLOSING_DISTANCE = 80;

/** `offset` follows a finger that pulls `handle` down. Letting go far enough down closes. */
export function useDragToClose(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const duration = useReducedMotion() ? 0 : motion.normal;

  const pulled = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - startY.current);
  const settle = () =>
    Animated.timing(offset, { toValue: 0, duration, useNativeDriver: NATIVE_DRIVER }).start();

  const handle: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => offset.setValue(pulled(event)),
    onResponderTerminate: settle,
    onResponderRelease: (event) => {
      if (pulled(event) > CLOSING_DISTANCE) onClose();
      // Also after closing, since the owner may ask first and keep the sheet open.
      settle();
    },
  };

  return { offset, handle };
}
