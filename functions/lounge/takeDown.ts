import { isNameless } from '@/domain/lounge/sight';
import { listingOf } from '@/domain/member/listing';
import type { User } from '@/domain/member/user';
import type { CommitteeNotice } from '@/domain/moderation/notice';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { readMember, saveMember } from '../members/save';
import { audit } from '../staff/audit';
import { posts } from './collections';
import { erasePost } from './erase';

/** Erases a post, logs it and tells its author. It does nothing to one that has already gone. */
export function takeDownPost(
  server: Server,
  staff: User,
  { postId, note }: { postId: string; note: string | null },
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const [post] = await readAll(transaction, [posts(server).doc(postId)]);
    if (!post?.authorId) return;
    const author = await readMember(server, post.authorId, transaction);
    await erasePost(server, transaction, post);

    // Staff may be members too, and only a report shows them who wrote a nameless post.
    const listing = author && listingOf(author);
    const targetId = listing && !isNameless(post, listing, server.now()) ? listing.id : null;
    audit(server, transaction, staff, { action: 'post_taken_down', targetId, note });
    if (!listing) return;

    const notice: CommitteeNotice = { id: postId, kind: 'takeDownPost', note };
    const user = { ...author.user, notices: [...author.user.notices, notice] };
    await saveMember(server, transaction, author, { ...author, user });
  });
}
