import { MINUTE } from '../time';
import { hasArrived, isUnsent, type Outgoing } from './outgoing';
import type { Message } from './records';
import { LIVE_MESSAGES } from './thread';

const GROUPED_WITHIN = 5 * MINUTE;

export type Receipt =
  | { state: 'sending' | 'sent' }
  | { state: 'read'; at: number }
  | { state: 'failed'; reason: string };

/** A message as it is drawn, whether it has reached the chat or still waits in the outbox. */
export interface Bubble extends Pick<Outgoing, 'id' | 'text' | 'quote' | 'photo'> {
  mine: boolean;
  at: number;
  covered: boolean;
  receipt: Receipt | null;
}

/** `seq` is that of the latest message at or above the row. */
export type Row = { id: string; seq: number } & (
  | { kind: 'day'; at: number }
  | ({ kind: 'bubble'; startsGroup: boolean; endsGroup: boolean } & Bubble)
);

export type BubbleRow = Extract<Row, { kind: 'bubble' }>;

function arrivedBubbles(thread: Message[], myId: string) {
  // Only a live message's receipt is known to be current.
  const own = thread.slice(-LIVE_MESSAGES).filter(({ fromId }) => fromId === myId);
  const withReceipt = [own.at(-1), own.findLast(({ readAt }) => readAt !== null)];
  return thread.map((message) => {
    const { id, seq, text, quote, photoKey, photoAspect = 1, readAt } = message;
    const mine = message.fromId === myId;
    const receipt: Receipt = readAt === null ? { state: 'sent' } : { state: 'read', at: readAt };
    return {
      id,
      seq,
      text,
      quote,
      mine,
      at: message.sentAt,
      photo: photoKey ? { key: photoKey, aspect: photoAspect } : null,
      covered: !mine && message.covered === true,
      receipt: withReceipt.includes(message) ? receipt : null,
    };
  });
}

function receiptOf(outgoing: Outgoing): Receipt {
  if (outgoing.failure !== null) return { state: 'failed', reason: outgoing.failure };
  return { state: isUnsent(outgoing) ? 'sending' : 'sent' };
}

function waitingBubbles(outbox: Outgoing[], thread: Message[]) {
  const { seq = 0, sentAt = 0 } = thread.at(-1) ?? {};
  return outbox
    .filter((outgoing) => !hasArrived(outgoing, thread))
    .map((outgoing) => {
      const { id, text, quote, photo, queuedAt } = outgoing;
      const at = Math.max(queuedAt, sentAt);
      const receipt = receiptOf(outgoing);
      return { id, seq, text, quote, photo, at, receipt, mine: true, covered: false };
    });
}

/** Lays a chat out from top to bottom. `dayOf` names the reader's calendar day of a moment. */
export function rowsOf(
  thread: Message[],
  outbox: Outgoing[],
  myId: string,
  dayOf: (at: number) => string,
): Row[] {
  const sameDay = (a: Bubble, b: Bubble) => dayOf(a.at) === dayOf(b.at);
  const grouped = (a?: Bubble, b?: Bubble) =>
    a && b && a.mine === b.mine && b.at - a.at < GROUPED_WITHIN && sameDay(a, b);

  const bubbles = [...arrivedBubbles(thread, myId), ...waitingBubbles(outbox, thread)];
  return bubbles.flatMap((bubble, index): Row[] => {
    const [above, below] = [bubbles[index - 1], bubbles[index + 1]];
    const state = bubble.receipt?.state;
    const row: Row = {
      ...bubble,
      kind: 'bubble',
      startsGroup: !grouped(above, bubble),
      endsGroup: !grouped(bubble, below),
      receipt: state !== 'failed' && state === below?.receipt?.state ? null : bubble.receipt,
    };
    // Whether the earliest message at hand opens its day is unknown until the one before it loads.
    const opensDay = above ? !sameDay(above, bubble) : bubble.seq <= 1;
    const day: Row = {
      kind: 'day',
      id: `before ${bubble.id}`,
      seq: above?.seq ?? 0,
      at: bubble.at,
    };
    return opensDay ? [day, row] : [row];
  });
}
