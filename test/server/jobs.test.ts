import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { SEALED_FOR } from '@/domain/safety/sealedChat';
import { MINUTE } from '@/domain/time';
import { sweep } from '@/functions/jobs/runner';
import { community } from '../support/community';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

vi.mock('firebase-functions/logger');

async function acceptWith(send) {
  const server = createTestServer({ push: { send } });
  const { createApplicant, decide } = peopleOn(server);
  const applicant = await createApplicant();
  await applicant.call('notifications.register', { token: 'phone' });
  await decide(applicant, 'accepted');
  return { server, count: async (name) => (await server.db.collection(name).get()).size };
}

test('a job that failed is finished by a later sweep, once', async () => {
  const send = vi
    .fn()
    .mockRejectedValueOnce(new Error('The push service is down'))
    .mockResolvedValue('sent');
  const { server, count } = await acceptWith(send);
  await sweep(server);
  await sweep(server);
  expect([send.mock.calls.length, await count('jobs')]).toEqual([1, 1]);

  server.clock.now += 10 * MINUTE;
  await Promise.all([sweep(server), sweep(server)]);
  expect([send.mock.calls.length, await count('jobs')]).toEqual([2, 0]);
});

test('a token that is gone is forgotten', async () => {
  const { server, count } = await acceptWith(async () => 'gone');
  await sweep(server);
  expect(await count('devices')).toBe(0);
});

test('a record that the sweep cannot tidy holds back none of those behind it', async () => {
  const { server, members, match, stored } = await community(2);
  const damaged = server.db.batch();
  for (let index = 0; index < 10; index++) {
    damaged.set(server.db.doc(`sealedChats/${index}`), { id: 'damaged', expiresAt: 0 });
  }
  await damaged.commit();
  await members[0].call('chat.unmatch', { matchId: await match(members[0], members[1]) });
  server.clock.now += SEALED_FOR;
  await expect(sweep(server)).rejects.toThrow(TypeError);
  expect([await stored('matches'), await stored('jobs')]).toEqual([[], []]);
});

test('a text or a push that fails is logged without its number or words, and can be tried again', async () => {
  const send = async (to, content) => {
    throw Object.assign(new Error(`Cannot send ${JSON.stringify(content)} to ${to}`), {
      code: 21211,
      request: { to, content },
    });
  };
  vi.mocked(logger.error).mockClear();
  await sweep((await acceptWith(send)).server);
  const call = peopleOn(createTestServer({ sms: { send } })).callAs(null);
  for (const phone of ['+14045550123', '+14045550123']) {
    await expect(call('signIn.sendCode', { phone })).rejects.toMatchObject({ code: 'codeNotSent' });
  }
  const logged = vi.mocked(logger.error).mock.calls;
  expect(logged.map((parts) => parts.at(-1).message)).toEqual(
    ['push', 'sms', 'sms'].map((name) => `The ${name} provider failed: Error 21211`),
  );
  expect(inspect(logged, { depth: null })).not.toMatch(/5550123|Cannot send|content/);
});
