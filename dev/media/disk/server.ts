import '@/dev/guard';

import { createShelf } from '@/dev/media/shelf';
import type { MediaServer } from '@/functions/providers/interfaces';

export const photos = createShelf('disk');

export const provider: MediaServer = {
  signUpload: async (key, { maxBytes, expiresAt }) => ({
    url: photos.signedUrl('PUT', key, expiresAt, maxBytes),
    headers: { 'Content-Type': 'image/jpeg' },
  }),
  signView: async (key, expiresAt) => photos.signedUrl('GET', key, expiresAt),
  exists: photos.exists,
  remove: photos.remove,
};
