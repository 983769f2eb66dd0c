import { tierAt } from '@/domain/billing/entitlement';
import { isNameless } from '@/domain/lounge/sight';
import { t } from '@/i18n';
import { forEachIn, readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { entitlements, listings } from '../members/collections';
import { sendPush } from '../notifications/notify';
import { marks, posts } from './collections';
import { readAuthors, readReader } from './reader';

async function isVipMember(server: Server, id: string): Promise<boolean> {
  const [listing, entitlement = null] = await readAll(server.db, [
    listings(server).doc(id),
    entitlements(server).doc(id),
  ]);
  return listing !== undefined && tierAt(entitlement, server.now()) === 'vip';
}

/** Tells a thread's followers of a reply. It sends at once, so no queued push can outlive a name or a plan. */
export const announceReply = defineJob<{ postId: string; threadId: string }>({
  kind: 'announceReply',
  maxAttempts: 3,
  async run(server, { postId, threadId }) {
    const [post, thread] = await readAll(server.db, [
      posts(server).doc(postId),
      posts(server).doc(threadId),
    ]);
    if (!post || !thread) return;
    const authorOf = await readAuthors(server, [post, thread]);
    const author = authorOf(post);
    if (!author) return;
    const name = isNameless(post, author, server.now()) ? t('lounge.nameless') : author.firstName;

    const tell = async (toId: string) => {
      if (toId === author.id || !(await isVipMember(server, toId))) return;
      const reader = await readReader(server, toId);
      if (![post, thread].every((each) => reader.canRead(each, authorOf(each)))) return;
      await sendPush.run(server, {
        id: postId,
        toId,
        kind: 'lounge',
        title: t('lounge.title'),
        body: t('lounge.push.reply', { name }),
        preview: t('lounge.push.preview', { name, text: post.body }),
        path: `/lounge/${threadId}`,
      });
    };
    const followers = marks(server).where('postId', '==', threadId).where('following', '==', true);
    await forEachIn(followers, ({ userId }) => tell(userId));
  },
});
