import { jwtVerify, SignJWT } from 'jose';
import { createHmac } from 'node:crypto';

import { env } from '@/dev/guard';
import type { VerifiedPurchase } from '@/domain/billing/purchase';

type Kind = 'receipt' | 'event';

const storeKey = () => createHmac('sha256', env('AKOMA_SECRET')).update('local store').digest();

export const sign = (kind: Kind, plan: VerifiedPurchase) =>
  new SignJWT({ plan }).setProtectedHeader({ alg: 'HS256' }).setSubject(kind).sign(storeKey());

export function readSigned(kind: Kind, signed: string) {
  const expected = { algorithms: ['HS256'], subject: kind };
  return jwtVerify<{ plan: VerifiedPurchase }>(signed, storeKey(), expected).then(
    ({ payload }) => payload.plan,
    () => null,
  );
}
