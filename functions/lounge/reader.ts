import { refuse } from '@/domain/errors';
import { unique } from '@/domain/lists';
import type { LoungePost } from '@/domain/lounge/post';
import { canRead, voiceOf } from '@/domain/lounge/sight';
import type { Listing } from '@/domain/member/listing';
import { canSee } from '@/domain/member/visibility';
import { readAll, readEach } from '../core/firestore';
import { keyedHash, type Server } from '../core/server';
import { listings } from '../members/collections';
import { readRelations } from '../pairs/seen';
import { posts, readers } from './collections';

const KEY_LENGTH = 16;

export const blockKey = (server: Server, postId: string, userId: string) =>
  keyedHash(server, 'loungeBlock', `${postId}:${userId}`).slice(0, KEY_LENGTH);

export const muteKey = (server: Server, post: LoungePost, userId: string) =>
  keyedHash(server, 'loungeMute', `${voiceOf(post)}:${userId}`).slice(0, KEY_LENGTH);

/** A look-up of who wrote each post. It finds nobody who is no longer a member. */
export async function readAuthors(server: Server, written: LoungePost[]) {
  const ids = unique(written.flatMap(({ authorId }) => authorId ?? []));
  const found = await readEach(listings(server), ids);
  return (post: LoungePost) => found.find((listing) => listing?.id === post.authorId);
}

export type Reader = Awaited<ReturnType<typeof readReader>>;

/** All that decides what one member sees of any post. */
export async function readReader(server: Server, id: string) {
  const [[viewer, { visit, mutes = [] } = {}], relationTo] = await Promise.all([
    readAll(server.db, [listings(server).doc(id), readers(server).doc(id)]),
    readRelations(server, id),
  ]);
  const meet = (target: Listing | undefined) => ({
    viewer: viewer ?? refuse('forbidden'),
    target,
    relation: relationTo(target?.id ?? id),
  });

  return {
    id,
    visit,
    canOpen: (author: Listing) => canSee(meet(author), 'profile', server.now()),
    canRead(post: LoungePost, author: Listing | undefined) {
      const blockedThen = post.hiddenFrom.includes(blockKey(server, post.id, id));
      const key = muteKey(server, post, id);
      const muted = mutes.some((mute) => mute.id === key);
      return canRead(post, { ...meet(author), blockedThen, muted }, server.now());
    },
  };
}

/** A hidden, erased and unknown post all get the same refusal. */
export async function requireReadable(server: Server, userId: string, postId: string) {
  const [reader, [post]] = await Promise.all([
    readReader(server, userId),
    readAll(server.db, [posts(server).doc(postId)]),
  ]);
  if (!post) refuse('postUnavailable');
  const author = (await readAuthors(server, [post]))(post);
  return reader.canRead(post, author) ? { reader, post, author } : refuse('postUnavailable');
}

export async function requireThread(server: Server, userId: string, threadId: string) {
  const found = await requireReadable(server, userId, threadId);
  return found.post.parentId === null ? found : refuse('postUnavailable');
}

/** A post to mute or report. It need not be in sight, so a retry, or a report after a block, works. */
export async function requireAnothersPost(server: Server, userId: string, postId: string) {
  const [post] = await readAll(server.db, [posts(server).doc(postId)]);
  if (!post?.authorId || post.authorId === userId) refuse('postUnavailable');
  return post;
}
