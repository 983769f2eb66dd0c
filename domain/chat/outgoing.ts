import type { Message } from './records';

/**
 * A message that waits on its sender's device until it is seen in the chat. Every later release
 * must read this stored form, so a new field has to be optional.
 */
export interface Outgoing extends Pick<Message, 'id' | 'text' | 'quote'> {
  matchId: string;
  /** Its key is null until it has been uploaded. */
  photo: { key: string | null; aspect: number } | null;
  queuedAt: number;
  /** Set once the server has taken it. */
  seq: number | null;
  /** Why it cannot be sent, in words for its sender. */
  failure: string | null;
}

export const isUnsent = ({ seq }: Outgoing) => seq === null;

export const isDue = (outgoing: Outgoing) => isUnsent(outgoing) && outgoing.failure === null;

/** Whether the chat's messages show this one, or have moved on past it. */
export function hasArrived({ id, seq }: Outgoing, messages: Message[]): boolean {
  return messages.some((message) => message.id === id || (seq !== null && message.seq >= seq));
}
