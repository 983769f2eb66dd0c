import { createHmac } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import type { Settings } from '@/domain/settings';
import type { BillingServer } from '../providers/billing';
import type { AppleAccount, MediaServer, PushServer, Sms } from '../providers/interfaces';

export interface Providers {
  apple: AppleAccount;
  billing: BillingServer;
  media: MediaServer;
  push: PushServer;
  sms: Sms;
}

/** Everything that server code takes from outside itself. */
export interface Server extends Pick<Settings, 'bundleId' | 'appleWeb'> {
  db: Firestore;
  auth: Auth;
  providers: Partial<Providers>;
  secret: string;
  now(): number;
}

export function requireProvider<Name extends keyof Providers>(
  server: Server,
  name: Name,
): Providers[Name] {
  return server.providers[name] ?? refuse('notConfigured');
}

/** A hash that cannot be reversed by trying every phone number or code without the secret. */
export function keyedHash({ secret }: Server, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('hex');
}
