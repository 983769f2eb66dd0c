import * as z from 'zod';
import { heldPhotoKeys } from '@/domain/profile/changes';
import type { Profile } from '@/domain/profile/profile';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { signPhotos } from '../media/photos';
import { profiles } from '../members/collections';

export const pendingChanges = (server: Server) => profiles(server).where('pendingSince', '>', 0);

async function caseOf(server: Server, profile: Profile) {
  const { userId: id, firstName, birthdate, city, photoKeys, pending = [] } = profile;
  const signed = await signPhotos(server, heldPhotoKeys(profile));
  return {
    id,
    firstName,
    birthdate,
    city,
    since: profile.pendingSince ?? 0,
    photos: signed.filter(({ key }) => photoKeys.includes(key)),
    changes: pending.map((change) => ({
      ...change,
      photo: signed.find(({ key }) => key === change.value) ?? null,
    })),
  };
}

/** The members whose changes wait, oldest first. */
export const changes = operation({
  access: 'reviewer',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }) {
    const { items, next } = await readPage(pendingChanges(server), {
      by: 'pendingSince',
      direction: 'asc',
      after,
    });
    return { items: await Promise.all(items.map((profile) => caseOf(server, profile))), next };
  },
});
