import * as z from 'zod';
import type { SealedChat } from '@/domain/safety/sealedChat';
import { matches, messages } from '../chat/matches';
import { forEachIn, pagesOf } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { discardPhotos } from '../media/photos';
import { changePair } from '../pairs/change';
import { sealedChats } from './collections';

/** Reads nothing but the seals, so that an unmatch, a block and a deletion all look alike. */
export const pastMatches = operation({
  access: 'member',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const mine = sealedChats(server)
      .where('userIds', 'array-contains', caller.id)
      .where('expiresAt', '>', server.now());
    const { items, next } = await readPage(mine, { by: 'expiresAt', direction: 'desc', after });
    return {
      next,
      items: items.flatMap(({ parties, matchedAt, expiresAt }) =>
        parties
          .filter(({ id }) => id !== caller.id)
          .map(({ id, firstName }) => ({ id, firstName, matchedAt, expiresAt })),
      ),
    };
  },
});

async function eraseChat(server: Server, { id, userIds }: SealedChat) {
  for await (const page of pagesOf(messages(server, id).where('photoKey', '>', ''))) {
    await discardPhotos.run(server, { keys: page.flatMap((sent) => sent.data().photoKey ?? []) });
  }
  await server.db.recursiveDelete(server.db.doc(`channels/${id}`));
  await changePair(server, ...userIds, { type: 'erase' });
  await matches(server).doc(id).delete();
  // The seal goes last, so that the next sweep finishes a run that was cut off.
  await sealedChats(server).doc(id).delete();
}

export async function eraseExpiredChats(server: Server): Promise<void> {
  const expired = sealedChats(server).where('expiresAt', '<=', server.now()).orderBy('expiresAt');
  await forEachIn(expired, (sealed) => eraseChat(server, sealed));
}
