import type { Outgoing } from '@/domain/chat/outgoing';
import type { Message } from '@/domain/chat/records';

export const sampleMessage = (seq: number, changes?: Partial<Message>): Message => ({
  id: `message-${seq}`,
  seq,
  fromId: 'julian',
  text: `Message ${seq}`,
  photoKey: null,
  quote: null,
  sentAt: seq,
  readAt: null,
  ...changes,
});

export const sampleOutgoing = (id: string, changes?: Partial<Outgoing>): Outgoing => ({
  id,
  matchId: 'imani_julian',
  text: id,
  quote: null,
  photo: null,
  queuedAt: 0,
  seq: null,
  failure: null,
  ...changes,
});
