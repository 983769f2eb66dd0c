import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { Refusal } from '@/domain/errors';
import { numberKeyOf } from '@/domain/hiding/keys';
import { MINUTE, SECOND } from '@/domain/time';
import { readQuery } from '@/functions/core/firestore';
import { runDueJobs } from '@/functions/jobs/runner';
import { directMessages } from '@/functions/pairs/collections';
import { phoneKey } from '@/functions/signIn/accounts';
import { seededRandom } from '../support/crowd';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';
import { createModel } from '../support/visibilityModel';

const SEED = Number(process.env.AKOMA_SEED ?? 5);
const STEPS = 170;
const EVERYONE = [0, 1, 2, 3, 4, 5, 6];
const UNDOES = { unblock: 'blocks', removeNumber: 'hides from' };

test('after random likes, passes, rewinds, requests, blocks, incognito switches, lapses, pauses and hidden numbers, who sees whom agrees with a plain model', async () => {
  const server = createTestServer();
  const { createMember, grantPlan, swipe } = peopleOn(server);
  const members = [];
  while (members.length < EVERYONE.length) members.push(await createMember({ tier: 'vip' }));

  const real = {
    like: (a, b, id) => swipe(a, b, 'like', id),
    pass: (a, b, id) => swipe(a, b, 'pass', id),
    rewind: (a, _, id) => a.call('discover.rewind', { id }),
    request: (a, b, id) => a.call('requests.send', { id, toId: b.id, text: 'Hello' }),
    accept: (a, b) => a.call('requests.accept', { fromId: b.id }),
    decline: (a, b) => a.call('requests.decline', { fromId: b.id }),
    block: (a, b) => a.call('safety.block', { memberId: b.id }),
    unblock: (a, b) => a.call('safety.unblock', { memberId: b.id }),
    hide: (a) => a.call('incognito.set', { on: true }),
    show: (a) => a.call('incognito.set', { on: false }),
    // The plan then runs out by the clock alone, with nothing written.
    lapse: (a) => grantPlan(a, 'vip', server.now() + SECOND),
    buy: (a) => grantPlan(a, 'vip'),
    pause: (a) => a.call('pause.set', { on: true }),
    resume: (a) => a.call('pause.set', { on: false }),
    pauseOnLapse: (a) => a.call('pause.setOnLapse', { on: true }),
    addNumber: (a, b) => a.call('hiding.add', { phones: [b.phone] }),
    removeNumber: (a, b) =>
      a.call('hiding.remove', { keys: [numberKeyOf(phoneKey(server, b.phone))] }),
  };

  async function outlookOf(a: number) {
    const { id: toId, call } = members[a];
    const others = members.filter((_, b) => b !== a);
    const [cards, urls, page, likesYou, secondChance, received, sealed] = await Promise.all([
      call('members.cards', { ids: others.map(({ id }) => id) }),
      call('media.urls', { keys: others.map(({ profile }) => profile.photoKeys[0]) }),
      call('discover.page', { filters: DEFAULT_FILTERS }),
      call('likes.count', { list: 'likesYou' }),
      call('likes.count', { list: 'secondChance' }),
      readQuery(directMessages(server).where('toId', '==', toId)),
      call('safety.pastRequests', {}),
    ]);
    const whose = (found) => EVERYONE.filter((b) => found.some(({ id }) => id === members[b].id));
    const readable = received.filter(({ status, withheld }) => status === 'pending' && !withheld);
    return {
      profiles: whose(cards),
      photos: EVERYONE.filter((b) =>
        urls.some(({ key }) => key === members[b].profile.photoKeys[0]),
      ),
      deck: whose(page.cards),
      likesYou: likesYou.count,
      secondChance: secondChance.count,
      requests: whose(readable.map(({ fromId }) => ({ id: fromId }))),
      sealed: sealed.items.length,
    };
  }

  const model = createModel(EVERYONE);
  const random = seededRandom(SEED);
  const often = 'like like like pass request request rewind hide resume resume'.split(' ');
  const lots = [...Object.keys(real), ...often];
  const made = new Set();
  const story = [];
  const expectAgreement = async (viewers: number[]) =>
    expect(await Promise.all(viewers.map(outlookOf)), story.join(', ')).toEqual(
      viewers.map(model.outlookOf),
    );

  while (story.length < STEPS) {
    const [move, a] = [random.pick(lots), random.pick(EVERYONE)];
    const others = EVERYONE.filter((other) => other !== a);
    // An answer goes to someone whom it concerns, when there is anyone.
    const concerned = others.filter((other) =>
      move in UNDOES
        ? model.is(a, UNDOES[move], other)
        : ['accept', 'decline'].includes(move) && model.is(other, 'wrote to', a),
    );
    const undone = move === 'rewind' ? model.lastSwipeOf(a) : undefined;
    const b = undone?.to ?? random.pick(concerned) ?? random.pick(others);
    const id = undone?.id ?? random.id();
    story.push(`${a} ${move} ${b}`);

    const allowed = await real[move](members[a], members[b], id).then(
      () => true,
      (error) => (error instanceof Refusal ? false : Promise.reject(error)),
    );
    expect(allowed, story.join(', ')).toBe(model.moves[move](a, b, id));
    if (allowed) made.add(move);
    server.clock.now += MINUTE;
    model.sortRequests();
    await runDueJobs(server);
    await expectAgreement([a, b]);
  }
  await expectAgreement(EVERYONE);
  if (!process.env.AKOMA_SEED) expect(made).toEqual(new Set(Object.keys(real)));
});
