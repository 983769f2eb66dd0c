import { randomInt } from 'node:crypto';
import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { isClosed } from '@/domain/member/status';
import { idSchema } from '@/domain/schemas';
import { drawPose, POSES, sendSelfie, type Pose } from '@/domain/selfie/check';
import { operation } from '../core/operation';
import { requireUploaded } from '../media/photos';
import { changeMember } from '../members/save';

/** The app reads the pose from its user document. */
export const start = operation({
  access: 'signedIn',
  input: z.object({}),
  turn: (_input, caller) => caller.id,
  async run(server, _input, caller) {
    const pose = POSES[randomInt(POSES.length)] as Pose;
    await changeMember(server, caller.id, ({ user, profile }) => {
      if (!profile || isClosed(user.status)) refuse('forbidden');
      return { user: drawPose(user, pose, server.now()) };
    });
  },
});

export const send = operation({
  access: 'signedIn',
  input: z.object({ key: idSchema }),
  async run(server, { key }, caller) {
    const [photo] = await requireUploaded(server, caller.id, [key], 'selfie');
    await changeMember(server, caller.id, ({ user }) => ({
      user: sendSelfie(user, photo ?? refuse('photoMissing'), server.now()),
    }));
  },
});
