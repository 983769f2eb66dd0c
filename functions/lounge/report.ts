import { refuse } from '@/domain/errors';
import { isNameless } from '@/domain/lounge/sight';
import { reportSchema } from '@/domain/safety/schema';
import { idSchema } from '@/domain/schemas';
import { operation } from '../core/operation';
import { fileReport } from '../safety/fileReport';
import { readAuthors, requireAnothersPost } from './reader';

export const report = operation({
  access: 'vip',
  input: reportSchema.extend({ postId: idSchema }),
  hourlyLimit: 60,
  turn: ({ postId }) => postId,
  async run(server, { postId, ...form }, caller) {
    const post = await requireAnothersPost(server, caller.id, postId);
    const author = (await readAuthors(server, [post]))(post) ?? refuse('postUnavailable');
    const nameless = isNameless(post, author, server.now());
    await fileReport(server, caller, {
      ...form,
      targetId: author.id,
      post: { id: postId, title: post.title || null, body: post.body, nameless },
    });
  },
});
