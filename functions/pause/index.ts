import * as z from 'zod';
import { settleIncognito } from '@/domain/incognito/lapse';
import type { User } from '@/domain/member/user';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import { changeMember } from '../members/save';

/** Open to applicants, who can choose to start paused. */
const switchOf = (fields: (on: boolean) => Partial<User>) =>
  operation({
    access: 'signedIn',
    input: z.object({ on: z.boolean() }),
    hourlyLimit: 120,
    async run(server, { on }, caller) {
      await changeMember(server, caller.id, (member, transaction) => {
        // Only someone who has held a plan can have posts whose name comes or goes.
        if (member.entitlement) bumpRevision(server, transaction, 'lounge');
        // A lapse that the sweep has not reached comes first, or it would undo this choice.
        return { user: { ...settleIncognito(member, member, server.now()), ...fields(on) } };
      });
    },
  });

/** Its data is part of the user, and is exported and erased with that. */
export const pause = feature({
  operations: {
    'pause.set': switchOf((on) => ({ pausedBy: on ? 'choice' : null })),
    'pause.setOnLapse': switchOf((on) => ({ pauseOnLapse: on })),
  },
});
