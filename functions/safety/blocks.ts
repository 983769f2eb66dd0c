import * as z from 'zod';
import { pairId } from '@/domain/pair/pair';
import { idSchema } from '@/domain/schemas';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import { applyEvent, changePair } from '../pairs/change';
import { blocks } from '../pairs/collections';
import { requireAcquaintance } from './acquaintance';

const memberInput = z.object({ memberId: idSchema });

export const block = operation({
  access: 'member',
  input: memberInput,
  hourlyLimit: 600,
  turn: ({ memberId }, caller) => pairId(caller.id, memberId),
  async run(server, { memberId }, caller) {
    await server.db.runTransaction(async (transaction) => {
      const known = await requireAcquaintance(server, transaction, caller.id, memberId);
      // A deleted account is gone for good, and a block would only put its id back in the database.
      if (known.pair.mine.blockedAt !== null || known.member?.user.deletedAt !== null) return;
      await applyEvent(server, transaction, known.pair, { type: 'block' });
      transaction.update(blocks(server).doc(`${caller.id}_${memberId}`), {
        blockedName: known.party.firstName,
      });
    });
  },
});

export const unblock = operation({
  access: 'member',
  input: memberInput,
  async run(server, { memberId }, caller) {
    await changePair(server, caller.id, memberId, { type: 'unblock' });
  },
});

/** Gives each name as it was at the block, and so nothing of what has become of its owner. */
export const blocked = operation({
  access: 'member',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const mine = blocks(server).where('blockerId', '==', caller.id);
    const { items, next } = await readPage(mine, { by: 'createdAt', direction: 'desc', after });
    return {
      next,
      items: items.map(({ blockedId, blockedName = '', createdAt }) => ({
        id: blockedId,
        firstName: blockedName,
        blockedAt: createdAt,
      })),
    };
  },
});
