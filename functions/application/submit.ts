import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { NO_INTENTIONS } from '@/domain/intentions/intentions';
import { moveStatus } from '@/domain/member/status';
import { contentOf, homeFields, type Profile } from '@/domain/profile/profile';
import { profileFormSchema } from '@/domain/profile/schema';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { bumpRevision } from '../core/revisions';
import { requireUploaded } from '../media/photos';
import { changeMember } from '../members/save';
import { confirmPlace } from '../places/cities';
import { tally } from '../review/totals';
import { identities } from '../signIn/accounts';
import { requireAdult } from './adult';
import { applications, drafts } from './collections';
import { reviseApplication } from './revise';

const NO_OVERRIDE = { overrideCity: null, overrideLat: null, overrideLng: null };

export const submit = operation({
  access: 'applicant',
  input: z.object({ profile: profileFormSchema, acceptsTerms: z.literal(true) }),
  hourlyLimit: 60,
  async run(server, { profile: { home, ...form } }, caller) {
    const now = server.now();
    requireAdult(server, caller, form.birthdate);
    const [place] = await Promise.all([
      confirmPlace(home),
      requireUploaded(server, caller.id, form.photoKeys, 'profile'),
    ]);

    await changeMember(server, caller.id, async ({ user, profile: earlier }, transaction) => {
      const profile: Profile = {
        userId: caller.id,
        ...form,
        ...homeFields(place),
        ...NO_OVERRIDE,
        ...DEFAULT_FILTERS,
        intentions: earlier?.intentions ?? NO_INTENTIONS,
      };
      const id = randomUUID();
      const [identity, last] = await readAll(transaction, [
        identities(server).doc(user.identityKey),
        applications(server).doc(user.applicationId ?? id),
      ]);
      transaction.delete(drafts(server).doc(user.id));

      if (last?.decision === 'pending') {
        reviseApplication(server, transaction, last, profile);
        return { profile };
      }

      const waitlisted = moveStatus(user, 'waitlisted', now);
      transaction.create(applications(server).doc(id), {
        id,
        userId: user.id,
        submittedAt: now,
        decision: 'pending',
        reviewerId: null,
        note: null,
        decidedAt: null,
        version: 1,
        content: contentOf(profile),
        previous: last
          ? { note: last.note, decidedAt: last.decidedAt, content: last.content }
          : null,
        history: identity?.history ?? [],
      });
      bumpRevision(server, transaction, 'applications');
      tally(server, transaction, { submitted: 1 });
      return { profile, user: { ...waitlisted, applicationId: id, termsAcceptedAt: now } };
    });
  },
});
