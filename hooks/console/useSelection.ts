import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsWide } from './useIsWide';

export interface Selection<Item> {
  selected: Item | undefined;
  next: Item | undefined;
  previous: Item | undefined;
  select(item: Item): void;
}

/** The open item of a list, kept in the address. When it leaves the list, the next takes its place. */
export function useSelection<Item extends { id: string }>(items: Item[] = []): Selection<Item> {
  const { id, ...params } = useLocalSearchParams<{ id?: string }>();
  const pathname = usePathname();
  const focused = useIsFocused();
  const isOpen = useIsWide() || id !== undefined;

  const found = items.findIndex((item) => item.id === id);
  const [place, setPlace] = useState(0);
  if (found >= 0 && found !== place) setPlace(found);
  const index = found >= 0 ? found : Math.min(place, items.length - 1);
  const selected = isOpen ? items[index] : undefined;

  const shownId = selected?.id;
  useEffect(() => {
    if (focused && shownId && shownId !== id) router.setParams({ id: shownId });
  }, [focused, shownId, id]);

  return {
    selected,
    next: items[index + 1],
    previous: items[index - 1],
    select(item) {
      if (isOpen) router.setParams({ id: item.id });
      else router.push({ pathname, params: { ...params, id: item.id } });
    },
  };
}
