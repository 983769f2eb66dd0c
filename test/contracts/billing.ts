import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { replaces } from '@/domain/billing/purchase';
import type { BillingServer, StoreRequest } from '@/functions/providers/billing';

interface BillingHarness {
  /** A store account that has bought nothing. */
  newBuyer(): {
    /** Buys a plan that starts now, and resolves to its receipt. */
    buy(productId: string, accountToken: string): Promise<string>;
    /** Brings the event about, and resolves to the request that the store sends for it. */
    undergo(event: 'renew' | 'cancel' | 'grace' | 'lapse' | 'refund'): Promise<StoreRequest>;
  };
  /** Changes what a receipt or an event's body says, and leaves its signature. */
  alter(signed: string): string;
}

export function billingContract(billing: BillingServer, { newBuyer, alter }: BillingHarness) {
  async function subscribe() {
    const [buyer, accountToken] = [newBuyer(), randomUUID()];
    const receipt = await buyer.buy('deluxe_1m', accountToken);
    const { purchase } = (await billing.verify(receipt))!;
    return { buyer, accountToken, receipt, purchase };
  }

  test('a receipt names its product and its buyer, however often it is verified', async () => {
    const { accountToken, receipt, purchase } = await subscribe();
    expect(await billing.verify(receipt)).toMatchObject({
      accountToken,
      purchase: { id: purchase.id, productId: 'deluxe_1m', renewsAs: 'deluxe_1m', state: 'active' },
    });
    expect(purchase.expiresAt).toBeGreaterThan(purchase.periodStartedAt);
  });

  test.each([
    ['renew', 'active', 'deluxe_1m'],
    ['cancel', 'active', null],
    ['grace', 'grace', 'deluxe_1m'],
    ['lapse', 'expired', null],
    ['refund', 'refunded', null],
  ] as const)(
    'the event “%s” is a later word on the same purchase',
    async (event, state, renewsAs) => {
      const { buyer, accountToken, purchase } = await subscribe();
      const told = await billing.readEvent(await buyer.undergo(event));
      expect(told).toMatchObject([
        { accountToken, purchase: { id: purchase.id, state, renewsAs } },
      ]);
      const [{ purchase: later }] = told!;
      expect(later.signedAt).toBeGreaterThan(purchase.signedAt);
      if (event === 'renew') expect(later.expiresAt).toBeGreaterThan(purchase.expiresAt);
    },
  );

  test('upgrading, and subscribing again, each make a purchase that replaces the last', async () => {
    const { buyer, accountToken, purchase } = await subscribe();
    const upgrade = (await billing.verify(await buyer.buy('vip_1m', accountToken)))!;
    await buyer.undergo('lapse');
    const newToken = randomUUID();
    const again = (await billing.verify(await buyer.buy('vip_1m', newToken)))!;
    expect(replaces(upgrade.purchase, purchase)).toBe(true);
    expect(replaces(again.purchase, upgrade.purchase)).toBe(true);
    expect(again.accountToken).toBe(newToken);
  });

  test('vouches for nothing that is made up or altered', async () => {
    const { buyer, receipt } = await subscribe();
    const event = await buyer.undergo('renew');
    expect(await billing.verify('made up')).toBeNull();
    expect(await billing.verify(alter(receipt))).toBeNull();
    expect(await billing.readEvent({ body: '{}', headers: {} })).toBeNull();
    expect(await billing.readEvent({ ...event, body: alter(event.body) })).toBeNull();
  });
}
