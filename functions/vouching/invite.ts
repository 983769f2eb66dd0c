import moment from 'moment-timezone';
import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { DAY } from '@/domain/time';
import { codeFrom } from '@/domain/vouching/code';
import {
  INVITATION_DAYS,
  INVITATIONS_A_MONTH,
  ownView,
  type Invitation,
} from '@/domain/vouching/invitation';
import { invitationSchema } from '@/domain/vouching/schema';
import { readQuery } from '../core/firestore';
import { operation, type Caller } from '../core/operation';
import { keyedHash, type Server } from '../core/server';
import { invitations } from './collections';

// The sweep erases old ones, so a member has about a dozen at most.
const madeBy = (server: Server, { id }: Caller) => invitations(server).where('memberId', '==', id);

const monthOf = (server: Server, { user }: Caller) =>
  moment.tz(server.now(), user.timeZone).format('YYYY-MM');

const leftIn = (month: string, made: Invitation[]) =>
  INVITATIONS_A_MONTH - made.filter((invitation) => invitation.month === month).length;

/** Newest first. */
export const mine = operation({
  access: 'member',
  input: z.object({}),
  async run(server, _input, caller) {
    const made = await readQuery(madeBy(server, caller));
    const month = monthOf(server, caller);
    const items = made.sort((a, b) => b.createdAt - a.createdAt).map(ownView);
    return { month, left: leftIn(month, made), items };
  },
});

export const invite = operation({
  access: 'member',
  input: invitationSchema,
  turn: (_input, caller) => caller.id,
  run(server, { id, forName, words }, caller) {
    // The same id gives the same code, which makes the call safe to repeat.
    const code = codeFrom(Buffer.from(keyedHash(server, 'invitation', caller.id + id), 'hex'));
    const [month, createdAt] = [monthOf(server, caller), server.now()];
    const dates = { month, createdAt, expiresAt: createdAt + INVITATION_DAYS * DAY };
    const invitation = { code, memberId: caller.id, forName, words, ...dates, used: false };

    return server.db.runTransaction(async (transaction) => {
      const made = (await transaction.get(madeBy(server, caller))).docs.map((doc) => doc.data());
      const repeated = made.find((earlier) => earlier.code === code);
      if (repeated) return ownView(repeated);
      if (leftIn(month, made) <= 0) refuse('outOfInvitations', { limit: INVITATIONS_A_MONTH });
      transaction.create(invitations(server).doc(code), invitation);
      return ownView(invitation);
    });
  },
});
