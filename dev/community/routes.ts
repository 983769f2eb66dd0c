import { Router } from 'express';
import * as z from 'zod';

import { idSchema } from '@/domain/schemas';

import { decide } from './acting';
import { LOGINS, namesOf, phoneOf } from './cast';
import { bringCommunityTo } from './newcomers';

const person = z.object({ userId: idSchema });

const logins = namesOf(LOGINS).map((name) => ({ name, kind: LOGINS[name], phone: phoneOf(name) }));
export type Login = (typeof logins)[number];

export const routes = Router()
  .get('/community/logins', (_request, response) => response.json(logins))
  .post('/community/accept', async ({ body }, response) => {
    await decide('Ruth', person.parse(body).userId, { decision: 'accepted' });
    response.json({});
  })
  .post('/community/bring', async ({ body }, response) => {
    response.json(await bringCommunityTo(person.parse(body).userId));
  });
