import * as z from 'zod';
import { pairId } from '@/domain/pair/pair';
import { idSchema } from '@/domain/schemas';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { requireVisible } from '../members/encounters';
import { approach } from '../pairs/approach';
import { changePair } from '../pairs/change';
import { personalData } from './personalData';
import { send } from './send';
import { reviewRequests } from './withhold';

const senderInput = z.object({ fromId: idSchema });

const accept = operation({
  access: 'member',
  input: senderInput,
  async run(server, { fromId }, caller) {
    await server.db.runTransaction(async (transaction) => {
      const meeting = await requireVisible(server, caller.id, fromId, 'profile', transaction);
      await approach(server, transaction, caller, meeting, { type: 'accept' });
    });
    return { matchId: pairId(caller.id, fromId) };
  },
});

const decline = operation({
  access: 'member',
  input: senderInput,
  async run(server, { fromId }, caller) {
    await changePair(server, caller.id, fromId, { type: 'decline' });
  },
});

export const requests = feature({
  operations: { 'requests.send': send, 'requests.accept': accept, 'requests.decline': decline },
  jobs: [reviewRequests],
  personalData,
});
