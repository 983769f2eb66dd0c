import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CardStack } from '@/components/discover/CardStack';
import { EmptyDeck } from '@/components/discover/EmptyDeck';
import { SwipeButtons } from '@/components/discover/SwipeButtons';
import { RequestComposer } from '@/components/requests/RequestComposer';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/constants/theme';
import { useDealing } from '@/hooks/discover/useDealing';
import { useDeckActions } from '@/hooks/discover/useDeckActions';
import type { Recipient } from '@/hooks/requests/useRequestForm';
import { t } from '@/i18n';

export function Deck({ onEditFilters }: { onEditFilters: () => void }) {
  const dealing = useDealing();
  const items = dealing.data ?? [];
  const isEmpty = items.length === 0;
  const { card, swipe, rewind } = useDeckActions(items[0]);
  const [writingTo, setWritingTo] = useState<Recipient | null>(null);

  // A screen reader's focus stays on the button, so it would not tell of the next card.
  const spoken = card && t('member.nameAndAge', { name: card.firstName, age: card.age });
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <View style={styles.deck}>
      <View style={styles.stage}>
        <QueryState query={dealing} skeleton={<Skeleton radius={radius.lg} style={styles.stage} />}>
          {() =>
            isEmpty && (
              <EmptyDeck
                looking={dealing.isFetching}
                onLookAgain={dealing.refetch}
                onEditFilters={onEditFilters}
              />
            )
          }
        </QueryState>
        <CardStack items={items} onSwipe={swipe} />
      </View>
      <SwipeButtons
        rewind={rewind}
        pass={isEmpty ? null : () => swipe('pass')}
        like={isEmpty ? null : () => swipe('like')}
        write={card ? () => setWritingTo({ card }) : null}
      />
      <RequestComposer to={writingTo} onClose={() => setWritingTo(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, gap: space.md, paddingBottom: space.md },
  stage: { flex: 1 },
});
