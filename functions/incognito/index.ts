import * as z from 'zod';
import { incognitoAgain, settleIncognito } from '@/domain/incognito/lapse';
import { feature } from '../core/feature';
import { forEachIn } from '../core/firestore';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { listings } from '../members/collections';
import { changeMember } from '../members/save';

const set = operation({
  access: 'vip',
  input: z.object({ on: z.boolean() }),
  hourlyLimit: 120,
  async run(server, { on }, caller) {
    await changeMember(server, caller.id, ({ user }, transaction) => {
      bumpRevision(server, transaction, 'lounge');
      return {
        user: on ? incognitoAgain(user) : { ...user, incognito: false, incognitoLapse: null },
      };
    });
  },
});

const acknowledgeLapse = operation({
  access: 'member',
  input: z.object({}),
  async run(server, _input, caller) {
    await changeMember(server, caller.id, (member) => {
      // An open app sees a lapse before the sweep does.
      const user = settleIncognito(member, member, server.now());
      const incognitoLapse = user.incognitoLapse && { ...user.incognitoLapse, seen: true };
      return incognitoLapse ? { user: { ...user, incognitoLapse } } : {};
    });
  },
});

/** A listing stops hiding by the clock. Saving the member turns the switch off too, and tells them. */
async function settleLapses(server: Server): Promise<void> {
  const lapsed = listings(server)
    .where('incognitoUntil', '>', 0)
    .where('incognitoUntil', '<=', server.now())
    .orderBy('incognitoUntil');
  await forEachIn(lapsed, ({ id }) => changeMember(server, id, () => ({})));
}

export const incognito = feature({
  operations: { 'incognito.set': set, 'incognito.acknowledgeLapse': acknowledgeLapse },
  tidy: [settleLapses],
});
