import { placeOf, type LoungePost, type Topic } from '@/domain/lounge/post';
import type { Visit } from '@/domain/lounge/visit';
import type { Cursor } from '@/domain/paging';
import { collection, type Writer } from '../core/firestore';
import { readPage } from '../core/paging';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';

/** `loungeMarks/{userId}_{postId}`, found by `userId`: what one member has done with one post. */
export interface Mark {
  userId: string;
  postId: string;
  appreciated?: boolean;
  following?: boolean;
  visit?: Visit;
}

/** Its id is a keyed hash, so it names nobody even in an export. */
export interface Mute {
  id: string;
  topic: Topic;
  createdAt: number;
}

/** `loungeReaders/{uid}` */
interface StoredReader {
  visit?: Visit;
  mutes?: Mute[];
}

export const posts = collection<LoungePost & { listed: boolean; rank: number }>('loungePosts');
export const marks = collection<Mark>('loungeMarks');
export const readers = collection<StoredReader>('loungeReaders');

export const markRef = (server: Server, userId: string, postId: string) =>
  marks(server).doc(`${userId}_${postId}`);

export function saveMark(server: Server, writer: Writer, mark: Mark): void {
  writer.set(markRef(server, mark.userId, mark.postId), mark, { merge: true });
}

/** The only writer of a post. */
export function savePost(server: Server, writer: Writer, post: LoungePost): void {
  writer.set(posts(server).doc(post.id), { ...post, ...placeOf(post) });
  bumpRevision(server, writer, 'lounge');
}

interface PostList {
  threadId?: string | null;
  topic?: Topic | null;
  after?: Cursor | null;
}

/** A thread's replies, or without one the threads. The latest come first. */
export function readPosts(server: Server, { threadId = null, topic, after }: PostList) {
  const listed = posts(server).where('parentId', '==', threadId).where('listed', '==', true);
  return readPage(topic ? listed.where('topic', '==', topic) : listed, {
    by: 'rank',
    direction: 'desc',
    after,
  });
}
