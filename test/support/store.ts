import type { StoreEvent } from '@/dev/billing/account';
import { afterEvent, afterOrder } from '@/dev/billing/ledger';
import { provider as billing } from '@/dev/billing/server';
import { sign } from '@/dev/billing/signing';
import type { VerifiedPurchase } from '@/domain/billing/purchase';
import { SECOND } from '@/domain/time';
import { receiveStoreEvent } from '@/functions/billing/events';
import { sweep } from '@/functions/jobs/runner';
import { readMember } from '@/functions/members/save';
import { inventMember, seededRandom, storeCrowd } from './crowd';
import { peopleOn } from './people';
import { createTestServer } from './server';

/** A test server that trusts the local store, with three members. Each step at the store takes a second. */
export async function createShop() {
  const server = createTestServer({ billing });
  const people = peopleOn(server);
  const random = seededRandom(4);
  const crowd = [1, 2, 3].map(() => inventMember(random));
  await storeCrowd(server, crowd);
  const [nia, zuri, ada] = crowd.map(({ user: { id } }) => ({
    id,
    call: people.callAs(id),
    read: async () => (await readMember(server, id))!,
  }));

  const tick = () => (server.clock.now += SECOND);
  const deliver = async (plan: VerifiedPurchase) =>
    receiveStoreEvent(server, { body: await sign('event', plan), headers: {} });

  function storeAccount() {
    let plan: VerifiedPurchase | null = null;
    const receipt = () => sign('receipt', plan!);
    const order = (
      productId: string,
      buyer: { id: string } | null,
      starts: 'now' | 'atRenewal' = 'now',
    ) => (plan = afterOrder(plan, { productId, accountToken: buyer?.id ?? null, starts }, tick()));
    const undergo = (event: StoreEvent) => (plan = afterEvent(plan!, event, tick()));
    return {
      receipt,
      /** These two change the store alone, and give what it would say. */
      order,
      undergo,
      send: (event: StoreEvent) => deliver(undergo(event)),
      async buy(productId: string, buyer: typeof nia, starts?: 'atRenewal') {
        order(productId, buyer, starts);
        return buyer.call('billing.claim', { receipt: await receipt() });
      },
    };
  }

  /** Sweeps, and gives the words of the pushes that are new. */
  async function newPushes() {
    await sweep(server);
    return server.pushes.splice(0).map(({ body }) => body);
  }

  return { server, people, nia, zuri, ada, deliver, storeAccount, newPushes };
}

/** The same signature over a statement in which Deluxe has become VIP. */
export function altered(signed: string): string {
  const [header, payload, signature] = signed.split('.');
  const claims = Buffer.from(payload!, 'base64url').toString().replaceAll('deluxe', 'vip');
  return [header, Buffer.from(claims).toString('base64url'), signature].join('.');
}
