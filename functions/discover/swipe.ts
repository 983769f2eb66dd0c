import * as z from 'zod';
import { pairId, SWIPE_ACTIONS } from '@/domain/pair/pair';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation, requireAccess } from '../core/operation';
import { requireVisible } from '../members/encounters';
import { approach } from '../pairs/approach';
import { swipeRef } from '../pairs/collections';

export const swipe = operation({
  access: 'member',
  input: z.object({ id: idSchema, toId: idSchema, action: z.enum(SWIPE_ACTIONS) }),
  hourlyLimit: 10_000,
  turn: (_input, caller) => caller.id,
  async run(server, { id, toId, action }, caller) {
    const { match } = await server.db.runTransaction(async (transaction) => {
      const [meeting, [repeated]] = await Promise.all([
        requireVisible(server, caller.id, toId, 'approach', transaction),
        readAll(transaction, [swipeRef(server, caller.id, id)]),
      ]);
      if (repeated) return meeting.pair;
      // A like after a pass is Second Chance.
      if (action === 'like' && meeting.pair.mine.pass) requireAccess(caller, 'deluxe');
      return approach(server, transaction, caller, meeting, { type: action, id });
    });
    return { matchId: match === 'active' ? pairId(caller.id, toId) : null };
  },
});
