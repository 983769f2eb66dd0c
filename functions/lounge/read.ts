import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { topicSchema } from '@/domain/lounge/schema';
import { continueVisit } from '@/domain/lounge/visit';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema } from '../core/paging';
import { markRef, readers, readPosts } from './collections';
import { readReader, requireThread } from './reader';
import { viewPosts } from './views';

export const listThreads = operation({
  access: 'vip',
  input: z.object({ topic: topicSchema.nullish(), after: cursorSchema }),
  async run(server, list, caller) {
    const now = server.now();
    const [reader, { items, next }] = await Promise.all([
      readReader(server, caller.id),
      readPosts(server, list),
    ]);
    const visit = continueVisit(reader.visit, now);
    const [threads] = await Promise.all([
      viewPosts(server, reader, items, visit.newSince),
      readers(server).doc(caller.id).set({ visit }, { merge: true }),
    ]);
    return { items: threads, next };
  },
});

/** The opening post, and a page of its replies from the latest back. */
export const openThread = operation({
  access: 'vip',
  input: z.object({ threadId: idSchema, after: cursorSchema }),
  async run(server, list, caller) {
    const now = server.now();
    const ref = markRef(server, caller.id, list.threadId);
    const [{ reader, post }, { items, next }, [mark]] = await Promise.all([
      requireThread(server, caller.id, list.threadId),
      readPosts(server, list),
      readAll(server.db, [ref]),
    ]);
    const visit = continueVisit(mark?.visit, now, continueVisit(reader.visit, now).newSince);
    const [[thread], replies] = await Promise.all([
      viewPosts(server, reader, [post], Infinity),
      viewPosts(server, reader, items, visit.newSince),
      ref.set({ userId: caller.id, postId: post.id, visit }, { merge: true }),
    ]);
    return { thread: thread ?? refuse('postUnavailable'), items: replies, next };
  },
});
