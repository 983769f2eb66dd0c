import { forEachIn } from '../core/firestore';
import { defineJob } from '../jobs/queue';
import { marks, posts, readers } from './collections';
import { eraseOwnPost } from './erase';
import { setAppreciation } from './marks';

/** Erases all that the Lounge holds of someone who was removed or has deleted their account. */
export const withdrawFromLounge = defineJob<{ userId: string }>({
  kind: 'withdrawFromLounge',
  async run(server, { userId }) {
    // One at a time, since many of them may be replies in one thread.
    const written = posts(server).where('authorId', '==', userId);
    await forEachIn(written, ({ id }) => eraseOwnPost(server, userId, id), { atOnce: 1 });
    await forEachIn(marks(server).where('userId', '==', userId), async (mark, ref) => {
      if (mark.appreciated) await setAppreciation(server, userId, mark.postId, false);
      await ref.delete();
    });
    await readers(server).doc(userId).delete();
  },
});
