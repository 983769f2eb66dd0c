import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { idSchema } from '@/domain/schemas';
import { readAll, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import { readVisible, signedCard } from '../members/encounters';
import { changePair } from '../pairs/change';
import { swipeRef, swipes } from '../pairs/collections';

/** Undoes the caller's latest swipe. The card is null when its member cannot return to the deck. */
export const rewind = operation({
  access: 'deluxe',
  input: z.object({ id: idSchema }),
  hourlyLimit: 10_000,
  turn: (_input, caller) => caller.id,
  async run(server, { id }, caller) {
    const [swipe] = await readAll(server.db, [swipeRef(server, caller.id, id)]);
    if (!swipe) refuse('rewindNotLatest');
    if (!swipe.undone) {
      const [later] = await readQuery(
        swipes(server)
          .where('fromId', '==', caller.id)
          .where('undone', '==', false)
          .where('createdAt', '>', swipe.createdAt)
          .limit(1),
      );
      if (later) refuse('rewindNotLatest');
      await changePair(server, caller.id, swipe.toId, { type: 'rewind', id });
    }
    const [meeting] = await readVisible(server, caller.id, [swipe.toId], 'deck');
    return { card: meeting ? await signedCard(server, meeting, { inDiscover: true }) : null };
  },
});
