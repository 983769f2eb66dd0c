import { feature } from '../core/feature';
import { deleteAll } from '../core/firestore';
import { appleNonce, usedNonces, verifyApple } from './apple';
import { sendCode, signInAttempts, verifyCode } from './phone';
import { revokeAtApple } from './release';

export const signIn = feature({
  operations: {
    'signIn.sendCode': sendCode,
    'signIn.verifyCode': verifyCode,
    'signIn.appleNonce': appleNonce,
    'signIn.verifyApple': verifyApple,
  },
  jobs: [revokeAtApple],
  tidy: [
    (server) => deleteAll(signInAttempts(server).where('expiresAt', '<=', server.now())),
    (server) => deleteAll(usedNonces(server).where('expiresAt', '<=', server.now())),
  ],
});
