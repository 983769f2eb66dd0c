import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { takeDownSchema } from '@/domain/lounge/schema';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema } from '../core/paging';
import { audit } from '../staff/audit';
import { posts, readPosts, savePost } from './collections';
import { readAuthors } from './reader';
import { takeDownPost } from './takeDown';
import { showPost } from './views';

/** The threads, or one thread's replies, with no block or mute applied. */
export const oversee = operation({
  access: 'moderator',
  input: z.object({ threadId: idSchema.nullish(), after: cursorSchema }),
  async run(server, list) {
    const { items, next } = await readPosts(server, list);
    const authorOf = await readAuthors(server, items);
    const shown = items.map((post) => showPost(server, post, authorOf(post)));
    return { items: await Promise.all(shown), next };
  },
});

export const setFlag = (flag: 'pinned' | 'locked') =>
  operation({
    access: 'reviewer',
    input: z.object({ postId: idSchema, on: z.boolean() }),
    turn: ({ postId }) => postId,
    async run(server, { postId, on }, caller) {
      await server.db.runTransaction(async (transaction) => {
        const [thread] = await readAll(transaction, [posts(server).doc(postId)]);
        if (!thread?.listed || thread.parentId !== null) refuse('postUnavailable');
        if (thread[flag] === on) return;
        savePost(server, transaction, { ...thread, [flag]: on });
        const action = `post_${on ? '' : 'un'}${flag}` as const;
        audit(server, transaction, caller.user, { action, targetId: null });
      });
    },
  });

export const takeDown = operation({
  access: 'moderator',
  input: takeDownSchema,
  turn: ({ postId }) => postId,
  run: (server, input, caller) => takeDownPost(server, caller.user, input),
});
