import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { PhotoRef } from '@/domain/photos';
import { mediaStore } from '@/services/providers/media';
import { queryClient } from '@/services/queryClient';

const RENEWALS_IN_A_ROW = 2;

/** A key keeps its first URL until that fails, so a refreshed list does not load its photos again. */
export function usePhotoUrl(photo: PhotoRef) {
  const queryKey = ['photoUrl', photo.key];
  const { data: url, refetch } = useQuery({
    queryKey,
    queryFn: () => mediaStore().urlFor(photo.key),
    initialData: photo.url,
    staleTime: Infinity,
  });
  const renewals = useRef(0);

  return {
    url,
    onLoad() {
      renewals.current = 0;
    },
    onError() {
      if (renewals.current++ >= RENEWALS_IN_A_ROW) return;
      if (photo.url && photo.url !== url) queryClient.setQueryData(queryKey, photo.url);
      else void refetch();
    },
  };
}
