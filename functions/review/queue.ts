import * as z from 'zod';
import type { Application } from '@/domain/review/application';
import { idSchema } from '@/domain/schemas';
import { applications } from '../application/collections';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { signPhotos } from '../media/photos';
import { users } from '../members/collections';
import { readVouch } from '../vouching/read';

export const pendingApplications = (server: Server) =>
  applications(server).where('decision', '==', 'pending');

async function buildCase(server: Server, application: Application, reviewerId: string) {
  const { id, userId, submittedAt, version, content, previous } = application;
  const [photos, [user]] = await Promise.all([
    signPhotos(server, content.photoKeys),
    readAll(server.db, [users(server).doc(userId)]),
  ]);
  // A reviewer may not read the `history` or `vouch` of their own application.
  const isOwnApplication = userId === reviewerId;
  const history = isOwnApplication ? [] : application.history;
  const trust = {
    verified: user?.verified ?? false,
    vouch: user?.vouched && !isOwnApplication ? await readVouch(server, userId) : null,
  };
  return { id, userId, submittedAt, version, content, previous, history, photos, ...trust };
}

/** Each item is the whole application, so that opening the next one needs no call. */
export const queue = operation({
  access: 'reviewer',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const oldestFirst = { by: 'submittedAt', direction: 'asc', after } as const;
    const { items, next } = await readPage(pendingApplications(server), oldestFirst);
    return {
      items: await Promise.all(items.map((item) => buildCase(server, item, caller.id))),
      next,
    };
  },
});

/** One application from anywhere in the queue, for a link to it. Null once it has left. */
export const find = operation({
  access: 'reviewer',
  input: z.object({ id: idSchema }),
  async run(server, { id }, caller) {
    const [application] = await readAll(server.db, [applications(server).doc(id)]);
    return application?.decision === 'pending' ? buildCase(server, application, caller.id) : null;
  },
});
