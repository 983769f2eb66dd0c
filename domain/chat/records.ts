import type { PromptAnswer } from '../profile/profile';

/** `channels/{channelId}/messages/{id}`. A member's are found through their matches' `userIds`. */
export interface Message {
  id: string;
  /** The message's place in its chat, from 1. The server gives it, so both people see one order. */
  seq: number;
  fromId: string;
  text: string;
  photoKey: string | null;
  /** The photo's width over its height, so that its place is kept while it loads. */
  photoAspect?: number;
  /** The photo came before its recipient had written, so it shows only once they ask. */
  covered?: boolean;
  quote: PromptAnswer | null;
  sentAt: number;
  readAt: number | null;
}

/** `matches/{pairId}` */
export interface Match {
  id: string;
  userA: string;
  userB: string;
  userIds: string[];
  channelId: string;
  createdAt: number;
  active: boolean;
  endedAt: number | null;
  lastActivityAt: number;
  lastMessage: Message | null;
  /** False for a new match, and true from its first message on. */
  started: boolean;
  /** Those of the two who have written. */
  writerIds: string[];
  /** By the id of the person who has yet to read them. */
  unread: Record<string, number>;
}
