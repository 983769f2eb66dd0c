import { expect, test } from 'vitest';
import { afterOrder } from '@/dev/billing/ledger';
import { entitlementFrom } from '@/domain/billing/holding';
import { DAY } from '@/domain/time';

const order = (productId, replaced = null) =>
  afterOrder(replaced, { productId, accountToken: 'nia', starts: 'now' }, DAY);

test('plans on two store accounts come to one: the higher, for as long as it runs', () => {
  const purchases = [order('deluxe_6m').purchase, order('vip_1m').purchase];
  for (const held of [purchases, purchases.toReversed()]) {
    const planOn = (day) => entitlementFrom('nia', held, day * DAY).productId;
    expect([planOn(2), planOn(40)]).toEqual(['vip_1m', 'deluxe_6m']);
  }
});

test('an upgrade whose payment is pending leaves the plan as it is', () => {
  const held = order('deluxe_1m');
  const upgrade = { ...order('vip_1m', held).purchase, state: 'pending' };
  expect(entitlementFrom('nia', [held.purchase, upgrade], 2 * DAY).tier).toBe('deluxe');
});
