import { call } from '@/services/api';
import { signedUrlFor } from '@/services/photoUrls';
import type { MediaStore } from '@/services/providers/interfaces';

import { findFile, keepFile } from './files';

export const provider: MediaStore = {
  async upload({ uri, purpose }, onProgress) {
    const { key, target } = await call('media.startUpload', { purpose });
    await keepFile(key, uri);
    const body = JSON.stringify(await findFile(key));
    const response = await fetch(target.url, { method: 'PUT', headers: target.headers, body });
    if (!response.ok) throw new Error(await response.text());
    onProgress?.(1);
    return key;
  },

  async urlFor(key) {
    // The server still decides who may see the photo.
    await signedUrlFor(key);
    const file = await findFile(key);
    if (!file) throw new Error('This photo is on another device.');
    return file.address;
  },
};
