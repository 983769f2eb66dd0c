import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { hasAccess } from '@/domain/member/access';
import type { Role } from '@/domain/member/user';
import type { Queue } from '@/domain/staff/queues';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { openReports } from '../reports/queue';
import { pendingChanges } from '../profile/queue';
import { pendingApplications } from '../review/queue';
import { pendingSelfies } from '../selfie/queue';
import { countOf } from './count';

const QUEUES: {
  name: Queue;
  access: Role;
  waiting(server: Server, staffId: string): Query<unknown>;
}[] = [
  { name: 'applications', access: 'reviewer', waiting: pendingApplications },
  { name: 'profileChanges', access: 'reviewer', waiting: pendingChanges },
  { name: 'selfies', access: 'reviewer', waiting: pendingSelfies },
  { name: 'reports', access: 'moderator', waiting: openReports },
];

/** The length of each queue that the caller works on. */
export const counts = operation({
  access: 'moderator',
  input: z.object({}),
  async run(server, _, caller): Promise<Partial<Record<Queue, number>>> {
    const lengths = QUEUES.filter(({ access }) => hasAccess(caller, access)).map(
      async ({ name, waiting }) => [name, await countOf(waiting(server, caller.id))],
    );
    return Object.fromEntries(await Promise.all(lengths));
  },
});
