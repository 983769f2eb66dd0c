import { refuse } from '@/domain/errors';
import { canSee, type Setting } from '@/domain/member/visibility';
import { readAll, readEach } from '../core/firestore';
import type { Server } from '../core/server';
import { listings } from '../members/collections';
import { readRelations } from '../pairs/seen';

/** A member and how they stand with everyone, in four reads. Each person shown then costs one more. */
export async function readOutlook(server: Server, viewerId: string) {
  const [[viewer], relationWith] = await Promise.all([
    readAll(server.db, [listings(server).doc(viewerId)]),
    readRelations(server, viewerId),
  ]);
  if (!viewer) refuse('forbidden');

  const readShown = async (ids: string[], setting: Setting) =>
    (await readEach(listings(server), ids))
      .filter((target) => target !== undefined)
      .filter((target) =>
        canSee({ viewer, target, relation: relationWith(target.id) }, setting, server.now()),
      );
  return { viewer, relationWith, readShown };
}
