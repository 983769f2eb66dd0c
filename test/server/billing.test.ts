import fc from 'fast-check';
import { SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { canHappen, STORE_EVENTS } from '@/dev/billing/account';
import { sign } from '@/dev/billing/signing';
import { tierAt } from '@/domain/billing/entitlement';
import { PLANS } from '@/domain/billing/plans';
import { DAY, SECOND } from '@/domain/time';
import { receiveStoreEvent } from '@/functions/billing/events';
import { forfeitPurchases } from '@/functions/billing/purchases';
import { sweep } from '@/functions/jobs/runner';
import { changeMember } from '@/functions/members/save';
import { seededRandom } from '../support/crowd';
import { OPERATIONS, validInputs } from '../support/inputs';
import { peopleOn } from '../support/people';
import { anotherInstance, dumpDatabase, NOON } from '../support/server';
import { altered, createShop } from '../support/store';

vi.mock('firebase-functions/logger');

const outcomeOf = (call) =>
  call.then(
    () => 'done',
    ({ code }) => code,
  );
const tierOf = async (server, member) => tierAt((await member.read()).entitlement, server.now());

async function deleteAccount(server, { id }) {
  await changeMember(server, id, ({ user }) => ({ user: { ...user, deletedAt: server.now() } }));
  await forfeitPurchases(server, id);
}

describe('an entitlement', () => {
  test('is written from a receipt, and follows the store’s events', async () => {
    const { server, nia, storeAccount } = await createShop();
    const store = storeAccount();
    expect(await store.buy('deluxe_1m', nia)).toEqual({
      userId: nia.id,
      tier: 'deluxe',
      productId: 'deluxe_1m',
      periodStartedAt: NOON + SECOND,
      expiresAt: Date.parse('2027-04-03T17:00:01Z'),
      willRenew: true,
    });

    for (const [event, ...expected] of [
      ['renew', 'deluxe', '2027-05-03', true, false],
      ['cancel', 'deluxe', '2027-05-03', false, false],
      ['resume', 'deluxe', '2027-05-03', true, false],
      ['grace', 'deluxe', '2027-03-09', true, true],
      ['retry', 'free', '2027-03-03', true, true],
      ['renew', 'deluxe', '2027-04-03', true, false],
      ['refund', 'free', '2027-03-03', false, false],
    ]) {
      expect(await store.send(event)).toBe(200);
      const { expiresAt, willRenew, paymentFailed = false } = (await nia.read()).entitlement;
      const endsOn = new Date(expiresAt).toISOString().slice(0, 10);
      expect([await tierOf(server, nia), endsOn, willRenew, paymentFailed], event).toEqual(
        expected,
      );
    }
  });

  test('is replaced at once by an upgrade, and at the renewal by a downgrade', async () => {
    const { server, nia, storeAccount } = await createShop();
    const store = storeAccount();
    const changeTo = async (productId) =>
      (await nia.call('billing.check', { productId, receipts: [await store.receipt()] })).change;
    await store.buy('deluxe_6m', nia);
    expect([await changeTo('deluxe_6m'), await changeTo('vip_1m')]).toEqual(['none', 'upgrade']);
    expect(await store.buy('vip_1m', nia)).toMatchObject({ tier: 'vip' });

    expect(await changeTo('deluxe_1m')).toBe('switch');
    expect(await store.buy('deluxe_1m', nia, 'atRenewal')).toMatchObject({
      tier: 'vip',
      nextProductId: 'deluxe_1m',
    });
    await store.send('renew');
    expect(await tierOf(server, nia)).toBe('deluxe');

    // The six months that the upgrade replaced do not come back.
    await store.send('lapse');
    expect(await tierOf(server, nia)).toBe('free');
  });

  test('does not come from a pending payment, or from a receipt kept from before a refund', async () => {
    const { server, nia, storeAccount } = await createShop();
    const store = storeAccount();
    const { purchase } = store.order('vip_1m', nia);
    const pending = { ...purchase, state: 'pending', signedAt: NOON };
    const receipt = await sign('receipt', { purchase: pending, accountToken: nia.id });
    expect(await outcomeOf(nia.call('billing.claim', { receipt }))).toBe('purchasePending');
    expect(await tierOf(server, nia)).toBe('free');

    const kept = await store.receipt();
    await store.send('refund');
    expect(await nia.call('billing.claim', { receipt: kept })).toBeNull();
  });

  test('ends the same however a plan’s events are shuffled and repeated', async () => {
    const { server, people, deliver, storeAccount } = await createShop();
    const product = fc.constantFrom(...PLANS.map(({ id }) => id));
    const step = fc.record({
      move: fc.constantFrom(...STORE_EVENTS, 'now', 'atRenewal'),
      productId: product,
      arrivals: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
    });

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 3, maxLength: 7 }),
      async (steps) => {
        const entitlementAfter = async (arrange) => {
          const [member, store] = [await people.createAccount(), storeAccount()];
          server.clock.now = NOON;
          const events = [];
          for (const { move, productId, arrivals } of steps) {
            const last = events.at(-1)?.plan.purchase;
            const isOrder = !last || !STORE_EVENTS.includes(move);
            if (!isOrder && !canHappen(move, last, server.now())) continue;
            const plan = isOrder
              ? store.order(productId, member, last ? move : 'now')
              : store.undergo(move);
            events.push({ plan, arrivals });
          }
          for (const { plan } of arrange(events)) await deliver(plan);
          return { ...(await member.read()).entitlement, userId: null };
        };
        const shuffled = (events) =>
          events
            .flatMap(({ plan, arrivals }) => arrivals.map((at) => ({ plan, at })))
            .sort((a, b) => a.at - b.at);
        expect(await entitlementAfter(shuffled)).toEqual(
          await entitlementAfter((events) => events.slice(-1)),
        );
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 15 });
  });
});

test('a failed payment sends a push to an accepted member and none to a removed member', async () => {
  const { people, nia: accepted, zuri: removed, storeAccount, newPushes } = await createShop();
  const acceptedStore = storeAccount();
  const removedStore = storeAccount();
  await acceptedStore.buy('vip_1m', accepted);
  await removedStore.buy('deluxe_1m', removed);
  await accepted.call('notifications.register', { token: accepted.id });
  await removed.call('notifications.register', { token: removed.id });
  const reviewer = await people.createStaff();
  await reviewer.call('moderation.remove', { userId: removed.id, note: 'Unkind.' });
  await newPushes();

  await acceptedStore.send('retry');
  await removedStore.send('retry');
  expect(await newPushes()).toEqual([expect.stringContaining('Your VIP plan is on hold.')]);
});

describe('one account', () => {
  test('of two that claim one receipt at the same instant, exactly one has it', async () => {
    const { server, nia, zuri, storeAccount } = await createShop();
    const receipt = await sign('receipt', storeAccount().order('vip_1m', null));
    const outcomes = await Promise.all(
      [nia, zuri].map(async (rival) => {
        const call = peopleOn(anotherInstance(server)).callAs(rival.id);
        return [await outcomeOf(call('billing.claim', { receipt })), await tierOf(server, rival)];
      }),
    );
    expect(outcomes.sort()).toEqual([
      ['done', 'vip'],
      ['purchaseOfAnother', 'free'],
    ]);
  });

  test('another account can neither restore a plan nor pay on its store account', async () => {
    const { server, nia, zuri: other, storeAccount } = await createShop();
    const receipts = [await sign('receipt', storeAccount().order('deluxe_1m', nia))];
    await expect(other.call('billing.restore', { receipts })).rejects.toEqual(
      expect.objectContaining({ code: 'purchaseOfAnother', details: {} }),
    );
    expect(await outcomeOf(other.call('billing.check', { productId: 'vip_1m', receipts }))).toBe(
      'purchaseOfAnother',
    );
    expect(await nia.call('billing.restore', { receipts })).toMatchObject({ tier: 'deluxe' });
    expect(await tierOf(server, other)).toBe('free');

    server.clock.now += 40 * DAY;
    expect(await outcomeOf(nia.call('billing.restore', { receipts }))).toBe('nothingToRestore');
    expect(await other.call('billing.check', { productId: 'vip_1m', receipts })).toEqual({
      entitlement: null,
      change: 'join',
      replacing: null,
    });
  });

  test('a second plan is refused before it is paid for on another store account', async () => {
    const { nia, storeAccount } = await createShop();
    const store = storeAccount();
    const check = () => outcomeOf(nia.call('billing.check', { productId: 'vip_1m', receipts: [] }));
    await store.buy('deluxe_1m', nia);
    expect(await check()).toBe('planElsewhere');
    await store.send('retry');
    expect(await check()).toBe('planElsewhere');
    await store.send('lapse');
    expect(await check()).toBe('done');
  });

  describe('with concurrent purchases of vip_1m and deluxe_6m on two store accounts', () => {
    async function claimConcurrently() {
      const { server, nia, storeAccount } = await createShop();
      const vipOrder = storeAccount().order('vip_1m', nia);
      const deluxeOrder = storeAccount().order('deluxe_6m', nia);
      await Promise.all(
        [vipOrder, deluxeOrder].map(async (order) => {
          const call = peopleOn(anotherInstance(server)).callAs(nia.id);
          await call('billing.claim', { receipt: await sign('receipt', order) });
        }),
      );
      return { server, nia, vipOrder, deluxeOrder };
    }

    test('the higher tier is granted', async () => {
      const { nia } = await claimConcurrently();
      expect((await nia.read()).entitlement).toMatchObject({ productId: 'vip_1m' });
    });

    test('the sweep grants the lower tier when the higher expires with no store event', async () => {
      const { server, nia, vipOrder, deluxeOrder } = await claimConcurrently();
      server.clock.now = vipOrder.purchase.expiresAt;
      await sweep(server);
      expect((await nia.read()).entitlement).toMatchObject({
        productId: 'deluxe_6m',
        expiresAt: deluxeOrder.purchase.expiresAt,
      });
    });
  });

  test('an upgrade made in the store stays with the owner, and one payment never serves two', async () => {
    const { server, nia, zuri: other, storeAccount } = await createShop();
    const store = storeAccount();
    const tiers = async () => [await tierOf(server, nia), await tierOf(server, other)];
    await store.buy('deluxe_1m', nia);
    const receipt = await sign('receipt', store.order('vip_1m', null));
    expect(await outcomeOf(other.call('billing.claim', { receipt }))).toBe('purchaseOfAnother');
    expect(await tiers()).toEqual(['vip', 'free']);
    await store.buy('vip_6m', other);
    expect(await tiers()).toEqual(['free', 'vip']);
  });

  test('deletion forfeits a plan and its renewals, but whoever pays again gets what they paid for', async () => {
    const { server, nia, zuri: rejoined, storeAccount } = await createShop();
    const store = storeAccount();
    await store.buy('vip_1m', nia);
    await deleteAccount(server, nia);
    await store.send('renew');
    const receipts = [await store.receipt()];
    expect(await outcomeOf(rejoined.call('billing.restore', { receipts }))).toBe(
      'purchaseForfeited',
    );
    expect(await tierOf(server, rejoined)).toBe('free');

    expect(await rejoined.call('billing.check', { productId: 'deluxe_1m', receipts })).toEqual({
      entitlement: null,
      change: 'join',
      replacing: receipts[0],
    });
    expect(await store.buy('deluxe_1m', rejoined)).toMatchObject({ tier: 'deluxe' });
    const kept = (await server.db.collection('purchases').get()).docs.map((doc) => doc.data());
    expect(JSON.stringify(kept)).not.toContain(nia.id);
  });

  test('a purchase that names a deleted account is forfeited, unless it was made after the deletion', async () => {
    const { server, nia, zuri: rejoined, deliver, storeAccount } = await createShop();
    const store = storeAccount();
    const restore = async (plan) =>
      outcomeOf(rejoined.call('billing.restore', { receipts: [await sign('receipt', plan)] }));
    await store.buy('vip_1m', nia);
    const neverHandedIn = storeAccount().order('vip_1m', nia);
    await deleteAccount(server, nia);
    expect(await restore(neverHandedIn)).toBe('purchaseForfeited');

    await store.send('lapse');
    const fromStoreSettings = store.order('vip_1m', nia);
    await deliver(fromStoreSettings);
    expect(await restore(fromStoreSettings)).toBe('done');
  });

  test('an upgrade with a deleted account’s token goes to the owner of the replaced purchase', async () => {
    const { server, nia: deleted, zuri: rejoined, deliver, storeAccount } = await createShop();
    const store = storeAccount();
    await store.buy('vip_1m', deleted);
    await deleteAccount(server, deleted);
    await store.send('lapse');
    await deliver(store.order('deluxe_1m', deleted));
    await rejoined.call('billing.restore', { receipts: [await store.receipt()] });

    await deliver(store.order('vip_6m', deleted));
    expect((await rejoined.read()).entitlement).toMatchObject({ productId: 'vip_6m' });
  });
});

describe('nothing is granted', () => {
  test('by a forged or altered receipt or event', async () => {
    const { server, nia, storeAccount } = await createShop();
    const plan = storeAccount().order('deluxe_1m', nia);
    const forgeries = async (kind, otherKind) => [
      altered(await sign(kind, plan)),
      await sign(otherKind, plan),
      await new SignJWT({ plan, sub: kind })
        .setProtectedHeader({ alg: 'HS256' })
        .sign(new Uint8Array(32)),
      new UnsecuredJWT({ plan, sub: kind }).encode(),
      JSON.stringify(plan),
    ];
    const before = await dumpDatabase(server);
    const ofUnknownProduct = await sign('receipt', storeAccount().order('gems_100', nia));
    for (const receipt of [...(await forgeries('receipt', 'event')), ofUnknownProduct]) {
      expect(await outcomeOf(nia.call('billing.claim', { receipt }))).toBe('purchaseNotVerified');
      expect(await outcomeOf(nia.call('billing.restore', { receipts: [receipt] }))).toBe(
        'purchaseNotVerified',
      );
    }
    for (const body of ['', ...(await forgeries('event', 'receipt'))]) {
      expect(await receiveStoreEvent(server, { body, headers: {} })).toBe(400);
    }
    expect(await dumpDatabase(server)).toEqual(before);
  });

  test.each([
    ['with no provider', undefined, 'notConfigured'],
    [
      'while the store is down',
      { verify: () => Promise.reject(new Error('Down')) },
      'storeUnreachable',
    ],
  ])('%s', async (_, provider, code) => {
    const { server, nia, deliver, storeAccount } = await createShop();
    const plan = storeAccount().order('vip_1m', nia);
    const receipt = await sign('receipt', plan);
    const before = await dumpDatabase(server);
    server.providers.billing = provider;
    for (const name of ['billing.check', 'billing.claim', 'billing.restore']) {
      const input = { productId: 'vip_1m', receipt, receipts: [receipt] };
      expect(await outcomeOf(nia.call(name, input))).toBe(code);
    }
    if (!provider) expect(await deliver(plan)).toBe(503);
    expect(await dumpDatabase(server)).toEqual(before);
  });

  test('by any paid operation, to a free member or to one whose plan expired a second ago', async () => {
    const { server, nia: free, zuri: lapsed, ada: deluxe, storeAccount } = await createShop();
    const { expiresAt } = await storeAccount().buy('vip_1m', lapsed);
    await storeAccount().buy('deluxe_6m', deluxe);
    server.clock.now = expiresAt + SECOND;
    const before = await dumpDatabase(server);

    const paid = OPERATIONS.filter(([, { access }]) => access === 'deluxe' || access === 'vip');
    expect(paid.map(([name]) => name)).toEqual(
      expect.arrayContaining(['discover.rewind', 'likes.list', 'incognito.set']),
    );
    for (const [name, { access }] of paid) {
      const [input] = validInputs(name, seededRandom(1), { ids: [deluxe.id] }, 1);
      const [callers, code] =
        access === 'vip' ? [[free, lapsed, deluxe], 'needsVip'] : [[free, lapsed], 'needsDeluxe'];
      for (const { call } of callers) expect(await outcomeOf(call(name, input)), name).toBe(code);
    }
    expect(await dumpDatabase(server)).toEqual(before);
  });
});
