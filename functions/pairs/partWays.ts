import * as logger from 'firebase-functions/logger';
import { matches } from '../chat/matches';
import { forEachIn } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { changePair } from './change';
import { directMessages } from './collections';

/** Ends the matches and waiting requests of someone who was removed or has deleted their account. */
export const partWays = defineJob<{ userId: string }>({
  kind: 'partWays',
  async run(server, { userId }) {
    const leave = (a: string, b: string) =>
      changePair(server, userId, a === userId ? b : a, { type: 'leave' });

    const active = matches(server)
      .where('userIds', 'array-contains', userId)
      .where('active', '==', true);
    await forEachIn(active, ({ userA, userB }) => leave(userA, userB));
    for (const party of ['fromId', 'toId']) {
      const waiting = directMessages(server)
        .where(party, '==', userId)
        .where('status', '==', 'pending');
      await forEachIn(waiting, ({ fromId, toId }) => leave(fromId, toId));
    }
  },
});

/** Until a match ends, its list still shows the last message. The queued job makes good a failure here. */
export const partWaysNow = (server: Server, userId: string) =>
  partWays.run(server, { userId }).catch(logger.error);
