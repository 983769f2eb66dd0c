import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowsOf } from '@/domain/chat/rows';
import { extendThread } from '@/domain/chat/thread';
import { isTyping, TYPING_LASTS } from '@/domain/chat/typing';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { sampleMessage, sampleOutgoing } from '../support/chatSamples';

const mine = (seq, changes = {}) => sampleMessage(seq, { fromId: 'imani', ...changes });
const layOut = (thread, outbox = []) =>
  rowsOf(thread, outbox, 'imani', (at) => String(Math.floor(at / DAY)));
const bubblesOf = (...chat) => layOut(...chat).filter(({ kind }) => kind === 'bubble');

test('however pages arrive, a thread is an unbroken run up to the latest message', () => {
  const page = fc
    .tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 25 }))
    .map(([from, length]) => Array.from({ length }, (_, index) => sampleMessage(from + index)));
  fc.assert(
    fc.property(fc.array(page, { minLength: 1 }), (pages) => {
      const seqs = pages.reduce(extendThread, []).map(({ seq }) => seq);
      const latest = Math.max(...pages.flat().map(({ seq }) => seq));
      expect(seqs.at(-1)).toBe(latest);
      expect(seqs).toEqual(seqs.map((_, index) => seqs[0] + index));
    }),
    { seed: 3 },
  );
});

test('bubbles are grouped by writer, by five minutes and by day', () => {
  const rows = layOut([
    mine(1, { sentAt: 0 }),
    mine(2, { sentAt: MINUTE }),
    mine(3, { sentAt: 6 * MINUTE }),
    sampleMessage(4, { sentAt: DAY - 1 }),
    sampleMessage(5, { sentAt: DAY }),
  ]);
  const drawn = rows.map(({ kind, seq, startsGroup, endsGroup }) =>
    kind === 'day' ? 'day' : `${startsGroup ? '(' : ''}${seq}${endsGroup ? ')' : ''}`,
  );
  expect(drawn.join(' ')).toBe('day (1 2) (3) (4) day (5)');
});

test('each state is shown once, under its last message, and every failure is shown', () => {
  const failure = 'No.';
  const bubbles = bubblesOf(
    [mine(1, { readAt: 5 }), mine(2, { readAt: 5 }), mine(3)],
    [
      sampleOutgoing('a', { seq: 4 }),
      sampleOutgoing('b', { failure }),
      sampleOutgoing('c', { failure }),
      sampleOutgoing('d'),
      sampleOutgoing('e'),
    ],
  );
  expect(bubbles.map(({ receipt }) => receipt?.state ?? '-').join(' ')).toBe(
    '- read - sent failed failed - sending',
  );
});

test('a message whose reply was lost shows once, and a slow clock puts none out of order', () => {
  const bubbles = bubblesOf(
    [mine(1, { id: 'lost', sentAt: HOUR })],
    [sampleOutgoing('lost'), sampleOutgoing('next', { queuedAt: 0 })],
  );
  expect(bubbles).toMatchObject([
    { id: 'lost', at: HOUR },
    { id: 'next', at: HOUR },
  ]);
});

test('typing ends with time or with the message, and a wrong clock cannot prolong it', () => {
  const sign = { until: HOUR + TYPING_LASTS };
  expect(isTyping(sign, 0, HOUR + 1)).toBe(true);
  expect(isTyping(sign, 0, sign.until)).toBe(false);
  expect(isTyping(sign, HOUR + 1, HOUR + 2)).toBe(false);
  expect(isTyping(sign, 0, 0)).toBe(false);
});
