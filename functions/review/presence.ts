import * as z from 'zod';
import { PRESENCE_LASTS, type ReviewerPresence } from '@/domain/review/presence';
import { idSchema } from '@/domain/schemas';
import { collection, deleteAll, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';

const LARGEST_COMMITTEE = 50;

const reviewing = collection<ReviewerPresence>('reviewing');

/** Says which application the caller has open, if any. It is a courtesy, and locks nothing. */
export const open = operation({
  access: 'reviewer',
  input: z.object({ applicationId: idSchema.nullable() }),
  async run(server, { applicationId }, { id, user }) {
    const [batch, ref] = [server.db.batch(), reviewing(server).doc(id)];
    const until = server.now() + PRESENCE_LASTS;
    if (applicationId)
      batch.set(ref, { reviewerId: id, name: user.staffName, applicationId, until });
    else batch.delete(ref);
    bumpRevision(server, batch, 'reviewing');
    await batch.commit();
  },
});

export const colleagues = operation({
  access: 'reviewer',
  input: z.object({}),
  async run(server, _, caller) {
    const present = reviewing(server).where('until', '>', server.now()).limit(LARGEST_COMMITTEE);
    return (await readQuery(present)).filter(({ reviewerId }) => reviewerId !== caller.id);
  },
});

export const clearLapsedPresence = (server: Server) =>
  deleteAll(reviewing(server).where('until', '<=', server.now()));
