import type { Message } from './records';

/** How many of a chat's latest messages are live, and kept on the device. */
export const LIVE_MESSAGES = 25;

/**
 * Merges messages into a thread, oldest first. What lies before a gap is let go, to be paged in
 * again, so a thread is always an unbroken run up to the latest message.
 */
export function extendThread(thread: Message[], arrivals: Message[]): Message[] {
  const bySeq = new Map([...thread, ...arrivals].map((message) => [message.seq, message]));
  const merged = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  return merged.slice(merged.findLastIndex(({ seq }) => !bySeq.has(seq - 1)));
}
