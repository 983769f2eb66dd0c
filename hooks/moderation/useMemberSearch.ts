import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { cleanLine } from '@/domain/text';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { usePages, type ItemOf } from '@/hooks/server/usePages';
import { useSettled } from '@/hooks/ui/useSettled';

export type MemberRecord = ItemOf<'moderation.search'>;

const TYPING_PAUSE = 250;

/** The search is kept in the address, so that a reload or a link finds the same people. */
export function useMemberSearch() {
  const { q: query = '' } = useLocalSearchParams<{ q?: string }>();
  const [typed, setTyped] = useState(query);
  const settled = useSettled(cleanLine(typed), TYPING_PAUSE);
  useEffect(() => {
    if (settled !== undefined) router.setParams({ q: settled || undefined });
  }, [settled]);

  useFreshPhotos('moderation.search');
  return { typed, setTyped, query, pages: usePages('moderation.search', { query }) };
}
