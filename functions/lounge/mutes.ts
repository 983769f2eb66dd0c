import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { MOST_MUTES } from '@/domain/lounge/sight';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { readers, type Mute } from './collections';
import { muteKey, requireAnothersPost } from './reader';

function changeMutes(server: Server, userId: string, change: (mutes: Mute[]) => Mute[]) {
  const ref = readers(server).doc(userId);
  return server.db.runTransaction(async (transaction) => {
    const [stored] = await readAll(transaction, [ref]);
    transaction.set(ref, { mutes: change(stored?.mutes ?? []) }, { merge: true });
  });
}

/** What blocking from a nameless post does. It leaves the pair alone, so nothing else changes. */
export const mute = operation({
  access: 'vip',
  input: z.object({ postId: idSchema }),
  hourlyLimit: 120,
  async run(server, { postId }, caller) {
    const post = await requireAnothersPost(server, caller.id, postId);
    const id = muteKey(server, post, caller.id);
    await changeMutes(server, caller.id, (mutes) => {
      if (mutes.some((each) => each.id === id)) return mutes;
      if (mutes.length >= MOST_MUTES) refuse('tooManyMutes', { limit: MOST_MUTES });
      return [{ id, topic: post.topic, createdAt: server.now() }, ...mutes];
    });
  },
});

export const unmute = operation({
  access: 'member',
  input: z.object({ id: z.string().max(64) }),
  run: (server, { id }, caller) =>
    changeMutes(server, caller.id, (mutes) => mutes.filter((each) => each.id !== id)),
});

export const listMutes = operation({
  access: 'member',
  input: z.object({}),
  async run(server, _, caller) {
    const [stored] = await readAll(server.db, [readers(server).doc(caller.id)]);
    return stored?.mutes ?? [];
  },
});
