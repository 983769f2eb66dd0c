import { waitingSelfie } from '@/domain/selfie/check';
import { feature } from '../core/feature';
import { ownDocument } from '../core/personalData';
import { users } from '../members/collections';
import { approve, refuseWithReason } from './decide';
import { queue } from './queue';
import { send, start } from './send';

export const selfie = feature({
  operations: {
    'selfie.start': start,
    'selfie.send': send,
    'selfie.queue': queue,
    'selfie.approve': approve,
    'selfie.refuse': refuseWithReason,
  },
  // It needs no `erase`: `followSelfie` has done that by the time of the purge.
  personalData: {
    exports: {
      'selfie-check': ownDocument(users, (user) => {
        const key = waitingSelfie(user);
        return { verified: user.verified, photos: key ? [key] : [] };
      }),
    },
  },
});
