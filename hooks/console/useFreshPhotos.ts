import { useEffect } from 'react';
import { PHOTO_URL_LIFETIME } from '@/domain/photos';
import { refresh } from '@/hooks/server/useCall';
import type { OperationName } from '@/services/api';

/** Staff get photo URLs only in an operation's reply, so it is asked again before they expire. */
export function useFreshPhotos(name: OperationName): void {
  useEffect(() => {
    const timer = setInterval(() => void refresh(name), PHOTO_URL_LIFETIME / 2);
    return () => clearInterval(timer);
  }, [name]);
}
