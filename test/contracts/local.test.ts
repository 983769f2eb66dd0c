import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { afterEvent, afterOrder } from '@/dev/billing/ledger';
import { provider as billing } from '@/dev/billing/server';
import { sign } from '@/dev/billing/signing';
import { askHubAsServer } from '@/dev/hub/fromServer';
import { provider as deviceMedia } from '@/dev/media/device/server';
import { provider as diskMedia } from '@/dev/media/disk/server';
import { provider as push } from '@/dev/push/server';
import { textsTo } from '@/dev/sms/inbox';
import { provider as sms } from '@/dev/sms/server';

import { randomPhone } from '../support/people';
import { altered } from '../support/store';
import { billingContract } from './billing';
import { mediaContract, putBytes, sharedMediaContract } from './media';
import { pushContract } from './push';
import { smsContract } from './sms';

describe('BillingServer: dev/billing', () => {
  billingContract(billing, {
    alter: altered,
    newBuyer() {
      let plan = null;
      return {
        buy(productId, accountToken) {
          plan = afterOrder(plan, { productId, accountToken, starts: 'now' }, Date.now());
          return sign('receipt', plan);
        },
        async undergo(event) {
          plan = afterEvent(plan, event, Date.now());
          return { body: await sign('event', plan), headers: {} };
        },
      };
    },
  });
});

describe('Sms: dev/sms', () => {
  smsContract(sms, {
    newPhone: randomPhone,
    received: async (phone) => (await textsTo(phone)).map(({ text }) => text),
  });
});

describe('PushServer: dev/push', () => {
  pushContract(push, {
    newDevice: async () => randomUUID(),
    received: (token) => askHubAsServer(`/push/${token}`),
    uninstall: (token) => askHubAsServer(`/push/${token}/uninstall`, {}),
  });
});

describe('MediaServer: dev/media/disk', () => {
  mediaContract(diskMedia);
  sharedMediaContract(diskMedia);
});

describe('MediaServer: dev/media/device', () => {
  mediaContract(deviceMedia, (target, photo) => {
    const kept = { address: 'file:///documents/photo.jpg', bytes: photo.length };
    return putBytes(target, Buffer.from(JSON.stringify(kept)));
  });
});

test.each(['apple', 'billing', 'media/device', 'media/disk', 'push', 'sms'])(
  'dev/%s refuses to load in a real project',
  async (folder) => {
    vi.resetModules();
    vi.stubEnv('GCLOUD_PROJECT', 'akoma-production');
    onTestFinished(() => void vi.unstubAllEnvs());
    const serverHalf = `@/dev/${folder}/server`;
    await expect(import(serverHalf)).rejects.toThrow('only against the Firebase emulators');
  },
);
