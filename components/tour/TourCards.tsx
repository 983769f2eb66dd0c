import { useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { TOUR_CARDS, TourPicture } from '@/components/tour/TourPicture';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { t } from '@/i18n';

export function TourCards({
  opacity,
  onFinish,
}: {
  opacity: Animated.Value;
  onFinish: () => void;
}) {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const isLast = index === TOUR_CARDS.length - 1;

  function turn() {
    setIndex(index + 1);
    pager.current?.scrollTo({ x: (index + 1) * width, animated });
  }

  function followSwipe(offset: number) {
    const nearest = Math.round(offset / width);
    if (Math.abs(offset - nearest * width) < 1) setIndex(nearest);
  }

  return (
    <Animated.View style={[styles.frame, { opacity }]}>
      <View style={styles.top}>
        <Text aria-live="polite" variant="overline" tone="gold">
          {t('tour.position', { number: index + 1, total: TOUR_CARDS.length })}
        </Text>
        <TextButton label={t('tour.skip')} tone="muted" onPress={onFinish} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) => followSwipe(nativeEvent.contentOffset.x)}
          scrollEventThrottle={16}
        >
          {TOUR_CARDS.map((card, place) => (
            <View key={card} aria-hidden={place !== index} style={[styles.card, { width }]}>
              <TourPicture card={card} />
              <Text role="heading" variant="heading" align="center">
                {t(`tour.${card}.title`)}
              </Text>
              <Text tone="muted" align="center">
                {t(`tour.${card}.message`)}
              </Text>
            </View>
          ))}
        </ScrollView>
      </ScrollView>
      <Button
        label={t(isLast ? 'tour.finish' : 'tour.next')}
        onPress={isLast ? onFinish : turn}
        style={styles.next}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  card: { gap: space.sm, paddingVertical: space.xs, paddingHorizontal: space.lg },
  next: { margin: space.lg },
}));
