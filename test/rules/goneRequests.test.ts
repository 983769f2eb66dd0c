import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { DAY } from '@/domain/time';
import { runDueJobs, sweep } from '@/functions/jobs/runner';
import { block, report, writeTo } from '../support/safety';
import { createWorld, isAllowed } from './world';

const { server, clientOf, cleanup, createMember, swipe } = await createWorld();
afterAll(cleanup);

const UNAVAILABLE = { code: 'memberUnavailable' };
const THREAT = 'I know where you work.';

async function meet() {
  const [rex, zora] = [await createMember({ firstName: 'Rex', tier: 'vip' }), await createMember()];
  const records = clientOf(zora).collection('directMessages');
  const seals = async () => (await zora.call('safety.pastRequests', {})).items;

  /** What Zora has of Rex: his card, the record, a row in the app's query, and a seal. */
  async function held() {
    await runDueJobs(server);
    const waiting = records.where('toId', '==', zora.id).where('status', '==', 'pending');
    expect(await isAllowed(waiting.get())).toBe(false);
    const found = {
      card: (await zora.call('members.cards', { ids: [rex.id] })).length,
      record: await isAllowed(records.doc(`${rex.id}_${zora.id}`).get()),
      row: (await waiting.where('withheld', '==', false).get()).size,
      seal: (await seals()).length,
    };
    return Object.keys(found).filter((part) => found[part]);
  }
  return { rex, zora, seals, held };
}

const SHOWN = ['card', 'record', 'row'];
const reportSeal = (reporter, seal, id = randomUUID()) =>
  reporter.call('safety.reportPastRequest', { id, seal, reason: 'harassment' });

test('a request’s record is open exactly while its recipient may see its sender', async () => {
  const { rex, zora, held } = await meet();
  const like = randomUUID();
  const unhide = async () =>
    rex.call('hiding.remove', { keys: (await rex.read()).user.hiddenNumbers });
  const steps = [
    [() => writeTo(rex, zora), SHOWN],
    [() => rex.call('pause.set', { on: true }), SHOWN],
    [() => rex.call('pause.set', { on: false }), SHOWN],
    [() => rex.call('hiding.add', { phones: [zora.phone] }), ['seal']],
    [unhide, SHOWN],
    [() => rex.call('incognito.set', { on: true }), ['seal']],
    [() => swipe(rex, zora, 'like', like), SHOWN],
    [() => rex.call('discover.rewind', { id: like }), ['seal']],
    [() => rex.call('pause.setOnLapse', { on: true }), ['seal']],
    [() => (server.clock.now += 30 * DAY), []],
    [() => sweep(server), []],
    [() => rex.call('pause.set', { on: false }), SHOWN],
  ] as const;
  for (const [step, expected] of steps) {
    await step();
    expect(await held(), String(step)).toEqual(expected);
  }
});

test('a request to someone whom its sender hides from never arrives, and leaves no seal', async () => {
  const { rex, zora, held } = await meet();
  await zora.call('notifications.register', { token: 'zora' });
  await runDueJobs(server);
  await rex.call('hiding.add', { phones: [zora.phone] });
  await writeTo(rex, zora);
  expect(await held()).toEqual([]);
  await block(rex, zora);
  expect([await held(), server.pushes.filter(({ kind }) => kind === 'request')]).toEqual([[], []]);
  await expect(report(zora, rex)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  ['blocks her', block],
  ['deletes his account', (rex) => rex.call('account.delete', { forfeitsPlan: true })],
  ['goes incognito', (rex) => rex.call('incognito.set', { on: true })],
  ['is declined', (rex, zora) => zora.call('requests.decline', { fromId: rex.id })],
])('when its sender %s, the same seal lets her report it for 21 days', async (_, leave) => {
  const { rex, zora, seals, held } = await meet();
  const sentAt = server.now();
  await writeTo(rex, zora, { text: THREAT });
  await leave(rex, zora);
  expect(await held()).not.toContain('record');
  const [{ id: seal, ...shown }] = await seals();
  expect(shown).toEqual({ firstName: 'Rex', sentAt, expiresAt: sentAt + 21 * DAY });

  server.clock.now = shown.expiresAt - 1;
  const id = randomUUID();
  await expect(reportSeal(await createMember(), seal)).rejects.toMatchObject(UNAVAILABLE);
  await reportSeal(zora, seal, id);
  expect((await server.db.doc(`reports/${id}`).get()).data()).toMatchObject({
    targetId: rex.id,
    targetName: 'Rex',
    evidence: { messages: [{ fromId: rex.id, text: THREAT }] },
  });

  server.clock.now += 1;
  await expect(reportSeal(zora, seal)).rejects.toMatchObject(UNAVAILABLE);
  await sweep(server);
  expect((await server.db.doc(`sealedRequests/${seal}`).get()).exists).toBe(false);
});
