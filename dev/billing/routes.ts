import { Router } from 'express';
import * as z from 'zod';

import { idSchema } from '@/domain/schemas';

import { PAYMENTS, PRICES, STORE_EVENTS } from './account';
import { sign } from './signing';
import { accountNamed, approve, bringAbout, payerOf, placeOrder, update } from './store';

const order = z.object({
  productId: z.enum(Object.keys(PRICES)),
  accountToken: idSchema.nullable(),
  starts: z.enum(['now', 'atRenewal']),
});

export const routes = Router()
  .get('/store/payers/:userId', ({ params }, response) => response.json(payerOf(params.userId)))
  .get('/store/accounts/:name', ({ params }, response) => response.json(accountNamed(params.name)))
  .get('/store/accounts/:name/receipts', async ({ params, query }, response) => {
    const { plan, unfinished } = accountNamed(params.name);
    response.json(plan && (unfinished || !query.unfinished) ? [await sign('receipt', plan)] : []);
  })
  .post('/store/accounts/:name/order', async ({ params, body }, response) => {
    response.json(await placeOrder(params.name, order.parse(body)));
  })
  .post('/store/accounts/:name/finish', ({ params }, response) => {
    response.json(update(params.name, { unfinished: false }));
  })
  .post('/store/accounts/:name/card', ({ params, body }, response) => {
    response.json(update(params.name, z.object({ nextPayment: z.enum(PAYMENTS) }).parse(body)));
  })
  .post('/store/accounts/:name/approve', async ({ params }, response) => {
    await approve(params.name);
    response.json({});
  })
  .post('/store/accounts/:name/event', async ({ params, body }, response) => {
    await bringAbout(params.name, z.object({ event: z.enum(STORE_EVENTS) }).parse(body).event);
    response.json({});
  });
