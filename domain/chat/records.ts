import type { PromptAnswer } from '../profile/profile';

/** `channels/{channelId}/messages/{id}` */
export interface Message {
  id: string;
  /** The message's place in its chat, from 1. The server gives it, so both people see one order. */
  seq: number;
  fromId: string;
  text: string;
  photoKey: string | null;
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
}
