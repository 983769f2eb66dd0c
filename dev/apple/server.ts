import { createECDH, createHmac, createPrivateKey } from 'node:crypto';

import { env } from '@/dev/guard';
import type { AppleAccount } from '@/functions/providers/interfaces';

/** Derived from the run's secret, so that the hub and every function process hold the same key. */
function deriveTeamKey() {
  const scalar = createHmac('sha256', env('AKOMA_SECRET')).update('apple team key').digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(scalar);
  const point = curve.getPublicKey();
  const [d, x, y] = [scalar, point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString('base64url'),
  );
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
}

export const provider: AppleAccount = {
  teamId: 'LOCALTEAM1',
  keyId: 'LOCALKEY01',
  get origin() {
    return env('AKOMA_HUB_URL');
  },
  get privateKey() {
    return deriveTeamKey().export({ type: 'pkcs8', format: 'pem' }).toString();
  },
};
