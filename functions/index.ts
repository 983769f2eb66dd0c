import { provider as chosenApple } from '@provider/apple/server';
import { provider as billing } from '@provider/billing/server';
import { provider as media } from '@provider/media/server';
import { provider as push } from '@provider/push/server';
import { provider as sms } from '@provider/sms/server';
import settings from '@settings';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import * as z from 'zod';
import type { Answer } from '@/domain/envelope';
import { Refusal } from '@/domain/errors';
import { DAY, SECOND } from '@/domain/time';
import { receiveStoreEvent } from './billing/events';
import { requireValid } from './core/operation';
import type { Server } from './core/server';
import * as runner from './jobs/runner';
import { route } from './router';
import { appleAccountFrom } from './signIn/appleApi';

const serverSecret = defineSecret('AKOMA_SECRET');
const appleSecret = defineSecret('APPLE_SIGN_IN');
const options = { secrets: [serverSecret, appleSecret], memory: '512MiB' as const };
const backgroundOptions = { ...options, timeoutSeconds: runner.JOB_TIME_LIMIT_SECONDS };

const app = initializeApp();
const callSchema = z.object({ name: z.string(), input: z.unknown() });

// Secrets can be read only while a function runs.
function connect(): Server {
  const apple = chosenApple ?? appleAccountFrom(appleSecret.value());
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    providers: { apple, billing, media, push, sms },
    secret: serverSecret.value(),
    bundleId: settings.bundleId,
    appleWeb: settings.appleWeb,
    now: Date.now,
  };
}

const callable = onCall<unknown, Promise<Answer>>(async ({ auth, data }) => {
  try {
    const { name, input } = requireValid(callSchema, data);
    const reply = await route(connect(), auth?.uid ?? null, name, input);
    return { now: Date.now(), reply: reply ?? null };
  } catch (error) {
    if (!(error instanceof Refusal)) logger.error(error);
    const { code, details } = error instanceof Refusal ? error : new Refusal('internal');
    return { now: Date.now(), refusal: { code, details } };
  }
});

// Left to itself, a callable makes a browser send a preflight before nearly every call.
export const api = onRequest({ ...options, cors: false }, (request, response) => {
  response.set('Access-Control-Max-Age', String(DAY / SECOND));
  return callable(request, response);
});

export const storeEvents = onRequest(options, async ({ rawBody, headers }, response) => {
  const body = rawBody?.toString() ?? '';
  response.sendStatus(await receiveStoreEvent(connect(), { body, headers }));
});

export const runJob = onDocumentCreated(
  { ...backgroundOptions, document: 'jobs/{id}' },
  ({ params }) => runner.runJob(connect(), params.id),
);

export const sweep = onSchedule({ ...backgroundOptions, schedule: 'every 5 minutes' }, () =>
  runner.sweep(connect()),
);
