import { DAY } from '@/domain/time';
import { INVITATION_KEPT_DAYS } from '@/domain/vouching/invitation';
import { feature } from '../core/feature';
import { deleteAll } from '../core/firestore';
import type { Server } from '../core/server';
import { invitations } from './collections';
import { invite, mine } from './invite';
import { personalData } from './personalData';
import { redeem } from './redeem';

const eraseOldInvitations = (server: Server) =>
  deleteAll(
    invitations(server)
      .where('createdAt', '<=', server.now() - INVITATION_KEPT_DAYS * DAY)
      .orderBy('createdAt'),
  );

export const vouching = feature({
  operations: { 'vouching.mine': mine, 'vouching.invite': invite, 'vouching.redeem': redeem },
  tidy: [eraseOldInvitations],
  personalData,
});
