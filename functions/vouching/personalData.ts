import { ownView } from '@/domain/vouching/invitation';
import { deleteAll, forEachIn } from '../core/firestore';
import { ownRecords, type PersonalData } from '../core/personalData';
import type { Server } from '../core/server';
import { readMember, saveMember } from '../members/save';
import { invitations, vouches, wrongCodes } from './collections';

/** Leaves the applicant free to enter another member's code. */
function withdrawVouch(server: Server, applicantId: string) {
  return server.db.runTransaction(async (transaction) => {
    const applicant = await readMember(server, applicantId, transaction);
    transaction.delete(vouches(server).doc(applicantId));
    if (!applicant) return;
    const user = { ...applicant.user, vouched: false };
    await saveMember(server, transaction, applicant, { ...applicant, user });
  });
}

export const personalData: PersonalData = {
  exports: { invitations: ownRecords(invitations, 'memberId', ownView) },
  async erase(server, userId) {
    await deleteAll(invitations(server).where('memberId', '==', userId));
    const given = vouches(server).where('memberId', '==', userId);
    await forEachIn(given, ({ applicantId }) => withdrawVouch(server, applicantId));
    await vouches(server).doc(userId).delete();
    await wrongCodes(server).doc(userId).delete();
  },
};
