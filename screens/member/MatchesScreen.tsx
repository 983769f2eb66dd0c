import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ConversationList } from '@/components/matches/ConversationList';
import { InboxTabs } from '@/components/matches/InboxTabs';
import { MatchesHeader } from '@/components/matches/MatchesHeader';
import { NewMatches } from '@/components/matches/NewMatches';
import { RequestList } from '@/components/requests/RequestList';
import { Screen } from '@/components/ui/Screen';
import { useMatches } from '@/hooks/matches/useMatches';

export function MatchesScreen() {
  const [search, setSearch] = useState<string | null>(null);
  const { tab: asked } = useLocalSearchParams<{ tab?: string }>();
  const tab = asked === 'requests' ? 'requests' : 'messages';
  const matches = useMatches(search ?? '');

  const top = (
    <>
      <NewMatches entries={matches.newMatches} onEndReached={matches.moreNewMatches} />
      <InboxTabs tab={tab} onChange={(next) => router.setParams({ tab: next })} />
    </>
  );

  return (
    <Screen padded={false} header={<MatchesHeader search={search} onSearch={setSearch} />}>
      {tab === 'requests' ? (
        <RequestList header={top} search={search ?? ''} />
      ) : (
        <ConversationList header={top} matches={matches} isSearching={Boolean(search?.trim())} />
      )}
    </Screen>
  );
}
