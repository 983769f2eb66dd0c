import { randomUUID } from 'node:crypto';

import { unique } from '@/domain/lists';
import { HOUR } from '@/domain/time';

import { act } from '../acting';
import { THREADS } from '../threads';

export async function fillLounge() {
  for (const { topic, title, hours, pinned, posts } of THREADS) {
    const threadId = randomUUID();
    const voices = unique(posts.map(([name]) => name));
    const [first, last] = hours;

    for (const [index, [name, body, manner]] of posts.entries()) {
      const ago = Math.round((first - ((first - last) * index) / (posts.length - 1)) * HOUR);
      const id = index === 0 ? threadId : randomUUID();
      if (manner) await act(name, 'incognito.set', { on: true }, ago);
      if (index === 0) await act(name, 'lounge.start', { id, topic, title, body }, ago);
      else await act(name, 'lounge.reply', { id, threadId, body }, ago);
      if (manner) await act(name, 'incognito.set', { on: false }, ago);

      const admirers = voices.filter((voice) => voice !== name);
      for (const admirer of index === 0 ? admirers : admirers.slice(0, body.length % 3)) {
        await act(admirer, 'lounge.appreciate', { postId: id, on: true }, ago);
      }
    }
    if (pinned) await act('Ruth', 'lounge.pin', { postId: threadId, on: true }, last * HOUR);
  }
  // Her last visit, so that something is new.
  await act('Imani', 'lounge.threads', {}, 2 * HOUR);
}
