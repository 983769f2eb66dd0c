import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { provider as apple } from '@/dev/apple/server';
import { askHubAsServer } from '@/dev/hub/fromServer';
import { settings } from '@/dev/hub/settings';
import { MINUTE } from '@/domain/time';
import { runDueJobs } from '@/functions/jobs/runner';
import { dispatch } from '@/functions/router';
import type { AppleCredential } from '@/services/providers/interfaces';
import { createTestServer, dumpDatabase } from '../support/server';

const { bundleId, appleWeb } = settings;
const server = { ...createTestServer({ apple }), bundleId, appleWeb };
// The local issuer dates its tokens by the real clock.
beforeEach(() => void (server.clock.now = Date.now()));

const newNonce = async () => (await dispatch(server, null, 'signIn.appleNonce', {})).nonce;

async function authorize({ appleId = `${randomUUID()}@example.com`, nonce = '' } = {}) {
  const consent = { appleId, nonce: nonce || (await newNonce()) };
  return askHubAsServer<AppleCredential>('/apple/authorize', consent);
}

const signIn = async (credential: AppleCredential, on = server) =>
  decodeJwt((await dispatch(on, null, 'signIn.verifyApple', credential)).token).uid;

const expectRefused = (attempt: Promise<unknown>) =>
  expect(attempt).rejects.toMatchObject({ code: 'appleRefused' });

test('an Apple ID is one account, a draft with no phone, and is stored only as a hash', async () => {
  const credential = await authorize({ appleId: 'efua@example.com' });
  const id = await signIn(credential);
  expect(await signIn(await authorize({ appleId: 'efua@example.com' }))).toBe(id);
  expect(await signIn(await authorize())).not.toBe(id);

  const stored = await dumpDatabase(server);
  expect(stored[`users/${id}`]).toMatchObject({ status: 'draft', tier: 'free', phone: null });
  expect(JSON.stringify(stored)).not.toContain(decodeJwt(credential.identityToken).sub);
});

test('an account made on an iPhone signs in on the web, and deleting it there revokes its tokens', async () => {
  const appleId = `${randomUUID()}@example.com`;
  const id = await signIn(await authorize({ appleId }));
  const inBrowser = await askHubAsServer<AppleCredential>('/apple/authorize', {
    appleId,
    nonce: await newNonce(),
    clientId: appleWeb.servicesId,
    redirectUri: appleWeb.returnUrl,
  });
  expect(await signIn(inBrowser)).toBe(id);

  await dispatch(server, id, 'account.delete', { forfeitsPlan: false });
  await runDueJobs(server);
  expect(await askHubAsServer('/apple/authorized')).not.toContain(appleId);
  expect(JSON.stringify(await dumpDatabase(server))).not.toContain('revokeAtApple');
});

test('a nonce must be the server’s own, unused and under ten minutes old', async () => {
  const nonce = await newNonce();
  await expectRefused(signIn(await authorize({ nonce: `x${nonce}` })));
  await signIn(await authorize({ nonce }));
  await expectRefused(signIn(await authorize({ nonce })));

  server.clock.now -= 10 * MINUTE;
  const old = await newNonce();
  server.clock.now += 10 * MINUTE;
  await expectRefused(signIn(await authorize({ nonce: old })));
});

test('an expired token is refused, though its nonce is fresh', async () => {
  server.clock.now += 20 * MINUTE;
  await expectRefused(signIn(await authorize()));
});

test('a token for another app is refused', async () => {
  const credential = await authorize();
  await expectRefused(signIn(credential, { ...server, bundleId: 'com.example.other' }));
  expect(await signIn(credential)).toHaveLength(36);
});

test('a token that the issuer did not sign is refused, and changes nothing', async () => {
  const credential = await authorize();
  const claims = decodeJwt(credential.identityToken);
  const { kid } = decodeProtectedHeader(credential.identityToken);
  const { privateKey } = await generateKeyPair('RS256');
  const before = await dumpDatabase(server);
  for (const identityToken of [
    await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid }).sign(new Uint8Array(32)),
    new UnsecuredJWT(claims).encode(),
    'not a token',
  ]) {
    await expectRefused(signIn({ ...credential, identityToken }));
  }
  expect(await dumpDatabase(server)).toEqual(before);
});

test('a good token with a wrong authorization code is refused', async () => {
  await expectRefused(signIn({ ...(await authorize()), authorizationCode: 'wrong' }));
});
