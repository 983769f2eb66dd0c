import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { planAtStake } from '@/domain/account/deletion';
import { refuse } from '@/domain/errors';
import { HOUR } from '@/domain/time';
import { withdrawApplication } from '../application/personalData';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';
import { partWaysNow } from '../pairs/partWays';
import { releaseIdentity, revokeSignIn } from '../signIn/release';
import type { purgesOf } from './purge';

// By then every call, upload and sign-in token that was under way has ended.
const SECOND_PURGE_AFTER = HOUR;

export const deletionBy = (purge: ReturnType<typeof purgesOf>['purgeAccount']) =>
  operation({
    access: 'signedIn',
    input: z.object({ forfeitsPlan: z.boolean() }),
    turn: (_input, caller) => caller.id,
    async run(server, { forfeitsPlan }, caller) {
      if (planAtStake(caller) && !forfeitsPlan) refuse('planAtStake');
      const [userId, now] = [caller.id, server.now()];

      await changeMember(server, userId, async ({ user }, transaction) => {
        await releaseIdentity(server, transaction, user);
        withdrawApplication(server, transaction, user);
        purge.enqueue(server, transaction, { userId });
        purge.enqueue(server, transaction, { userId }, now + SECOND_PURGE_AFTER);
        return { user: { ...user, phone: null, purgeAt: null, deletedAt: now }, entitlement: null };
      });
      // The account is gone either way, and the purge tries this again.
      await revokeSignIn(server, userId).catch(logger.error);
      await partWaysNow(server, userId);
    },
  });
