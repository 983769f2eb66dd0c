import { useEffect, useState } from 'react';
import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { motion, radius as corners } from '@/constants/theme';
import { NATIVE_DRIVER } from '@/hooks/ui/useEased';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { useTheme } from '@/hooks/ui/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = corners.md, style }: SkeletonProps) {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    if (still) return;
    const timing = { duration: 2 * motion.slow, useNativeDriver: NATIVE_DRIVER };
    const fades = [0.4, 0.8].map((toValue) => Animated.timing(opacity, { ...timing, toValue }));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  const shape = { width, height, minHeight: 12, borderRadius: radius };
  return (
    <Animated.View
      aria-hidden
      style={[shape, { opacity, backgroundColor: colors.border }, style]}
    />
  );
}
