import { expect, test, vi } from 'vitest';
import { MINUTE } from '@/domain/time';
import { sweep } from '@/functions/jobs/runner';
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
