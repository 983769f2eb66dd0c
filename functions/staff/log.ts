import * as z from 'zod';
import { unique } from '@/domain/lists';
import { readEach } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { profiles, users } from '../members/collections';
import { auditLog } from './audit';

/** The log holds only ids, so a name goes when its account does. Staff may have no profile. */
async function readNames(server: Server, ids: string[]) {
  const names = new Map<string | null, string | null>();
  const found = await readEach(profiles(server), ids);
  for (const profile of found) if (profile) names.set(profile.userId, profile.firstName);
  const others = ids.filter((id) => !names.has(id));
  for (const user of await readEach(users(server), others))
    if (user) names.set(user.id, user.staffName);
  return names;
}

export const log = operation({
  access: 'reviewer',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }, caller) {
    const { items: all, next } = await readPage(auditLog(server), {
      by: 'at',
      direction: 'desc',
      after,
    });
    // Staff may be members too, who never learn of a report or of who decided their case.
    const items = all.filter(
      ({ targetId, action }) => targetId !== caller.id || action.startsWith('role_'),
    );
    const names = await readNames(server, unique(items.flatMap(({ targetId }) => targetId ?? [])));
    return {
      items: items.map((entry) => ({ ...entry, targetName: names.get(entry.targetId) ?? null })),
      next,
    };
  },
});
