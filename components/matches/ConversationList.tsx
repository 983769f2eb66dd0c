import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConversationRow } from '@/components/matches/ConversationRow';
import { NoConversations } from '@/components/matches/NoConversations';
import { EnableNotificationsRow } from '@/components/notifications/EnableNotificationsRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { space } from '@/constants/theme';
import type { useMatches } from '@/hooks/matches/useMatches';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useNow } from '@/hooks/session/useNow';

interface ConversationListProps {
  header: ReactElement;
  matches: ReturnType<typeof useMatches>;
  isSearching: boolean;
}

export function ConversationList({ header, matches, isSearching }: ConversationListProps) {
  const { query, conversations, newMatches, moreConversations } = matches;
  const now = useNow();
  const { permission } = usePushPermission();
  const offersPush = permission === 'undetermined' && conversations.length > 0 && !isSearching;

  const empty = (
    <View style={styles.inset}>
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {() => <NoConversations isSearching={isSearching} newMatch={newMatches[0]?.match} />}
      </QueryState>
    </View>
  );
  const offer = (
    <View style={styles.inset}>
      <ListGroup>
        <EnableNotificationsRow />
      </ListGroup>
    </View>
  );

  return (
    <FlashList
      data={conversations}
      keyExtractor={({ match }) => match.id}
      renderItem={({ item }) => <ConversationRow {...item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={offersPush ? offer : null}
      // A conversation that moves to the top must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={moreConversations}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
