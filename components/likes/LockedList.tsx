import { StyleSheet, View } from 'react-native';
import { HiddenTile } from '@/components/likes/HiddenTile';
import { NoLikes } from '@/components/likes/NoLikes';
import { TileGrid, TileSkeletons } from '@/components/likes/TileGrid';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { LikesList, Tally } from '@/domain/likes/lists';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { tallyLabel, useTally } from '@/hooks/likes/useLikes';
import { t } from '@/i18n';

/** Either list as a free member sees it. */
export function LockedList({ list }: { list: LikesList }) {
  return (
    <QueryState query={useTally(list)} skeleton={<TileSkeletons />}>
      {(tally) => (tally.count > 0 ? <Offer list={list} tally={tally} /> : <NoLikes list={list} />)}
    </QueryState>
  );
}

function Offer({ list, tally }: { list: LikesList; tally: Tally }) {
  const values = { count: tally.count, shown: tallyLabel(tally) };
  const unlock = () => openPaywall(list);
  return (
    <>
      <TileGrid data={Array.from({ length: tally.count }, (_, place) => ({ place }))}>
        {({ place }) => <HiddenTile place={place} onPress={unlock} />}
      </TileGrid>
      <View style={styles.offer}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t(`likes.${list}.count`, values)}
        </Text>
        <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.5}>
          {t(`likes.${list}.offer`, values)}
        </Text>
        <Button label={t(`likes.${list}.unlock`)} onPress={unlock} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.lg, paddingBottom: space.md },
  action: { marginTop: space.md },
});
