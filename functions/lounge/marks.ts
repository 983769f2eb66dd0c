import * as z from 'zod';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { markRef, posts, saveMark, savePost } from './collections';
import { requireReadable, requireThread } from './reader';

export function setAppreciation(server: Server, userId: string, postId: string, on: boolean) {
  return server.db.runTransaction(async (transaction) => {
    const [post, mark] = await readAll(transaction, [
      posts(server).doc(postId),
      markRef(server, userId, postId),
    ]);
    if (!post?.authorId || Boolean(mark?.appreciated) === on) return;
    savePost(server, transaction, { ...post, appreciations: post.appreciations + (on ? 1 : -1) });
    saveMark(server, transaction, { userId, postId, appreciated: on });
  });
}

export const appreciate = operation({
  access: 'vip',
  input: z.object({ postId: idSchema, on: z.boolean() }),
  hourlyLimit: 1000,
  turn: ({ postId }) => postId,
  async run(server, { postId, on }, caller) {
    await requireReadable(server, caller.id, postId);
    await setAppreciation(server, caller.id, postId, on);
  },
});

export const follow = operation({
  access: 'vip',
  input: z.object({ postId: idSchema, on: z.boolean() }),
  hourlyLimit: 1000,
  async run(server, { postId, on }, { id: userId }) {
    await requireThread(server, userId, postId);
    await markRef(server, userId, postId).set({ userId, postId, following: on }, { merge: true });
  },
});
