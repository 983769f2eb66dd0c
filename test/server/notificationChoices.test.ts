import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { OPTIONAL_PUSH_KINDS, type Preferences } from '@/domain/push';
import { runDueJobs } from '@/functions/jobs/runner';
import { preferences } from '@/functions/notifications/notify';
import { replyTo, startThread } from '../support/lounge';
import { peopleOn } from '../support/people';
import { writeTo } from '../support/safety';
import { createTestServer } from '../support/server';

const WORDS = 'Meet me by the marigolds';
const server = createTestServer();
const people = peopleOn(server);
const nia = await people.createMember({ tier: 'vip' });
const threadId = await startThread(nia, 'Gardens');
await runDueJobs(server);
await nia.call('notifications.register', { token: 'phone' });

/** The pushes that Nia gets when a new member does one thing of each kind. */
async function pushesWith(chosen: Partial<Preferences>) {
  await preferences(server).doc(nia.id).set(chosen);
  const other = await people.createMember({ tier: 'vip' });
  await people.swipe(nia, other, 'like');
  await writeTo(other, nia, { text: WORDS });
  const { matchId } = await people.swipe(other, nia, 'like');
  await other.call('chat.send', { id: randomUUID(), matchId: matchId!, text: WORDS });
  await replyTo(other, threadId, WORDS);
  await runDueJobs(server);
  return server.pushes.splice(0);
}

const kindsOf = (pushes) => pushes.map(({ kind }) => kind).sort();

test.each(OPTIONAL_PUSH_KINDS)('turning off %s stops that kind alone', async (kind) => {
  const pushes = await pushesWith({ [kind]: false });
  expect(kindsOf(pushes)).toEqual(OPTIONAL_PUSH_KINDS.filter((other) => other !== kind).sort());
  expect(JSON.stringify(pushes)).not.toContain(WORDS);
});

test('previews put the words in the push', async () => {
  const pushes = await pushesWith({ previews: true });
  const withWords = pushes.filter(({ body }) => body.includes(WORDS));
  expect(kindsOf(withWords)).toEqual(['lounge', 'message', 'request']);
});
