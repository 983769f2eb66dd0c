import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { MINUTE } from '@/domain/time';
import { collection, readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { keyedHash, requireProvider, type Server } from '../core/server';
import { accountFor } from './accounts';
import { exchangeForRefreshToken, verifyIdentityToken } from './appleApi';

const NONCE_LIFETIME = 10 * MINUTE;

export const usedNonces = collection<{ expiresAt: number }>('usedNonces');

// Signed rather than stored, so that asking for one writes nothing.
function signNonce(server: Server, id: string, expiresAt: number): string {
  const body = `${id}.${expiresAt}`;
  return `${body}.${keyedHash(server, 'nonce', body)}`;
}

async function spendNonce(server: Server, nonce: string): Promise<void> {
  const [id = '', expiry] = nonce.split('.');
  const expiresAt = Number(expiry);
  if (nonce !== signNonce(server, id, expiresAt) || server.now() >= expiresAt)
    refuse('appleRefused');
  const ref = usedNonces(server).doc(id);
  await server.db.runTransaction(async (transaction) => {
    const [used] = await readAll(transaction, [ref]);
    if (used) refuse('appleRefused');
    transaction.set(ref, { expiresAt });
  });
}

export const appleNonce = operation({
  access: 'anyone',
  input: z.object({}),
  async run(server) {
    requireProvider(server, 'apple');
    return { nonce: signNonce(server, randomUUID(), server.now() + NONCE_LIFETIME) };
  },
});

export const verifyApple = operation({
  access: 'anyone',
  input: z.object({ identityToken: z.string().max(4096), authorizationCode: z.string().max(1024) }),
  async run(server, { identityToken, authorizationCode }) {
    const { sub: appleId, aud, nonce } = await verifyIdentityToken(server, identityToken);
    await spendNonce(server, nonce);
    const refreshToken = await exchangeForRefreshToken(server, aud, authorizationCode);
    return {
      token: await server.auth.createCustomToken(
        await accountFor(server, { appleId, appleTokens: { [aud]: refreshToken } }),
      ),
    };
  },
});
