import * as z from 'zod';
import type { User } from '@/domain/member/user';
import type { Profile } from '@/domain/profile/profile';
import { readEach } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { signPhotos } from '../media/photos';
import { profiles, users } from '../members/collections';

export const pendingSelfies = (server: Server) => users(server).where('selfieSentAt', '>', 0);

async function caseOf(server: Server, user: User, profile: Profile | undefined) {
  const { id, status, selfie: check, selfieSentAt: since } = user;
  if (!profile || !check?.photoKey || !since) return [];
  const { firstName, birthdate, city, photoKeys } = profile;
  const [selfie, ...photos] = await signPhotos(server, [check.photoKey, ...photoKeys]);
  const person = { id, status, firstName, birthdate, city, photos };
  return selfie ? [{ ...person, since, pose: check.pose, selfie }] : [];
}

/** Oldest first. */
export const queue = operation({
  access: 'reviewer',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }) {
    const oldestFirst = { by: 'selfieSentAt', direction: 'asc', after } as const;
    const { items, next } = await readPage(pendingSelfies(server), oldestFirst);
    const ids = items.map(({ id }) => id);
    const found = await readEach(profiles(server), ids);
    const cases = await Promise.all(items.map((user, index) => caseOf(server, user, found[index])));
    return { items: cases.flat(), next };
  },
});
