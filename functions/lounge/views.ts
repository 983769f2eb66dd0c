import { shownPost, type LoungePost, type PostView, type ShownPost } from '@/domain/lounge/post';
import { isNameless } from '@/domain/lounge/sight';
import type { Listing } from '@/domain/member/listing';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { signPhoto } from '../media/photos';
import { markRef } from './collections';
import { readAuthors, type Reader } from './reader';

export async function showPost(
  server: Server,
  post: LoungePost,
  author: Listing | undefined,
  canOpen: Reader['canOpen'] = () => true,
): Promise<ShownPost> {
  if (!author) return shownPost(post, 'gone');
  if (isNameless(post, author, server.now())) return shownPost(post, 'nameless');
  const { id, firstName, photoKeys } = author;
  const photo = canOpen(author) ? await signPhoto(server, photoKeys[0]) : null;
  return shownPost(post, { id, firstName, photo });
}

/** Those of the posts that the reader may see, as they see them. */
export async function viewPosts(
  server: Server,
  reader: Reader,
  found: LoungePost[],
  newSince: number,
): Promise<PostView[]> {
  const [authorOf, marks] = await Promise.all([
    readAuthors(server, found),
    readAll(
      server.db,
      found.map(({ id }) => markRef(server, reader.id, id)),
    ),
  ]);
  const readable = found.filter((post) => reader.canRead(post, authorOf(post)));

  return Promise.all(
    readable.map(async (post) => {
      const shown = await showPost(server, post, authorOf(post), reader.canOpen);
      const mark = marks.find((each) => each?.postId === post.id);
      const mine = post.authorId === reader.id;
      const isOwnReply = mine && post.parentId !== null;
      return {
        ...shown,
        mine,
        isNew: !isOwnReply && post.lastActivityAt > Math.max(newSince, mark?.visit?.seenAt ?? 0),
        appreciated: mark?.appreciated ?? false,
        following: mark?.following ?? false,
        nameReturns: mine && shown.author === 'nameless' && !post.writtenIncognito,
      };
    }),
  );
}
