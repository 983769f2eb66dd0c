import { refuse } from '@/domain/errors';
import { intentionsSchema } from '@/domain/intentions/schema';
import { isClosed } from '@/domain/member/status';
import { applications } from '../application/collections';
import { reviseApplication } from '../application/revise';
import { feature } from '../core/feature';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';

const save = operation({
  access: 'signedIn',
  input: intentionsSchema,
  hourlyLimit: 120,
  async run(server, answers, caller) {
    await changeMember(server, caller.id, async ({ user, profile: before }, transaction) => {
      if (!before || isClosed(user.status)) refuse('forbidden');
      const profile = { ...before, intentions: { ...before.intentions, ...answers } };
      if (user.status === 'waitlisted' && user.applicationId) {
        const [waiting] = await readAll(transaction, [
          applications(server).doc(user.applicationId),
        ]);
        if (waiting) reviseApplication(server, transaction, waiting, profile);
      }
      return { profile };
    });
  },
});

/** The answers are part of the profile and the application, and are exported and erased with them. */
export const intentions = feature({ operations: { 'intentions.save': save } });
