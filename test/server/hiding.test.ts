import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { runDueJobs } from '@/functions/jobs/runner';
import { startThread } from '../support/lounge';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { writeTo } from '../support/safety';
import { createTestServer, dumpDatabase } from '../support/server';

const pageOf = (viewer) => viewer.call('discover.page', { filters: DEFAULT_FILTERS });

test('a number is kept only as a hash, hides an applicant from someone who joins later, and can be taken off', async () => {
  const server = createTestServer();
  const { createApplicant, createMember, decide } = peopleOn(server);
  const her = await createApplicant();
  const { keys } = await her.call('hiding.add', { phones: ['(713) 555-0188', '713.555.0188'] });
  await decide(her, 'accepted');
  expect((await her.read()).user.hiddenNumbers).toEqual([keys[0]]);
  expect(JSON.stringify(await dumpDatabase(server))).not.toMatch(/713\D*555\D?0188/);

  const cousin = await createMember({ phone: '+17135550188' });
  expect(await pageOf(cousin)).toEqual({ cards: [], more: false });
  await her.call('hiding.remove', { keys });
  expect((await pageOf(cousin)).cards).toMatchObject([{ id: her.id }]);
});

test('nothing that the member can observe tells whether a number is a member’s', async () => {
  const server = createTestServer();
  const { createMember, match, swipe } = peopleOn(server);
  const her = await createMember({ tier: 'vip' });
  const known = [];
  while (known.length < 4) known.push(await createMember({ tier: 'vip' }));
  const [stranger, admirer, writer, partner] = known;
  await startThread(stranger, 'Good evening');
  await swipe(admirer, her, 'like');
  await writeTo(writer, her);
  await match(her, partner);
  const observe = () =>
    Promise.all([
      pageOf(her).then(({ cards }) => cards.map(({ id }) => id).sort()),
      her.call('members.cards', { ids: known.map(({ id }) => id) }),
      her.call('likes.list', { list: 'likesYou' }),
      her.call('lounge.threads', {}),
      her.call('safety.pastRequests', {}),
    ]);
  const costOf = async (phone) => {
    const { reads, writes } = await metered(() => her.call('hiding.add', { phones: [phone] }));
    return { reads, writes };
  };

  const before = await observe();
  const ofNobody = await costOf('+17135550188');
  for (const { phone } of known) expect(await costOf(phone)).toEqual(ofNobody);
  await runDueJobs(server);
  expect(await observe()).toEqual(before);

  expect(await writeTo(her, stranger)).toEqual({ matchId: null });
  await swipe(her, admirer, 'like');
  await her.call('requests.accept', { fromId: writer.id });
  const cards = await Promise.all(
    known.map(({ call }) => call('members.cards', { ids: [her.id] })),
  );
  expect(cards.map(({ length }) => length)).toEqual([0, 1, 1, 1]);
});

test('the list holds 200, and a call that would pass that changes nothing', async () => {
  const her = await peopleOn(createTestServer()).createMember();
  const phones = Array.from({ length: 201 }, (_, n) => `+1713555${1000 + n}`);
  await her.call('hiding.add', { phones: phones.slice(2) });
  await expect(her.call('hiding.add', { phones: phones.slice(0, 2) })).rejects.toMatchObject({
    code: 'tooManyNumbers',
    details: { limit: 200 },
  });
  await her.call('hiding.add', { phones: phones.slice(1) });
  expect((await her.read()).user.hiddenNumbers).toHaveLength(200);
});
