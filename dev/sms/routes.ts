import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { serverOnly } from '@/dev/hub/http';

import type { TextMessage } from './text';

const KEPT = 5000;
const SHOWN = 20;
const outgoing = z.object({ phone: z.e164(), text: z.string().min(1) });

/** Newest first. */
const inbox: TextMessage[] = [];

export const emptyInbox = () => void inbox.splice(0);

export const routes = Router()
  .post('/sms', serverOnly, (request, response) => {
    inbox.unshift({ ...outgoing.parse(request.body), id: randomUUID(), sentAt: Date.now() });
    inbox.splice(KEPT);
    response.json({});
  })
  .get('/sms', ({ query }, response) => {
    const texts = query.phone ? inbox.filter(({ phone }) => phone === query.phone) : inbox;
    response.json(texts.slice(0, SHOWN));
  });
