import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { PhotoRef } from '@/domain/photos';
import { mediaStore } from '@/services/providers/media';
import { queryClient } from '@/services/queryClient';

const MAX_CONSECUTIVE_RETRIES = 2;

/** A key keeps its first URL until that fails, so a refreshed list does not load its photos again. */
export function usePhotoUrl(photo: PhotoRef) {
  const queryKey = ['photoUrl', photo.key];
  const { data: url, refetch } = useQuery({
    queryKey,
    queryFn: () => mediaStore().urlFor(photo.key),
    initialData: photo.url,
    staleTime: Infinity,
  });
  // Keyed by `photo.key`, because a list recycles a row for other photos.
  const retryCounts = useRef<Record<string, number>>({});

  return {
    url,
    onLoad() {
      retryCounts.current = {};
    },
    onError() {
      const retryCount = retryCounts.current[photo.key] ?? 0;
      if (retryCount >= MAX_CONSECUTIVE_RETRIES) return;
      retryCounts.current = { [photo.key]: retryCount + 1 };
      if (photo.url && photo.url !== url) queryClient.setQueryData(queryKey, photo.url);
      else void refetch();
    },
  };
}
