import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { provider as apple } from '@/dev/apple/server';
import { provider as billing } from '@/dev/billing/server';
import { env } from '@/dev/guard';
import { provider as media } from '@/dev/media/disk/server';
import { provider as push } from '@/dev/push/server';
import { provider as sms } from '@/dev/sms/server';
import type { Server } from '@/functions/core/server';

import { settings } from './settings';

const app = initializeApp({ projectId: env('GCLOUD_PROJECT') }, 'local');

/** The server in this process, on the same data and providers as the emulated functions. */
export const localServer: Server = {
  db: getFirestore(app),
  auth: getAuth(app),
  providers: { apple, billing, media, push, sms },
  secret: env('AKOMA_SECRET'),
  bundleId: settings.bundleId,
  appleWeb: settings.appleWeb,
  now: Date.now,
};
