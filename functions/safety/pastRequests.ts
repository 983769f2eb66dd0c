import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { reportSchema } from '@/domain/safety/schema';
import { deleteAll, readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { sealedRequests } from './collections';
import { fileReport } from './fileReport';

/** Reads nothing but the seals, so that a block looks like any other reason for a request to go. */
export const pastRequests = operation({
  access: 'member',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const mine = sealedRequests(server)
      .where('toId', '==', caller.id)
      .where('expiresAt', '>', server.now());
    const { items, next } = await readPage(mine, { by: 'expiresAt', direction: 'desc', after });
    return {
      next,
      items: items.map(({ id, sender: { firstName }, message: { sentAt }, expiresAt }) => ({
        id,
        firstName,
        sentAt,
        expiresAt,
      })),
    };
  },
});

export const reportPastRequest = operation({
  access: 'member',
  input: reportSchema.extend({ seal: z.hash('sha256') }),
  hourlyLimit: 60,
  async run(server, { seal, ...complaint }, caller) {
    const [sealed] = await readAll(server.db, [sealedRequests(server).doc(seal)]);
    if (sealed?.toId !== caller.id || server.now() >= sealed.expiresAt) refuse('memberUnavailable');
    await fileReport(server, caller, { ...complaint, targetId: sealed.sender.id });
  },
});

export const eraseExpiredRequests = (server: Server) =>
  deleteAll(sealedRequests(server).where('expiresAt', '<=', server.now()).orderBy('expiresAt'));
