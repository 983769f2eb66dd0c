import { matches } from '../chat/matches';
import { pagesOf } from '../core/firestore';
import { defineJob } from '../jobs/queue';
import { changePair } from './change';
import { directMessages } from './collections';

const PAIRS_AT_ONCE = 10;

/** Ends the matches and waiting requests of someone who was removed or has deleted their account. */
export const partWays = defineJob<{ userId: string }>({
  kind: 'partWays',
  async run(server, { userId }) {
    const leave = (a: string, b: string) =>
      changePair(server, userId, a === userId ? b : a, { type: 'leave' });

    const active = matches(server)
      .where('userIds', 'array-contains', userId)
      .where('active', '==', true);
    for await (const page of pagesOf(active, PAIRS_AT_ONCE)) {
      await Promise.all(page.map((match) => leave(match.data().userA, match.data().userB)));
    }
    for (const party of ['fromId', 'toId']) {
      const waiting = directMessages(server)
        .where(party, '==', userId)
        .where('status', '==', 'pending');
      for await (const page of pagesOf(waiting, PAIRS_AT_ONCE)) {
        await Promise.all(page.map((request) => leave(request.data().fromId, request.data().toId)));
      }
    }
  },
});
