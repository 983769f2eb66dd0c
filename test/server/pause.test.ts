import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { HOUR, SECOND } from '@/domain/time';
import { peopleOn } from '../support/people';
import { writeTo } from '../support/safety';
import { createTestServer } from '../support/server';
import { createShop } from '../support/store';

const UNAVAILABLE = { code: 'memberUnavailable' };

const deckOf = async (viewer) =>
  (await viewer.call('discover.page', { filters: DEFAULT_FILTERS })).cards.map(({ id }) => id);
const sees = async (viewer, { id }) =>
  (await viewer.call('members.cards', { ids: [id] })).length > 0;

test('a paused member neither sees nor is seen, keeps her chats and requests, and finds her likes waiting', async () => {
  const { createMember, match, swipe } = peopleOn(createTestServer());
  const [her, partner, admirer, writer] = [
    await createMember(),
    await createMember(),
    await createMember(),
    await createMember(),
  ];
  const matchId = await match(her, partner);
  await swipe(admirer, her, 'like');
  await writeTo(writer, her);
  await her.call('pause.set', { on: true });

  expect([await deckOf(her), await sees(admirer, her)]).toEqual([[], false]);
  await expect(swipe(her, admirer, 'like')).rejects.toMatchObject(UNAVAILABLE);
  await expect(writeTo(admirer, her)).rejects.toMatchObject(UNAVAILABLE);
  for (const { call } of [her, partner])
    await call('chat.send', { id: randomUUID(), matchId, text: 'Still here' });
  await her.call('requests.accept', { fromId: writer.id });

  await her.call('pause.set', { on: false });
  expect(await deckOf(her)).toEqual([admirer.id]);
  expect(await her.call('likes.count', { list: 'likesYou' })).toMatchObject({ count: 1 });
});

test('an applicant who chose to start paused is accepted unseen', async () => {
  const { createApplicant, createMember, decide } = peopleOn(createTestServer());
  const [applicant, viewer] = [await createApplicant(), await createMember()];
  await applicant.call('pause.set', { on: true });
  await decide(applicant, 'accepted');
  expect(await deckOf(viewer)).toEqual([]);
  await applicant.call('pause.set', { on: false });
  expect(await deckOf(viewer)).toEqual([applicant.id]);
});

async function cautiousVip() {
  const shop = await createShop();
  const store = shop.storeAccount();
  await store.buy('vip_1m', shop.nia);
  await shop.nia.call('incognito.set', { on: true });
  await shop.nia.call('pause.setOnLapse', { on: true });
  const { expiresAt } = (await shop.nia.read()).entitlement;
  return { ...shop, store, expiresAt, isSeen: () => sees(shop.zuri, shop.nia) };
}

test('the pause after VIP holds from the moment of the lapse with nothing run, and can be ended at once', async () => {
  const { server, nia, expiresAt, isSeen, newPushes } = await cautiousVip();
  for (server.clock.now of [expiresAt - 1, expiresAt]) expect(await isSeen()).toBe(false);
  await nia.call('pause.set', { on: false });
  await newPushes();
  expect(await isSeen()).toBe(true);
});

test('a refund pauses too, the member is told, and a new plan alone does not end it', async () => {
  const { nia, store, isSeen, newPushes } = await cautiousVip();
  await nia.call('notifications.register', { token: 'nia' });
  await store.send('refund');
  expect(await newPushes()).toEqual([
    'Your VIP plan ended. Your profile is paused, so nobody new can see you.',
  ]);
  await store.buy('vip_3m', nia);
  expect(await isSeen()).toBe(false);
});

test('a renewal whose event came late trades the pause for incognito again', async () => {
  const { server, nia, store, deliver, expiresAt, newPushes } = await cautiousVip();
  server.clock.now = expiresAt - SECOND;
  const renewal = store.undergo('renew');
  server.clock.now += HOUR;
  await newPushes();
  expect((await nia.read()).user).toMatchObject({ incognito: false, pausedBy: 'lapse' });
  await deliver(renewal);
  expect((await nia.read()).user).toMatchObject({ incognito: true, pausedBy: null });
});
