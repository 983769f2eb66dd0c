import { jwtVerify, SignJWT } from 'jose';
import { createHash, createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';

import { settings } from '@/dev/hub/settings';

import { provider as account } from './server';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const header = { alg: 'RS256', kid: randomUUID() };

export const KEY_SET = {
  keys: [{ ...publicKey.export({ format: 'jwk' }), ...header, use: 'sig' }],
};

export function signIdentityToken({
  appleId,
  nonce,
  clientId,
}: Record<'appleId' | 'nonce' | 'clientId', string>) {
  const user = createHash('sha256').update(appleId).digest('hex').slice(0, 32);
  return new SignJWT({ nonce, nonce_supported: true })
    .setProtectedHeader(header)
    .setIssuer(account.origin)
    .setAudience(clientId)
    .setSubject(`000100.${user}.0001`)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
}

/** Whether a request names this app and carries a client secret signed with the team's key. */
export async function isOurClient(clientId: string, clientSecret: unknown) {
  const secret = await jwtVerify(String(clientSecret), createPublicKey(account.privateKey), {
    algorithms: ['ES256'],
    issuer: account.teamId,
    audience: account.origin,
    subject: clientId,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  const ours = [settings.bundleId, settings.appleWeb?.servicesId];
  return ours.includes(clientId) && secret?.protectedHeader.kid === account.keyId;
}
