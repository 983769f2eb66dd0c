import { Router, urlencoded, type RequestHandler, type Response } from 'express';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { settings } from '@/dev/hub/settings';
import { MINUTE } from '@/domain/time';

import { isOurClient, KEY_SET, signIdentityToken } from './issuer';

const CODE_LIFETIME = 5 * MINUTE;
const consent = z.object({
  appleId: z.string().trim().toLowerCase().min(1),
  nonce: z.string(),
  clientId: z.string().default(settings.bundleId),
  redirectUri: z.string().optional(),
});

const codes = new Map<string, z.infer<typeof consent> & { expiresAt: number }>();
/** The Apple ID behind each refresh token that has not been revoked. */
const grants = new Map<string, string>();

const refuse = (response: Response, error: string) => response.status(400).json({ error });

const clientOnly: RequestHandler = async ({ body }, response, next) =>
  (await isOurClient(String(body?.client_id), body?.client_secret))
    ? next()
    : refuse(response, 'invalid_client');

export const routes = Router()
  // What iOS or Apple's page does: its sheet, and its list of the Apple IDs that use the app.
  .post('/apple/authorize', async ({ body }, response) => {
    const given = consent.parse(body);
    const authorizationCode = randomUUID();
    codes.set(authorizationCode, { ...given, expiresAt: Date.now() + CODE_LIFETIME });
    response.json({ identityToken: await signIdentityToken(given), authorizationCode });
  })
  .get('/apple/authorized', (_request, response) => response.json([...new Set(grants.values())]))

  // Apple's REST API.
  .get('/auth/keys', (_request, response) => response.json(KEY_SET))
  .post('/auth/token', urlencoded(), clientOnly, async ({ body }, response) => {
    if (body.grant_type !== 'authorization_code') return refuse(response, 'unsupported_grant_type');
    const given = codes.get(body.code);
    codes.delete(body.code);
    const isTheirs = given?.clientId === body.client_id && given?.redirectUri === body.redirect_uri;
    if (!given || !isTheirs || given.expiresAt <= Date.now())
      return refuse(response, 'invalid_grant');
    const refreshToken = randomUUID();
    grants.set(refreshToken, given.appleId);
    return response.json({
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdentityToken(given),
    });
  })
  .post('/auth/revoke', urlencoded(), clientOnly, ({ body }, response) => {
    if (!body.token) return refuse(response, 'invalid_request');
    const revoked = grants.get(body.token);
    for (const [token, appleId] of grants) if (appleId === revoked) grants.delete(token);
    return response.end();
  });
