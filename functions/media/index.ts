import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { isClosed } from '@/domain/member/status';
import {
  PHOTO_LIMITS,
  PHOTO_PURPOSES,
  PHOTO_URL_LIFETIME,
  PHOTO_URLS_PER_CALL,
} from '@/domain/photos';
import { idSchema } from '@/domain/schemas';
import { HOUR } from '@/domain/time';
import { feature } from '../core/feature';
import { operation, requireAccess } from '../core/operation';
import { requireProvider } from '../core/server';
import { personalData } from './personalData';
import { discardPhotos, photos, signPhotos } from './photos';
import { discardUnused, USE_CHECKED_AFTER } from './unused';
import { viewableKeys } from './viewing';

const startUpload = operation({
  access: 'signedIn',
  input: z.object({ purpose: z.enum(PHOTO_PURPOSES) }),
  hourlyLimit: 200,
  async run(server, { purpose }, caller) {
    if (purpose === 'ad') requireAccess(caller, 'reviewer');
    else if (purpose === 'chat') requireAccess(caller, 'member');
    else if (isClosed(caller.user.status)) refuse('forbidden');

    const key = randomUUID();
    const createdAt = server.now();
    const limits = {
      maxBytes: PHOTO_LIMITS.storedBytes,
      expiresAt: createdAt + PHOTO_URL_LIFETIME,
    };
    const target = await requireProvider(server, 'media').signUpload(key, limits);
    await photos(server)
      .doc(key)
      .set({
        key,
        ownerId: caller.id,
        purpose,
        createdAt,
        recipientId: null,
        evidence: false,
        checkAt: createdAt + (purpose === 'selfie' ? HOUR : USE_CHECKED_AFTER),
      });
    return { key, target };
  },
});

/** Leaves out, without a word, the photos that the caller may not see. */
const urls = operation({
  access: 'signedIn',
  input: z.object({ keys: z.array(idSchema).max(PHOTO_URLS_PER_CALL) }),
  run: async (server, { keys }, caller) =>
    signPhotos(server, await viewableKeys(server, caller, keys)),
});

export const media = feature({
  operations: { 'media.startUpload': startUpload, 'media.urls': urls },
  jobs: [discardPhotos],
  tidy: [discardUnused],
  personalData,
});
