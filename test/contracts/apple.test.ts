import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { askHubAsServer } from '@/dev/hub/fromServer';
import { localServer as server } from '@/dev/hub/server';
import {
  exchangeForRefreshToken,
  revokeRefreshToken,
  verifyIdentityToken,
} from '@/functions/signIn/appleApi';
import type { AppleCredential } from '@/services/providers/interfaces';

const authorize = (appleId = `${randomUUID()}@example.com`) =>
  askHubAsServer<AppleCredential>('/apple/authorize', { appleId, nonce: 'once' });

const REFUSED = { code: 'appleRefused' };

describe('Apple’s API: dev/apple', () => {
  test('issues tokens that the server verifies, with one subject for each Apple ID', async () => {
    const [first, again, other] = await Promise.all(
      ['ama@example.com', ' Ama@Example.com', 'jordan@example.com'].map(async (appleId) =>
        verifyIdentityToken(server, (await authorize(appleId)).identityToken),
      ),
    );
    expect(again).toMatchObject({ sub: first?.sub, nonce: 'once' });
    expect(other?.sub).not.toBe(first?.sub);
  });

  test('exchanges a code once, and only for this app', async () => {
    const { authorizationCode: code } = await authorize();
    await expect(exchangeForRefreshToken(server, 'com.example.other', code)).rejects.toMatchObject(
      REFUSED,
    );
    await exchangeForRefreshToken(server, server.bundleId, code);
    await expect(exchangeForRefreshToken(server, server.bundleId, code)).rejects.toMatchObject(
      REFUSED,
    );
  });

  test('forgets an Apple ID whose token is revoked', async () => {
    const appleId = `${randomUUID()}@example.com`;
    const { authorizationCode } = await authorize(appleId);
    const token = await exchangeForRefreshToken(server, server.bundleId, authorizationCode);
    expect(await askHubAsServer('/apple/authorized')).toContain(appleId);
    await revokeRefreshToken(server, server.bundleId, token);
    expect(await askHubAsServer('/apple/authorized')).not.toContain(appleId);
  });
});
