import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { env } from '@/dev/guard';
import { HttpError } from '@/dev/hub/http';

type Method = 'GET' | 'PUT';

/** A folder of write-once files, one per key, and the signed hub addresses that lead to them. */
export function createShelf(name: string) {
  const route = `/media/${name}`;

  const pathOf = (key: string) =>
    resolve(env('AKOMA_DATA_DIR'), 'media', `${name}-${encodeURIComponent(key)}`);

  const signatureOf = (...terms: [Method, string, number, number]) =>
    createHmac('sha256', env('AKOMA_SECRET'))
      .update(JSON.stringify([name, ...terms]))
      .digest('base64url')
      .slice(0, 22);

  return {
    route: `${route}/:key` as const,
    pathOf,
    exists: async (key: string) => existsSync(pathOf(key)),
    remove: (key: string) => rm(pathOf(key), { force: true }),

    signedUrl(method: Method, key: string, expiresAt: number, maxBytes = 0) {
      const pass = [expiresAt, maxBytes, signatureOf(method, key, expiresAt, maxBytes)].join('~');
      return `${env('AKOMA_HUB_URL')}${route}/${encodeURIComponent(key)}?pass=${pass}`;
    },

    verify(method: Method, key: string, pass: unknown) {
      const [expiry, limit, signature] = String(pass).split('~');
      const [expiresAt, maxBytes] = [Number(expiry), Number(limit)];
      if (signature !== signatureOf(method, key, expiresAt, maxBytes)) {
        throw new HttpError(403, 'This address is not signed.');
      }
      if (expiresAt <= Date.now()) throw new HttpError(403, 'This address has expired.');
      return { maxBytes };
    },

    async writeOnce(key: string, content: Uint8Array | string) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), content, { flag: 'wx' }).catch((error) => {
        throw error.code === 'EEXIST' ? new HttpError(409, 'This photo is already stored.') : error;
      });
    },
  };
}
