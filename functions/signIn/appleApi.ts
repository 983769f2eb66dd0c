import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import { requireProvider, type Server } from '../core/server';
import type { AppleAccount } from '../providers/interfaces';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const TIME_LIMIT = 10 * SECOND;

const teamKeySchema = z.object({ teamId: z.string(), keyId: z.string(), privateKey: z.string() });
const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  exp: z.number(),
});

/** Undefined when the secret holds no key, which leaves Apple sign-in off. */
export function appleAccountFrom(secretJson: string): AppleAccount | undefined {
  const { data } = teamKeySchema.safeParse(JSON.parse(secretJson));
  return data && { ...data, origin: APPLE_ORIGIN };
}

const keySets = new Map<string, ReturnType<typeof createRemoteJWKSet>>();

export async function verifyIdentityToken(server: Server, token: string) {
  const { origin } = requireProvider(server, 'apple');
  const keys = keySets.get(origin) ?? createRemoteJWKSet(new URL(`${origin}/auth/keys`));
  keySets.set(origin, keys);
  try {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: origin,
      audience: [server.bundleId, server.appleWeb?.servicesId ?? []].flat(),
      currentDate: new Date(server.now()),
    });
    return claimsSchema.safeParse(payload).data ?? refuse('appleRefused');
  } catch (error) {
    if (error instanceof errors.JOSEError) refuse('appleRefused');
    throw error;
  }
}

async function post(
  server: Server,
  clientId: string,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const { origin, teamId, keyId, privateKey } = requireProvider(server, 'apple');
  const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: origin })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
  return fetch(origin + path, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: clientId,
      client_secret: clientSecret,
    }),
    signal: AbortSignal.timeout(TIME_LIMIT),
  });
}

export async function exchangeForRefreshToken(
  server: Server,
  clientId: string,
  code: string,
): Promise<string> {
  const { appleWeb } = server;
  const response = await post(server, clientId, '/auth/token', {
    code,
    grant_type: 'authorization_code',
    ...(clientId === appleWeb?.servicesId && { redirect_uri: appleWeb.returnUrl }),
  });
  if (!response.ok) refuse('appleRefused');
  return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
}

export async function revokeRefreshToken(
  server: Server,
  clientId: string,
  token: string,
): Promise<void> {
  const response = await post(server, clientId, '/auth/revoke', {
    token,
    token_type_hint: 'refresh_token',
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status} to a revocation`);
}
