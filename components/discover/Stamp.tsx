import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors, radius, space, themes } from '@/constants/theme';
import { SWIPE_DISTANCE } from '@/domain/discover/drag';
import type { SwipeAction } from '@/domain/pair/pair';
import { SIDES } from '@/hooks/discover/useCardMotion';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface StampProps {
  action: SwipeAction;
  /** How far the card is from the middle. */
  x: SharedValue<number>;
}

/** Comes down on a card as it is dragged, and is whole where letting go would swipe. */
export const Stamp = memo(function Stamp({ action, x }: StampProps) {
  const styles = useStyles();
  const side = SIDES[action];
  const pressed = useAnimatedStyle(() => {
    const share = clamp((side * x.get()) / SWIPE_DISTANCE, 0, 1) ** 2;
    return {
      opacity: share,
      transform: [{ rotate: `${-12 * side}deg` }, { scale: 1.3 - 0.3 * share }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[action], pressed]}>
      <Icon solid icon={action === 'like' ? Heart : X} size={28} tone="onPhoto" />
      <Text variant="headline" tone="onPhoto" allowFontScaling={false}>
        {t(`discover.${action}`)}
      </Text>
    </Animated.View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  stamp: {
    position: 'absolute',
    top: space.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 3,
    borderRadius: radius.md,
    borderColor: fixedColors.onPhoto,
    pointerEvents: 'none',
  },
  like: { left: space.xl, backgroundColor: colors.primary },
  pass: { right: space.xl, backgroundColor: themes.plum.colors.background },
}));
