import { StyleSheet, View } from 'react-native';
import { MemberTile } from '@/components/likes/MemberTile';
import { NoLikes } from '@/components/likes/NoLikes';
import { TileGrid, TileSkeletons } from '@/components/likes/TileGrid';
import { QueryState } from '@/components/ui/QueryState';
import { Spinner } from '@/components/ui/Spinner';
import { space } from '@/constants/theme';
import type { LikesList } from '@/domain/likes/lists';
import { useSwipe } from '@/hooks/discover/useSwipe';
import { useLikesList } from '@/hooks/likes/useLikes';

/** Either list as a paying member sees it. */
export function MemberList({ list }: { list: LikesList }) {
  const { query, cards, loadMore, pull } = useLikesList(list);
  const swipe = useSwipe();
  return (
    <QueryState query={query} skeleton={<TileSkeletons />}>
      {() =>
        cards.length === 0 && !query.hasNextPage ? (
          <NoLikes list={list} />
        ) : (
          <TileGrid
            data={cards}
            keyExtractor={({ id }) => id}
            onEndReached={loadMore}
            {...pull}
            ListFooterComponent={
              <View style={styles.foot}>{query.isFetchingNextPage && <Spinner />}</View>
            }
          >
            {(card) => <MemberTile card={card} list={list} onLike={() => swipe(card, 'like')} />}
          </TileGrid>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  foot: { padding: space.sm },
});
