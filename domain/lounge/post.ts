import type { PhotoRef } from '../photos';

export const TOPICS = [
  'love',
  'career',
  'wealth',
  'travel',
  'culture',
  'faith',
  'wellness',
  'events',
] as const;
export type Topic = (typeof TOPICS)[number];

export const POST_LIMITS = { title: 100, body: 2000 };

/** A thread's opening post, or a reply, which has a `parentId` and no title. */
interface Post {
  id: string;
  parentId: string | null;
  topic: Topic;
  title: string;
  body: string;
  createdAt: number;
  edited: boolean;
  lastActivityAt: number;
  replyCount: number;
  appreciations: number;
  pinned: boolean;
  locked: boolean;
}

/** `loungePosts/{id}`, found by `authorId`. */
export interface LoungePost extends Post {
  /** Null once the post is erased. */
  authorId: string | null;
  writtenIncognito: boolean;
  /** A keyed hash for each person who had a block with the author when it was written. */
  hiddenFrom: string[];
}

interface Author {
  id: string;
  firstName: string;
  /** Null when their profile is closed to the reader, as after an unmatch. */
  photo: PhotoRef | null;
}

/** All that leaves the server of a post. */
export interface ShownPost extends Post {
  author: Author | 'nameless' | 'gone';
}

/** A post, with how the member who reads it stands to it. */
export interface PostView extends ShownPost {
  mine: boolean;
  isNew: boolean;
  appreciated: boolean;
  following: boolean;
  /** The reader's own, and nameless only until they leave incognito. */
  nameReturns: boolean;
}

export function shownPost(post: LoungePost, author: ShownPost['author']): ShownPost {
  const { id, parentId, topic, title, body, createdAt, edited, appreciations } =
    author === 'gone' ? erased(post) : post;
  const { lastActivityAt, replyCount, pinned, locked } = post;
  const thread = { lastActivityAt, replyCount, pinned, locked };
  return { id, parentId, topic, title, body, createdAt, edited, appreciations, ...thread, author };
}

/** The empty shell stays: it holds others' replies, and stops a late retry from posting again. */
export function erased(post: LoungePost): LoungePost {
  const blank = { title: '', body: '', edited: false, appreciations: 0, pinned: false };
  return { ...post, ...blank, authorId: null };
}

const ABOVE_ANY_TIME = 1e14;

/** What the lists query by, so that one query gives the pinned threads and then the latest. */
export function placeOf({ authorId, replyCount, lastActivityAt, pinned }: LoungePost) {
  return {
    listed: authorId !== null || replyCount > 0,
    rank: lastActivityAt + (pinned ? ABOVE_ANY_TIME : 0),
  };
}
