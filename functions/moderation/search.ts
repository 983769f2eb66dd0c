import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { User } from '@/domain/member/user';
import { isPhoneSearch, searchKey } from '@/domain/moderation/search';
import { contentOf, type Profile } from '@/domain/profile/profile';
import { idSchema, lineSchema } from '@/domain/schemas';
import { normalizePhone } from '@/domain/signIn/phone';
import { readEach } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { signPhotos } from '../media/photos';
import { profiles, users } from '../members/collections';
import { getAccessibleStatuses } from './access';

function matching(people: Query<User>, typed: string): Query<User> {
  if (!typed) return people;
  if (idSchema.safeParse(typed).success) return people.where('id', '==', typed.toLowerCase());
  if (!isPhoneSearch(typed)) return people.where('searchKeys', 'array-contains', searchKey(typed));
  const phone = normalizePhone(typed) ?? normalizePhone(typed.replace(/^(00)?/, '+'));
  return people.where('phone', '==', phone ?? typed);
}

async function recordOf(server: Server, user: User, profile: Profile | undefined) {
  return {
    id: user.id,
    status: user.status,
    verified: user.verified,
    phoneEnding: user.phone?.slice(-4) ?? null,
    /** Null once a closed profile has been erased. */
    content: profile ? contentOf(profile) : null,
    photos: await signPhotos(server, profile?.photoKeys ?? []),
  };
}

/** Newest accounts first. */
export const search = operation({
  access: 'moderator',
  input: z.object({ query: lineSchema({ min: 0, max: 60 }), after: cursorSchema }),
  async run(server, { query, after }, caller) {
    const people = users(server)
      .where('deletedAt', '==', null)
      .where('status', 'in', getAccessibleStatuses(caller.user));
    const page = await readPage(matching(people, query), {
      by: 'createdAt',
      direction: 'desc',
      after,
    });
    const ids = page.items.map(({ id }) => id);
    const found = await readEach(profiles(server), ids);
    const records = page.items.map((user, index) => recordOf(server, user, found[index]));
    return { ...page, items: await Promise.all(records) };
  },
});
