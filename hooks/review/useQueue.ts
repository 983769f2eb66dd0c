import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useSelection } from '@/hooks/console/useSelection';
import { useCall } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages, type ItemOf } from '@/hooks/server/usePages';

export type Applicant = ItemOf<'review.queue'>;

const LOADED_AHEAD = 3;

/**
 * The live queue. The open application stays until this reviewer moves on, even if a colleague
 * decides it: otherwise the keys of a half-typed note would land on the next person.
 */
export function useQueue() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  const [held, setHeld] = useState<Applicant>();
  const { query, loadMore } = usePages('review.queue', {});
  const paged = query.data?.items;

  const isUnlisted = id && !finishedIds.includes(id) && paged?.every((item) => item.id !== id);
  const lookup = useCall('review.find', isUnlisted ? { id } : null, { staleTime: 0 });
  const unlisted = isUnlisted ? (lookup.data ?? held) : undefined;
  const isLookingUp = isUnlisted && !unlisted && lookup.isPending;
  const items = (isLookingUp ? undefined : paged)
    ?.filter((item) => item.id !== unlisted?.id && !finishedIds.includes(item.id))
    .concat(unlisted ?? [])
    .sort((a, b) => a.submittedAt - b.submittedAt);

  const selection = useSelection(items);
  const { selected } = selection;
  if (selected !== held) setHeld(selected);

  useFeed('applications', 'review.queue');
  useFeed('applications', 'review.find');
  useFreshPhotos('review.queue');
  const isNearEnd = selected && items?.slice(-LOADED_AHEAD).includes(selected) && !query.isError;
  useEffect(() => {
    if (isNearEnd) loadMore();
  });

  const following = selection.next ?? items?.find((item) => item !== selected);
  return {
    pages: { query: { ...query, data: items && { items } }, loadMore },
    selection,
    /** Who Skip leads to: the next in line, or the first again after the last. */
    following,
    hasLeft: lookup.data === null,
    finish: (applicant: Applicant) => setFinishedIds((ids) => [...ids, applicant.id]),
  };
}

export type ReviewQueue = ReturnType<typeof useQueue>;
