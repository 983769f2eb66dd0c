import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { DAY, HOUR, SECOND } from '@/domain/time';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';
import { createShop } from '../support/store';

const TOLD = 'Your VIP plan ended, so other members can see you again.';
const ENDS_WITH_IT = 'Incognito ends with it, and other members will see you again.';

/** The paths on which the viewer finds the VIP. */
async function sightings(viewer, vip) {
  const found = {
    discover: (await viewer.call('discover.page', { filters: DEFAULT_FILTERS })).cards,
    likesYou: (await viewer.call('likes.list', { list: 'likesYou' })).items,
    secondChance: (await viewer.call('likes.list', { list: 'secondChance' })).items,
    link: await viewer.call('members.cards', { ids: [vip.id] }),
  };
  const paths = Object.keys(found).filter((path) => found[path].some(({ id }) => id === vip.id));
  if ((await viewer.call('media.urls', { keys: vip.profile.photoKeys })).length)
    paths.push('photo');
  for (const list of ['likesYou', 'secondChance']) {
    if ((await viewer.call('likes.count', { list })).count) paths.push('count');
  }
  return paths;
}

test('an incognito member exists only for those they like and their matches', async () => {
  const { createMember, match, swipe } = peopleOn(createTestServer());
  const vip = await createMember({ tier: 'vip' });
  const stranger = await createMember({ tier: 'deluxe' });
  const passer = await createMember({ tier: 'deluxe' });
  const partner = await createMember({ tier: 'deluxe' });
  await swipe(passer, vip, 'pass');
  await match(vip, partner);
  expect(await sightings(stranger, vip)).toEqual(['discover', 'link', 'photo']);
  expect(await sightings(passer, vip)).toEqual(['secondChance', 'link', 'photo', 'count']);

  await vip.call('incognito.set', { on: true });
  expect(await sightings(stranger, vip)).toEqual([]);
  expect(await sightings(passer, vip)).toEqual([]);
  expect(await sightings(partner, vip)).toEqual(['link', 'photo']);
  for (const toId of [vip.id, randomUUID()]) {
    const unavailable = { code: 'memberUnavailable' };
    await expect(swipe(stranger, { id: toId }, 'like')).rejects.toMatchObject(unavailable);
    await expect(swipe(passer, { id: toId }, 'like')).rejects.toMatchObject(unavailable);
    await expect(
      stranger.call('requests.send', { id: randomUUID(), toId, text: 'Hello' }),
    ).rejects.toMatchObject(unavailable);
  }

  const id = randomUUID();
  await swipe(vip, stranger, 'like', id);
  await swipe(vip, passer, 'pass');
  expect(await sightings(stranger, vip)).toEqual([
    'discover',
    'likesYou',
    'link',
    'photo',
    'count',
  ]);
  expect(await sightings(passer, vip)).toEqual([]);
  await vip.call('discover.rewind', { id });
  expect(await sightings(stranger, vip)).toEqual([]);

  await vip.call('incognito.set', { on: false });
  expect(await sightings(stranger, vip)).toEqual(['discover', 'link', 'photo']);
});

describe('when VIP ends', () => {
  async function hiddenVip() {
    const shop = await createShop();
    const { nia, zuri } = shop;
    const store = shop.storeAccount();
    const { expiresAt } = await store.buy('vip_1m', nia);
    await nia.call('notifications.register', { token: 'phone' });
    await nia.call('incognito.set', { on: true });
    const state = async () => ({
      on: (await nia.read()).user.incognito,
      seen: (await zuri.call('members.cards', { ids: [nia.id] })).length > 0,
    });
    return { ...shop, store, expiresAt, state };
  }
  const [HIDDEN, OFF] = [
    { on: true, seen: false },
    { on: false, seen: true },
  ];

  test.each([
    ['expiry', async ({ server, expiresAt }) => (server.clock.now = expiresAt)],
    ['refund', ({ store }) => store.send('refund')],
    [
      'downgrade',
      ({ store, nia }) => store.buy('deluxe_1m', nia, 'atRenewal').then(() => store.send('renew')),
    ],
  ])(
    'by %s, incognito is off, the member is told once, and a new purchase leaves it off',
    async (_, end) => {
      const scene = await hiddenVip();
      const { nia, store, state, newPushes } = scene;
      expect([await newPushes(), await state()]).toEqual([[], HIDDEN]);
      await end(scene);
      expect([await newPushes(), await state()]).toEqual([[TOLD], OFF]);
      await store.buy('vip_3m', nia);
      expect([await newPushes(), await state()]).toEqual([[], OFF]);
    },
  );

  test('a purchase made before any sweep leaves it off too', async () => {
    const { server, nia, store, expiresAt, state } = await hiddenVip();
    server.clock.now = expiresAt;
    await store.buy('vip_1m', nia);
    expect(await state()).toEqual(OFF);
    expect((await nia.read()).user.incognitoLapse).toEqual({ at: expiresAt, seen: false });
  });

  test.each([true, false])(
    'a renewal whose event came late turns it back on (told: %s)',
    async (told) => {
      const { server, nia, store, deliver, expiresAt, state } = await hiddenVip();
      server.clock.now = expiresAt - SECOND;
      const renewal = store.undergo('renew');
      server.clock.now += HOUR;
      if (told) {
        await nia.call('incognito.acknowledgeLapse', {});
        expect((await nia.read()).user).toMatchObject({
          incognito: false,
          incognitoLapse: { seen: true },
        });
      }
      await deliver(renewal);
      expect(await state()).toEqual(HIDDEN);
    },
  );

  test('a failed payment is warned of once, and a payment recovered after a real gap leaves it off', async () => {
    const { store, deliver, state, newPushes } = await hiddenVip();
    const failure = store.undergo('grace');
    await deliver(failure);
    await deliver(failure);
    expect([await newPushes(), await state()]).toEqual([
      [
        `Update your payment method in the store, or your VIP plan ends on March 9, 2027. ${ENDS_WITH_IT}`,
      ],
      HIDDEN,
    ]);
    await store.send('retry');
    await store.send('renew');
    expect([await newPushes(), await state()]).toEqual([[TOLD], OFF]);
  });

  test('a plan that will not renew is warned of once, three days before', async () => {
    const { server, store, deliver, expiresAt, newPushes } = await hiddenVip();
    const cancellation = store.undergo('cancel');
    await deliver(cancellation);
    server.clock.now = expiresAt - 3 * DAY - 1;
    expect(await newPushes()).toEqual([]);
    server.clock.now += 1;
    expect(await newPushes()).toEqual([`Your VIP plan ends on April 3, 2027. ${ENDS_WITH_IT}`]);
    await deliver(cancellation);
    expect(await newPushes()).toEqual([]);
  });

  test('a plan that was resumed is not warned of', async () => {
    const { server, store, expiresAt, newPushes } = await hiddenVip();
    await store.send('cancel');
    await store.send('resume');
    server.clock.now = expiresAt - DAY;
    expect(await newPushes()).toEqual([]);
  });
});
