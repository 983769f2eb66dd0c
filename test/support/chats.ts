import { randomUUID } from 'node:crypto';
import { withMessage } from '@/domain/chat/match';
import type { Message } from '@/domain/chat/records';
import { chunks } from '@/domain/lists';
import { MINUTE } from '@/domain/time';
import { matches, messages } from '@/functions/chat/matches';
import type { Server } from '@/functions/core/server';
import { sampleMessage } from './chatSamples';

/** Fills an empty chat with "Message 1" and on, much faster than sending them would. */
export async function storeMessages(
  server: Server,
  matchId: string,
  count: number,
  detailsOf: (seq: number) => Partial<Message>,
) {
  const start = server.now() - count * 20 * MINUTE;
  const all = Array.from({ length: count }, (_, index) => {
    const sentAt = start + index * 20 * MINUTE;
    const details = { id: randomUUID(), sentAt, readAt: sentAt, ...detailsOf(index + 1) };
    return sampleMessage(index + 1, details);
  });
  for (const some of chunks(all, 500)) {
    const batch = server.db.batch();
    for (const message of some) batch.set(messages(server, matchId).doc(message.id), message);
    await batch.commit();
  }
  const ref = matches(server).doc(matchId);
  await ref.set(all.reduce(withMessage, (await ref.get()).data()!));
}
