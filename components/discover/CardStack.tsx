import { StyleSheet, View } from 'react-native';
import { SwipeCard } from '@/components/discover/SwipeCard';
import { UpcomingPhotos } from '@/components/discover/UpcomingPhotos';
import type { DeckItem } from '@/domain/discover/deck';
import type { CardMotion } from '@/hooks/discover/useCardMotion';
import { useDeck } from '@/store/deck';

interface CardStackProps extends Pick<CardMotion, 'onSwipe'> {
  items: DeckItem[];
}

const CARDS_DRAWN = 3;

/** One keyed list from the bottom up, so that a card stays mounted from under the top until it is gone. */
export function CardStack({ items, onSwipe }: CardStackProps) {
  const { leaving, returned } = useDeck();
  const layers = [
    ...leaving.map(({ item, action }) => ({ item, place: action })),
    ...items
      .filter(({ key }) => !leaving.some(({ item }) => item.key === key))
      .slice(0, CARDS_DRAWN)
      .map((item, depth) => ({ item, place: depth === 0 ? 'top' : 'under' }) as const),
  ].reverse();

  return (
    <View style={styles.stack}>
      <UpcomingPhotos />
      {layers.map(({ item, place }) => (
        <SwipeCard
          key={item.key}
          item={item}
          place={place}
          from={returned?.item.key === item.key ? returned.action : undefined}
          onSwipe={onSwipe}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
});
