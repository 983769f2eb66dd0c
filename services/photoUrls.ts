import DataLoader from 'dataloader';
import { Refusal } from '@/domain/errors';
import { PHOTO_URLS_PER_CALL } from '@/domain/photos';
import { call } from './api';

const loader = new DataLoader<string, string>(
  async (keys) => {
    const signed = await call('media.urls', { keys: [...keys] });
    return keys.map(
      (key) => signed.find((photo) => photo.key === key)?.url ?? new Refusal('forbidden'),
    );
  },
  { cache: false, maxBatchSize: PHOTO_URLS_PER_CALL, batchScheduleFn: (send) => setTimeout(send) },
);

/** A signed URL from the server. Keys asked for together share one call. */
export const signedUrlFor = (key: string) => loader.load(key);
