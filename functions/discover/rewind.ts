import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { idSchema } from '@/domain/schemas';
import { pagesOf, readAll } from '../core/firestore';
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
    // A swipe is erased with its member's account.
    if (!swipe) return { card: null };
    if (!swipe.undone) {
      const later = swipes(server)
        .where('fromId', '==', caller.id)
        .where('undone', '==', false)
        .where('createdAt', '>', swipe.createdAt);
      for await (const page of pagesOf(later)) {
        if (page.some((made) => !made.data().withRequest)) refuse('rewindNotLatest');
      }
      await changePair(server, caller.id, swipe.toId, { type: 'rewind', id });
    }
    const [meeting] = await readVisible(server, caller.id, [swipe.toId], 'deck');
    return { card: meeting ? await signedCard(server, meeting, { inDiscover: true }) : null };
  },
});
