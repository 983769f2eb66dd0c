import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { cleanLine } from '@/domain/text';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useCall } from '@/hooks/server/useCall';
import { usePages, type ItemOf } from '@/hooks/server/usePages';
import { useSettled } from '@/hooks/ui/useSettled';

export type MemberRecord = ItemOf<'moderation.search'>;

const TYPING_PAUSE = 250;

/** The search is kept in the address, so that a reload or a link finds the same people. */
export function useMemberSearch() {
  const { q: query = '', id } = useLocalSearchParams<{ q?: string; id?: string }>();
  const [typed, setTyped] = useState(query);
  const settled = useSettled(cleanLine(typed), TYPING_PAUSE);
  useEffect(() => {
    if (settled !== undefined) router.setParams({ q: settled || undefined });
  }, [settled]);

  const { query: found, loadMore } = usePages('moderation.search', { query });
  const paged = found.data?.items;
  useFreshPhotos('moderation.search');

  // A link can name someone beyond the first page, who then heads the list.
  const [link] = useState({ id, query });
  const isBeyond = link.query === query && paged?.every((member) => member.id !== link.id);
  const linked = useCall('moderation.search', link.id && isBeyond ? { query: link.id } : null);
  const data =
    paged && !linked.isLoading ? { items: [...(linked.data?.items ?? []), ...paged] } : undefined;

  return { typed, setTyped, query, pages: { query: { ...found, data }, loadMore } };
}
