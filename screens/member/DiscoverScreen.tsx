import { useState } from 'react';
import { Deck } from '@/components/discover/Deck';
import { DiscoverHeader } from '@/components/discover/DiscoverHeader';
import { FiltersSheet } from '@/components/discover/FiltersSheet';
import { PausedScreen } from '@/components/pause/PausedScreen';
import { AcceptanceWelcome } from '@/components/status/AcceptanceWelcome';
import { Tour } from '@/components/tour/Tour';
import { Screen } from '@/components/ui/Screen';
import { usePause } from '@/hooks/pause/usePause';

export function DiscoverScreen() {
  return (
    <>
      {usePause().on ? <PausedScreen tab="discover" /> : <Browsing />}
      <AcceptanceWelcome />
    </>
  );
}

function Browsing() {
  const [filtering, setFiltering] = useState(false);
  const editFilters = () => setFiltering(true);
  return (
    <Screen header={<DiscoverHeader onEditFilters={editFilters} />}>
      <Deck onEditFilters={editFilters} />
      <FiltersSheet visible={filtering} setVisible={setFiltering} />
      <Tour />
    </Screen>
  );
}
