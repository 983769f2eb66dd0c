import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AdFace } from '@/components/discover/AdFace';
import { Stamp } from '@/components/discover/Stamp';
import { MemberCard } from '@/components/member/MemberCard';
import type { DeckItem } from '@/domain/discover/deck';
import type { Card } from '@/domain/member/card';
import { FLIGHT, SIDES, useCardMotion, type CardMotion } from '@/hooks/discover/useCardMotion';
import { openFromDeck } from '@/hooks/discover/useDeckActions';
import { endFlight } from '@/store/deck';

const MemberFace = memo(function MemberFace({ card, inert }: { card: Card; inert: boolean }) {
  return <MemberCard card={card} inert={inert} onOpen={() => openFromDeck(card)} />;
});

export function SwipeCard({ item, ...motion }: CardMotion & { item: DeckItem }) {
  const { gesture, style, x, dragged } = useCardMotion(motion);
  const isTop = motion.place === 'top';
  const isLeaving = SIDES[motion.place] !== 0;
  const inert = !isTop || dragged;

  useEffect(() => {
    if (!isLeaving) return;
    const timer = setTimeout(() => endFlight(item.key), FLIGHT.duration);
    return () => clearTimeout(timer);
  }, [isLeaving, item.key]);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View aria-hidden={!isTop} style={[styles.card, !isTop && styles.untouched, style]}>
        {'card' in item ? (
          <>
            <MemberFace card={item.card} inert={inert} />
            <Stamp action="like" x={x} />
            <Stamp action="pass" x={x} />
          </>
        ) : (
          <AdFace number={item.adNumber} inert={inert} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { ...StyleSheet.absoluteFillObject, userSelect: 'none' },
  untouched: { pointerEvents: 'none' },
});
