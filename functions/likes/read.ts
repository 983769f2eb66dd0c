import { LIST_DEFINITIONS, SECOND_CHANCE_LASTS, type LikesList } from '@/domain/likes/lists';
import { isPaused, type Listing } from '@/domain/member/listing';
import type { Cursor } from '@/domain/paging';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import { readOutlook } from '../discover/outlook';
import { swipes } from '../pairs/collections';
import { excludeSwipes } from './exclusion';

function buildListQuery(server: Server, viewerId: string, list: LikesList) {
  const { viewerField, action } = LIST_DEFINITIONS[list];
  const openSwipes = swipes(server)
    .where(viewerField, '==', viewerId)
    .where('action', '==', action)
    .where('open', '==', true);
  if (list === 'likesYou') return openSwipes;
  return openSwipes.where('createdAt', '>', server.now() - SECOND_CHANCE_LASTS);
}

/**
 * Reads `list`, newest first, until it has `size` visible members or ends. Queues `excludeSwipes`
 * for the hidden members that it skips, so that later calls do not read them again.
 */
export async function readList(
  server: Server,
  viewerId: string,
  { list, after = null, size }: { list: LikesList; after?: Cursor | null; size: number },
) {
  const { memberField, setting } = LIST_DEFINITIONS[list];
  const query = buildListQuery(server, viewerId, list);
  const { viewer, readShown } = await readOutlook(server, viewerId);
  const members: Listing[] = [];
  // Everyone is hidden from a paused member, so the loop would read the whole list.
  if (isPaused(viewer, server.now())) return { viewer, members, next: null };
  let next = after;
  do {
    const page = await readPage(query, { by: 'createdAt', direction: 'desc', after: next, size });
    const ids = page.items.map((swipe) => swipe[memberField]);
    const visibleMembers = await readShown(ids, setting);
    const hiddenIds = ids.filter((id) => !visibleMembers.some((member) => member.id === id));
    if (hiddenIds.length > 0) {
      const batch = server.db.batch();
      excludeSwipes.enqueue(server, batch, { viewerId, list, hiddenIds });
      await batch.commit();
    }
    members.push(...visibleMembers);
    next = page.next;
  } while (next && members.length < size);
  return { viewer, members, next };
}
