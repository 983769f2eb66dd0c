import { refuse } from '@/domain/errors';
import type { LoungePost } from '@/domain/lounge/post';
import { editSchema, replySchema, threadSchema } from '@/domain/lounge/schema';
import { continueVisit } from '@/domain/lounge/visit';
import { readAll } from '../core/firestore';
import { operation, type Caller } from '../core/operation';
import type { Server } from '../core/server';
import { readBlockedIds } from '../pairs/seen';
import { announceReply } from './announce';
import { markRef, posts, saveMark, savePost } from './collections';
import { blockKey, requireThread } from './reader';

/** What every new post starts with, before its words and its time. */
async function blankPost(server: Server, { id: authorId, user }: Caller, id: string) {
  const blockedIds = await readBlockedIds(server, authorId);
  return {
    id,
    authorId,
    writtenIncognito: user.incognito || user.pausedBy !== null,
    hiddenFrom: blockedIds.map((userId) => blockKey(server, id, userId)),
    parentId: null,
    title: '',
    edited: false,
    replyCount: 0,
    appreciations: 0,
    pinned: false,
    locked: false,
  };
}

function isRepeat(stored: LoungePost | undefined, caller: Caller): boolean {
  if (stored?.authorId && stored.authorId !== caller.id) refuse('malformed');
  return stored !== undefined;
}

export const startThread = operation({
  access: 'vip',
  input: threadSchema,
  hourlyLimit: 30,
  async run(server, { id, ...words }, caller) {
    const blank = await blankPost(server, caller, id);
    await server.db.runTransaction(async (transaction) => {
      const [stored] = await readAll(transaction, [posts(server).doc(id)]);
      if (isRepeat(stored, caller)) return;
      const now = server.now();
      const visit = continueVisit(undefined, now);
      savePost(server, transaction, { ...blank, ...words, createdAt: now, lastActivityAt: now });
      saveMark(server, transaction, { userId: caller.id, postId: id, following: true, visit });
    });
  },
});

export const reply = operation({
  access: 'vip',
  input: replySchema,
  hourlyLimit: 300,
  turn: ({ threadId }) => threadId,
  async run(server, { id, threadId, body }, caller) {
    const [blank] = await Promise.all([
      blankPost(server, caller, id),
      requireThread(server, caller.id, threadId),
    ]);
    await server.db.runTransaction(async (transaction) => {
      const [thread, stored, mark] = await readAll(transaction, [
        posts(server).doc(threadId),
        posts(server).doc(id),
        markRef(server, caller.id, threadId),
      ]);
      if (!thread || isRepeat(stored, caller)) return;
      if (thread.locked) refuse('threadLocked');

      // Replies keep the order in which they were taken, whatever the instances' clocks say.
      const lastActivityAt = Math.max(server.now(), thread.lastActivityAt + 1);
      const place = { parentId: threadId, topic: thread.topic, createdAt: lastActivityAt };
      const replyCount = thread.replyCount + 1;
      savePost(server, transaction, { ...blank, ...place, body, lastActivityAt });
      savePost(server, transaction, { ...thread, replyCount, lastActivityAt });
      saveMark(server, transaction, {
        userId: caller.id,
        postId: threadId,
        following: mark?.following ?? true,
        visit: continueVisit(mark?.visit, lastActivityAt),
      });
      announceReply.enqueue(server, transaction, { postId: id, threadId });
    });
  },
});

export const edit = operation({
  access: 'vip',
  input: editSchema,
  hourlyLimit: 300,
  turn: ({ postId }) => postId,
  async run(server, { postId, title, body }, caller) {
    await server.db.runTransaction(async (transaction) => {
      const [post] = await readAll(transaction, [posts(server).doc(postId)]);
      if (post?.authorId !== caller.id) refuse('postUnavailable');
      const [thread] = post.parentId
        ? await readAll(transaction, [posts(server).doc(post.parentId)])
        : [post];
      const words = { body, title: title && post === thread ? title : post.title };
      if (words.body === post.body && words.title === post.title) return;
      if (thread?.locked) refuse('threadLocked');
      savePost(server, transaction, { ...post, ...words, edited: true });
    });
  },
});
