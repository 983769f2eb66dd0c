import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { unique } from '@/domain/lists';
import { REPORTS_PER_DECISION } from '@/domain/reports/decision';
import { photoKeysIn } from '@/domain/safety/report';
import { idSchema } from '@/domain/schemas';
import { readAll, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { signPhoto, signPhotos } from '../media/photos';
import { users } from '../members/collections';
import { cases, reports } from '../safety/collections';

/** Staff may be members too, and not even a count tells them of their own case. */
export const openReports = (server: Server, staffId: string) =>
  reports(server).where('state', '==', 'open').where('targetId', '!=', staffId);

export const openReportsOf = (server: Server, memberId: string) =>
  reports(server)
    .where('targetId', '==', memberId)
    .where('state', '==', 'open')
    .orderBy('createdAt');

export const queue = operation({
  access: 'moderator',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const page = await readPage(cases(server), { by: 'openedAt', direction: 'asc', after });
    const rows = page.items
      .filter(({ id }) => id !== caller.id)
      .map(async ({ photoKey, ...row }) => ({ ...row, photo: await signPhoto(server, photoKey) }));
    return { ...page, items: await Promise.all(rows) };
  },
});

export const readCase = operation({
  access: 'moderator',
  input: z.object({ memberId: idSchema }),
  async run(server, { memberId }, caller) {
    if (memberId === caller.id) refuse('ownCase');
    const [oldest, [user]] = await Promise.all([
      readQuery(openReportsOf(server, memberId).limit(REPORTS_PER_DECISION)),
      readAll(server.db, [users(server).doc(memberId)]),
    ]);
    const standing: 'member' | 'removed' | 'deleted' =
      user?.deletedAt !== null ? 'deleted' : user.status === 'accepted' ? 'member' : 'removed';
    return {
      standing,
      reports: oldest.map(({ targetIdentityKey: _, ...report }) => report),
      photos: await signPhotos(
        server,
        unique(oldest.flatMap(({ evidence }) => photoKeysIn(evidence))),
      ),
    };
  },
});
