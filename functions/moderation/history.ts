import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { buildIdentityHistoryLines, type HistoryLine } from '@/domain/moderation/history';
import { idSchema } from '@/domain/schemas';
import { applications } from '../application/collections';
import { readAll, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import { users } from '../members/collections';
import { identities } from '../signIn/accounts';
import { auditLog } from '../staff/audit';
import { getAccessibleStatuses } from './access';

const NEWEST_LINES = 50;

/** Newest first. Of a deleted account, only what staff did is left. */
export const history = operation({
  access: 'moderator',
  input: z.object({ userId: idSchema }),
  async run(server, { userId }, caller): Promise<HistoryLine[]> {
    // The time of a report can give away who made it.
    if (userId === caller.id) refuse('ownHistory');
    const [[user], logged, applied] = await Promise.all([
      readAll(server.db, [users(server).doc(userId)]),
      readQuery(
        auditLog(server).where('targetId', '==', userId).orderBy('at', 'desc').limit(NEWEST_LINES),
      ),
      readQuery(applications(server).where('userId', '==', userId).limit(NEWEST_LINES)),
    ]);
    if (user && !getAccessibleStatuses(caller.user).includes(user.status)) refuse('forbidden');
    const [identity] = await readAll(
      server.db,
      user ? [identities(server).doc(user.identityKey)] : [],
    );
    const lines: HistoryLine[] = [
      ...logged.map(({ action, at, actorName, note }) => ({ event: action, at, actorName, note })),
      ...buildIdentityHistoryLines(identity?.history ?? [], user?.createdAt ?? 0),
      ...applied.map(({ submittedAt }) => ({ event: 'applied' as const, at: submittedAt })),
    ];
    return lines.sort((a, b) => b.at - a.at).slice(0, NEWEST_LINES);
  },
});
