import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import * as z from 'zod';

import { serverOnly } from '@/dev/hub/http';
import type { PushEvent } from '@/domain/push';
import { SECOND } from '@/domain/time';

import { TEST_DECISIONS, type Delivery } from './delivery';

const KEPT_PER_DEVICE = 100;
const LONGEST_WAIT = 25 * SECOND;
const TEST_WORDS = {
  accepted: { title: 'Welcome to Akoma', body: 'Your application has been accepted.' },
  rejected: { title: 'About your application', body: 'The committee has made its decision.' },
};

const sent = new Map<string, { event: PushEvent; cursor: number }[]>();
const uninstalled = new Set<string>();
const arrivals = new EventEmitter().setMaxListeners(0);
// Counting on from the clock keeps the cursors that open apps hold valid across a restart.
let cursor = Date.now();

const eventsFor = (token: string, after = 0) =>
  (sent.get(token) ?? []).filter((entry) => entry.cursor > after).map(({ event }) => event);

function deliver(token: string, event: PushEvent) {
  if (uninstalled.has(token)) return 'gone';
  const earlier = sent.get(token) ?? [];
  if (earlier.every((entry) => entry.event.id !== event.id)) {
    sent.set(token, [...earlier, { event, cursor: ++cursor }].slice(-KEPT_PER_DEVICE));
    arrivals.emit(`for ${token}`);
  }
  return 'sent';
}

export const routes = Router()
  .get('/push/:token/next', ({ params: { token }, query }, response) => {
    const after = Number(query.after ?? cursor);
    const stopWaiting = () => {
      clearTimeout(timer);
      arrivals.off(`for ${token}`, answer);
    };
    const answer = () => {
      stopWaiting();
      const delivery: Delivery = { events: eventsFor(token, after), cursor };
      response.set('Cache-Control', 'no-store').json(delivery);
    };
    const timer = setTimeout(answer, LONGEST_WAIT);
    arrivals.on(`for ${token}`, answer);
    response.on('close', stopWaiting);
    if (!query.after || eventsFor(token, after).length > 0) answer();
  })
  .post('/push/:token/test', ({ params, body }, response) => {
    const { decision } = z.object({ decision: z.enum(TEST_DECISIONS) }).parse(body);
    const words = TEST_WORDS[decision];
    response.json(
      deliver(params.token, { id: randomUUID(), kind: 'application', path: '/', ...words }),
    );
  })
  .post('/push/:token/uninstall', ({ params }, response) => {
    uninstalled.add(params.token);
    response.json({});
  });

routes
  .route('/push/:token')
  .all(serverOnly)
  .post(({ params, body }, response) => response.json(deliver(params.token, body)))
  .get(({ params }, response) => response.json(eventsFor(params.token)));
