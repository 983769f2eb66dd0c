import { SECOND } from '../time';

/** `channels/{channelId}/typing/{uid}` */
export interface Typing {
  until: number;
}

export const TYPING_LASTS = 6 * SECOND;

/** A sign lapses by itself or with the message that it announced, so it needs no clearing. */
export function isTyping({ until }: Typing, lastWroteAt: number, now: number): boolean {
  const isPlausible = until < now + 2 * TYPING_LASTS;
  return isPlausible && now < until && until - TYPING_LASTS > lastWroteAt;
}
