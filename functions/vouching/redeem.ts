import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { HOUR, MINUTE } from '@/domain/time';
import { CODE_LENGTH, readCode } from '@/domain/vouching/code';
import { WRONG_CODES_AN_HOUR } from '@/domain/vouching/invitation';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import { users } from '../members/collections';
import { changeMember } from '../members/save';
import { invitations, vouches, wrongCodes } from './collections';

const LONGEST_PASTE = 4000;

export const redeem = operation({
  access: 'applicant',
  input: z.object({ typed: z.string().max(LONGEST_PASTE) }),
  turn: (_input, caller) => caller.id,
  async run(server, { typed }, { id: applicantId }) {
    const code = readCode(typed) ?? refuse('invitationMalformed', { length: CODE_LENGTH });
    const [ref, wrongRef] = [invitations(server).doc(code), wrongCodes(server).doc(applicantId)];
    const now = server.now();

    const saved = await changeMember(server, applicantId, async ({ user }, transaction) => {
      if (user.status === 'draft') refuse('forbidden');
      // An application takes one, so a repeat or a second code changes nothing and spends nothing.
      if (user.vouched) return {};
      const [invitation, wrong] = await readAll(transaction, [ref, wrongRef]);
      const times = (wrong?.times ?? []).filter((at) => now < at + HOUR);
      if (times.length >= WRONG_CODES_AN_HOUR) {
        refuse('tooManyInvitationTries', {
          count: Math.ceil((Math.min(...times) + HOUR - now) / MINUTE),
        });
      }
      // Refusing here would undo the count.
      if (!invitation) {
        transaction.set(wrongRef, { times: [...times, now] });
        return {};
      }

      const { memberId, forName, words } = invitation;
      const [member] = await readAll(transaction, [users(server).doc(memberId)]);
      const isStillMember = member?.status === 'accepted' && member.deletedAt === null;
      if (invitation.used) refuse('invitationUsed');
      if (now >= invitation.expiresAt || !isStillMember) refuse('invitationExpired');

      transaction.update(ref, { used: true });
      transaction.set(vouches(server).doc(applicantId), { applicantId, memberId, forName, words });
      bumpRevision(server, transaction, 'applications');
      return { user: { ...user, vouched: true } };
    });
    if (!saved.user.vouched) refuse('invitationUnknown');
  },
});
