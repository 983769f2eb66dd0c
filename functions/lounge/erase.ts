import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { erased, type LoungePost } from '@/domain/lounge/post';
import { idSchema } from '@/domain/schemas';
import { refuse } from '@/domain/errors';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { posts, savePost } from './collections';

/** It reads, so it comes before the transaction's writes. */
export async function erasePost(server: Server, transaction: Transaction, post: LoungePost) {
  const [thread] = await readAll(
    transaction,
    post.parentId ? [posts(server).doc(post.parentId)] : [],
  );
  savePost(server, transaction, erased(post));
  if (thread) savePost(server, transaction, { ...thread, replyCount: thread.replyCount - 1 });
}

export function eraseOwnPost(server: Server, userId: string, postId: string): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const [post] = await readAll(transaction, [posts(server).doc(postId)]);
    if (post?.authorId === null) return;
    if (post?.authorId !== userId) refuse('postUnavailable');
    await erasePost(server, transaction, post);
  });
}

export const deletePost = operation({
  access: 'vip',
  input: z.object({ postId: idSchema }),
  turn: ({ postId }) => postId,
  run: (server, { postId }, caller) => eraseOwnPost(server, caller.id, postId),
});
