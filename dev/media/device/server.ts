import '@/dev/guard';

import { readFile } from 'node:fs/promises';

import { createShelf } from '@/dev/media/shelf';
import type { MediaServer } from '@/functions/providers/interfaces';

/** The photos never leave their device: the server only notes where on it each one is. */
export const addresses = createShelf('device');

export const provider: MediaServer = {
  signUpload: async (key, { maxBytes, expiresAt }) => ({
    url: addresses.signedUrl('PUT', key, expiresAt, maxBytes),
    headers: { 'Content-Type': 'application/json' },
  }),
  signView: async (key) =>
    (await addresses.exists(key)) ? readFile(addresses.pathOf(key), 'utf8') : 'about:blank',
  exists: addresses.exists,
  remove: addresses.remove,
};
