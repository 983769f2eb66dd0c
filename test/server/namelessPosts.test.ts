import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SECOND } from '@/domain/time';
import { inventMember, seededRandom, storeCrowd } from '../support/crowd';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const SEED = Number(process.env.AKOMA_SEED ?? 5);

const suspect = fc.constantFrom(0, 1);
const probes = fc.array(
  fc.tuple(fc.constantFrom('block', 'unblock', 'mute', 'unmute', 'report'), suspect),
  { minLength: 8, maxLength: 8 },
);

/** All that a curious member is told, in a Lounge where one of two suspects wrote the nameless posts. */
async function transcript(writer: number, steps: [string, number][]) {
  const server = { ...createTestServer(), secret: 'the same in both' };
  const { callAs, grantPlan } = peopleOn(server);
  const random = seededRandom(SEED);
  const crowd = ['Curious', 'Adaeze', 'Xavier'].map((firstName) =>
    inventMember(random, { firstName }),
  );
  await storeCrowd(server, crowd);
  const [curious, ...suspects] = crowd.map(({ user: { id } }) => ({ id, call: callAs(id) }));
  for (const member of [curious, ...suspects]) await grantPlan(member, 'vip');

  const words = { topic: 'career', title: 'A question', body: 'Some words' };
  for (const { call } of suspects) await call('lounge.start', { id: random.id(), ...words });
  const [threadId, replyId] = [random.id(), random.id()];
  const author = suspects[writer];
  await author.call('incognito.set', { on: true });
  await author.call('lounge.start', { id: threadId, ...words });
  await author.call('lounge.reply', { id: replyId, threadId, ...words });
  await author.call('incognito.set', { on: false });

  const ask = (name, input = {}) => curious.call(name, input).catch(({ code }) => ({ code }));
  const moves = {
    block: (n) => ask('safety.block', { memberId: suspects[n].id }),
    unblock: (n) => ask('safety.unblock', { memberId: suspects[n].id }),
    mute: (n) => ask('lounge.mute', { postId: [threadId, replyId][n] }),
    unmute: async () => ask('lounge.unmute', { id: (await ask('lounge.mutes'))[0]?.id ?? '' }),
    report: () => ask('lounge.report', { id: random.id(), postId: threadId, reason: 'other' }),
  };
  const look = async () =>
    Promise.all([
      // First, since opening the thread clears its mark in the list.
      await ask('lounge.threads'),
      ask('lounge.thread', { threadId }),
      ask('safety.blocked'),
      ask('members.cards', { ids: suspects.map(({ id }) => id) }),
      // A mute's id is a hash under the server's secret, so all that a member can learn is its length.
      ask('lounge.mutes').then((mutes) => mutes.map((mute) => ({ ...mute, id: mute.id.length }))),
    ]);

  const told = [await look()];
  for (const [move, n] of steps) {
    server.clock.now += SECOND;
    told.push(await moves[move](n), await look());
  }
  return told;
}

test('no sequence of blocking, unblocking and reading the blocked list tells who wrote a nameless post', async () => {
  await fc.assert(
    fc.asyncProperty(probes, async (steps) => {
      const [ifHers, ifHis] = await Promise.all([transcript(0, steps), transcript(1, steps)]);
      expect(ifHers[0][1]).toMatchObject({
        thread: { author: 'nameless' },
        items: [{ author: 'nameless' }],
      });
      expect(ifHers).toEqual(ifHis);
    }),
    { seed: SEED, numRuns: 5, endOnFailure: true },
  );
});
