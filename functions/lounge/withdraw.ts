import { pagesOf } from '../core/firestore';
import { defineJob } from '../jobs/queue';
import { marks, posts, readers } from './collections';
import { eraseOwnPost } from './erase';
import { setAppreciation } from './marks';

/** Erases all that the Lounge holds of someone who was removed or has deleted their account. */
export const withdrawFromLounge = defineJob<{ userId: string }>({
  kind: 'withdrawFromLounge',
  async run(server, { userId }) {
    // One at a time, since many of them may be replies in one thread.
    for await (const page of pagesOf(posts(server).where('authorId', '==', userId))) {
      for (const { id } of page) await eraseOwnPost(server, userId, id);
    }
    for await (const page of pagesOf(marks(server).where('userId', '==', userId), 20)) {
      await Promise.all(
        page.map(async (mark) => {
          const { postId, appreciated } = mark.data();
          if (appreciated) await setAppreciation(server, userId, postId, false);
          await mark.ref.delete();
        }),
      );
    }
    await readers(server).doc(userId).delete();
  },
});
