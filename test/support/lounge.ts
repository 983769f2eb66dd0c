import { randomUUID } from 'node:crypto';
import type { Topic } from '@/domain/lounge/post';
import type { Person } from './people';

/** Resolves to the thread's id. */
export async function startThread(author: Person, title: string, topic: Topic = 'love') {
  const id = randomUUID();
  await author.call('lounge.start', { id, topic, title, body: 'What has worked for you?' });
  return id;
}

/** Resolves to the reply's id. */
export async function replyTo(author: Person, threadId: string, body: string) {
  const id = randomUUID();
  await author.call('lounge.reply', { id, threadId, body });
  return id;
}
