import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { cornersOf } from '@/components/chat/corners';
import { layout, motion, radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { NATIVE_DRIVER } from '@/hooks/ui/useEased';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { t } from '@/i18n';

/** When in the wave each dot is at its brightest. */
const PEAKS = [0.3, 0.5, 0.7];

export function TypingBubble({ name }: { name: string }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [wave] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return;
    const timing = { duration: 3 * motion.slow, easing: Easing.linear };
    const loop = Animated.loop(
      Animated.timing(wave, { ...timing, toValue: 1, useNativeDriver: NATIVE_DRIVER }),
    );
    loop.start();
    return () => loop.stop();
  }, [wave, still]);

  const glowAt = (peak: number) =>
    wave.interpolate({
      inputRange: [peak - 0.3, peak, peak + 0.3],
      outputRange: [0.35, 1, 0.35],
      extrapolate: 'clamp',
    });

  return (
    <View
      accessible
      role="status"
      aria-label={t('chat.typing', { name })}
      style={[styles.bubble, cornersOf(false, true)]}
    >
      {PEAKS.map((peak) => (
        <Animated.View key={peak} style={[styles.dot, { opacity: glowAt(peak) }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    height: layout.touchTarget,
    marginLeft: space.lg,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.muted },
}));
