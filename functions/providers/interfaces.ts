import type { UploadTarget } from '@/domain/photos';
import type { PushEvent } from '@/domain/push';

export interface Sms {
  send(phone: string, text: string): Promise<void>;
}

export interface MediaServer {
  /** The target takes one JPEG of at most `maxBytes`, once: an approved photo is never replaced. */
  signUpload(key: string, limits: { maxBytes: number; expiresAt: number }): Promise<UploadTarget>;
  signView(key: string, expiresAt: number): Promise<string>;
  exists(key: string): Promise<boolean>;
  /** Succeeds when the key is already gone. */
  remove(key: string): Promise<void>;
}

export interface PushServer {
  /** Resolves to `gone` when the token will never work again; rejects when a retry may help. */
  send(token: string, event: PushEvent): Promise<'sent' | 'gone'>;
}

/** Where Apple's REST API is, and the team's key for it. */
export interface AppleAccount {
  /** Serves `/auth/keys`, `/auth/token` and `/auth/revoke`, and is the tokens' issuer. */
  origin: string;
  teamId: string;
  keyId: string;
  /** The ES256 key from Apple's developer site, as PKCS #8. */
  privateKey: string;
}
