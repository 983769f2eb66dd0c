import { useState } from 'react';
import { Deck } from '@/components/discover/Deck';
import { DiscoverHeader } from '@/components/discover/DiscoverHeader';
import { FiltersSheet } from '@/components/discover/FiltersSheet';
import { AcceptanceWelcome } from '@/components/status/AcceptanceWelcome';
import { Tour } from '@/components/tour/Tour';
import { Screen } from '@/components/ui/Screen';

export default function DiscoverScreen() {
  const [filtering, setFiltering] = useState(false);
  const editFilters = () => setFiltering(true);
  return (
    <Screen header={<DiscoverHeader onEditFilters={editFilters} />}>
      <Deck onEditFilters={editFilters} />
      <FiltersSheet visible={filtering} setVisible={setFiltering} />
      <AcceptanceWelcome />
      <Tour />
    </Screen>
  );
}
