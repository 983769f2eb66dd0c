import type { User } from '@/domain/member/user';
import { deleteAll, forEachIn, type Writer } from '../core/firestore';
import { ownDocument, ownRecords, type PersonalData } from '../core/personalData';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { applications, drafts } from './collections';

/** Takes a waiting application off the committee's queue. */
export function withdrawApplication(server: Server, writer: Writer, user: User): void {
  if (user.status !== 'waitlisted' || !user.applicationId) return;
  writer.delete(applications(server).doc(user.applicationId));
  bumpRevision(server, writer, 'applications');
}

export const personalData: PersonalData = {
  exports: {
    'application-draft': ownDocument(drafts, ({ photoKeys, ...draft }) => ({
      ...draft,
      photos: photoKeys ?? [],
    })),
    applications: ownRecords(
      applications,
      'userId',
      ({ submittedAt, decision, note, decidedAt, content: { photoKeys, ...answers } }) => ({
        createdAt: submittedAt,
        decision,
        note,
        decidedAt,
        answers,
      }),
    ),
  },
  async erase(server, userId) {
    await drafts(server).doc(userId).delete();
    await deleteAll(applications(server).where('userId', '==', userId));
    // Who decided stays in the audit log alone.
    const decided = applications(server).where('reviewerId', '==', userId);
    await forEachIn(decided, (_, ref) => ref.update({ reviewerId: null }));
  },
};
