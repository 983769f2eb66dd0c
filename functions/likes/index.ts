import * as z from 'zod';
import { LIKES_LISTS, MOST_COUNTED, type Tally } from '@/domain/likes/lists';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { cursorSchema } from '../core/paging';
import { signedCard } from '../members/encounters';
import { excludeSwipes, restoreSwipes } from './exclusion';
import { readList } from './read';

const PAGE_SIZE = 20;

/** All that a free member is told of either list. */
const count = operation({
  access: 'member',
  input: z.object({ list: z.enum(LIKES_LISTS) }),
  hourlyLimit: 2000,
  async run(server, { list }, caller): Promise<Tally> {
    const { members } = await readList(server, caller.id, { list, size: MOST_COUNTED + 1 });
    return { count: Math.min(members.length, MOST_COUNTED), more: members.length > MOST_COUNTED };
  },
});

const list = operation({
  access: 'deluxe',
  input: z.object({ list: z.enum(LIKES_LISTS), after: cursorSchema }),
  hourlyLimit: 5000,
  async run(server, input, caller) {
    const { viewer, members, next } = await readList(server, caller.id, {
      ...input,
      size: PAGE_SIZE,
    });
    const cards = members.map((target) => signedCard(server, { viewer, target }));
    return { items: await Promise.all(cards), next };
  },
});

export const likes = feature({
  operations: { 'likes.count': count, 'likes.list': list },
  jobs: [excludeSwipes, restoreSwipes],
});
