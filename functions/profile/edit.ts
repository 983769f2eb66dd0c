import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { applyEdit } from '@/domain/profile/changes';
import { moveHome } from '@/domain/profile/moving';
import { profileEditSchema } from '@/domain/profile/schema';
import { requireAdult } from '../application/adult';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import { requireUploaded } from '../media/photos';
import { changeMember } from '../members/save';
import { confirmPlace } from '../places/cities';
import { discardDropped } from './dropped';

export const edit = operation({
  access: 'member',
  input: profileEditSchema,
  hourlyLimit: 120,
  async run(server, { home, ...answers }, caller) {
    if (answers.birthdate) requireAdult(server, caller, answers.birthdate);
    await requireUploaded(server, caller.id, answers.photoKeys ?? [], 'profile');
    const place = home && (await confirmPlace(home));

    await changeMember(server, caller.id, ({ profile: before }, transaction) => {
      if (!before) refuse('memberUnavailable');
      const edited = applyEdit(before, answers, server.now());
      const profile = place ? moveHome(edited, place, server.now()) : edited;
      discardDropped(server, transaction, before, profile);
      if (before.pendingSince || profile.pendingSince) {
        bumpRevision(server, transaction, 'profileChanges');
      }
      return { profile };
    });
  },
});

export const dismissRefusals = operation({
  access: 'member',
  input: z.object({}),
  async run(server, _input, caller) {
    await changeMember(server, caller.id, ({ profile }) => ({
      profile: profile && { ...profile, refusals: [] },
    }));
  },
});
