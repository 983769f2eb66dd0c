import { skipToken, useQuery } from '@tanstack/react-query';
import type { PhotoRef } from '@/domain/photos';
import { outgoingPhotoUri } from '@/services/chat/outbox';

/** A photo with no key yet is shown from the outbox's copy, and stays so once sent, with no flicker. */
export function useBubblePhoto(messageId: string, key: string | null): PhotoRef | null {
  const { data: url } = useQuery({
    queryKey: ['outgoingPhoto', messageId],
    queryFn: key ? skipToken : () => outgoingPhotoUri(messageId),
    networkMode: 'always',
    staleTime: Infinity,
  });
  if (url) return { key: key ?? messageId, url };
  return key ? { key } : null;
}
