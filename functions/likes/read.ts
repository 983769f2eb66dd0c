import { SECOND_CHANCE_LASTS, type LikesList } from '@/domain/likes/lists';
import { isPaused, type Listing } from '@/domain/member/listing';
import type { Cursor } from '@/domain/paging';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import { readOutlook } from '../discover/outlook';
import { swipes } from '../pairs/collections';

function sourceOf(server: Server, viewerId: string, list: LikesList) {
  if (list === 'likesYou') {
    const query = swipes(server)
      .where('toId', '==', viewerId)
      .where('action', '==', 'like')
      .where('open', '==', true);
    return { query, other: 'fromId', setting: 'deck' } as const;
  }
  const query = swipes(server)
    .where('fromId', '==', viewerId)
    .where('action', '==', 'pass')
    .where('open', '==', true)
    .where('createdAt', '>', server.now() - SECOND_CHANCE_LASTS);
  return { query, other: 'toId', setting: 'approach' } as const;
}

/** Newest first. It reads on past members who are hidden, until it has `size` or the list ends. */
export async function readList(
  server: Server,
  viewerId: string,
  { list, after = null, size }: { list: LikesList; after?: Cursor | null; size: number },
) {
  const { query, other, setting } = sourceOf(server, viewerId, list);
  const { viewer, readShown } = await readOutlook(server, viewerId);
  const members: Listing[] = [];
  // Everyone is hidden from a paused member, so the loop would read the whole list.
  if (isPaused(viewer, server.now())) return { viewer, members, next: null };
  let next = after;
  do {
    const page = await readPage(query, { by: 'createdAt', direction: 'desc', after: next, size });
    const ids = page.items.map((swipe) => swipe[other]);
    members.push(...(await readShown(ids, setting)));
    next = page.next;
  } while (next && members.length < size);
  return { viewer, members, next };
}
