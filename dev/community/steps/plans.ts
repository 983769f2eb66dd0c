import { placeOrder, update } from '@/dev/billing/store';
import { DAY } from '@/domain/time';

import { act, idOf } from '../acting';
import type { MemberName } from '../cast';

const BOUGHT_AGO = 9 * DAY;

const PLANS_HELD: Record<string, MemberName[]> = {
  deluxe_1m: ['Andre', 'Dante'],
  deluxe_3m: ['Julian', 'Monique'],
  vip_1m: ['Terrence'],
  vip_3m: ['Imani', 'Malcolm', 'Adaeze', 'Kwame', 'Camille', 'Tunde', 'Ari'],
  vip_6m: ['Desmond', 'Lorraine', 'Raymond', 'Yvette', 'Claudette', 'Winston'],
};

async function buy(name: MemberName, productId: string) {
  const buyer = `${name.toLowerCase()}@example.com`;
  const order = { productId, accountToken: await idOf(name), starts: 'now' as const };
  const outcome = await placeOrder(buyer, order, Date.now() - BOUGHT_AGO);
  if (typeof outcome === 'string') throw new Error(`The payment of ${buyer} was ${outcome}.`);
  await act(name, 'billing.claim', outcome, BOUGHT_AGO);
  update(buyer, { unfinished: false });
}

export async function buyPlans() {
  for (const [productId, names] of Object.entries(PLANS_HELD)) {
    for (const name of names) await buy(name, productId);
  }
}
