import { withMessage } from '@/domain/chat/match';
import type { Match, Message } from '@/domain/chat/records';
import { flip, pairId, type Pair } from '@/domain/pair/pair';
import { directMessageOf } from '@/domain/pair/records';
import { collection, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

export const matches = collection<Match>('matches');

export const messages = (server: Server, channelId: string) =>
  collection<Message>(`channels/${channelId}/messages`)(server);

/** The direct messages that led to a match open its chat. */
function openingMessages(pair: Pair): Message[] {
  return [flip(pair), pair]
    .flatMap((side) => directMessageOf(side) ?? [])
    .sort((a, b) => a.sentAt - b.sentAt)
    .map(({ id, fromId, text, quote, sentAt }, index) => ({
      id,
      seq: index + 1,
      fromId,
      text,
      photoKey: null,
      quote,
      sentAt,
      readAt: null,
    }));
}

export function openMatch(server: Server, writer: Writer, pair: Pair): void {
  const [userA, userB] = [pair.theirs.userId, pair.mine.userId];
  const id = pairId(userA, userB);
  const opening = openingMessages(pair);
  for (const message of opening) writer.set(messages(server, id).doc(message.id), message);
  const match: Match = {
    id,
    userA,
    userB,
    userIds: [userA, userB],
    channelId: id,
    createdAt: server.now(),
    active: true,
    endedAt: null,
    lastActivityAt: server.now(),
    lastMessage: null,
    started: false,
    writerIds: [],
    unread: { [userA]: 0, [userB]: 0 },
  };
  writer.set(matches(server).doc(id), opening.reduce(withMessage, match));
}

export function closeMatch(server: Server, writer: Writer, { mine, theirs }: Pair): void {
  const ref = matches(server).doc(pairId(mine.userId, theirs.userId));
  writer.set(ref, { active: false, endedAt: server.now() }, { merge: true });
}
