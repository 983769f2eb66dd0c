import { heldPhotoKeys } from '@/domain/profile/changes';
import { ownDocument, type PersonalData } from '../core/personalData';
import { rates } from '../core/rates';
import { erasePairs } from '../pairs/erase';
import { dailyCounters, profiles, users } from './collections';
import { readMember, saveMember } from './save';

export const personalData: PersonalData = {
  exports: {
    account: ownDocument(users, ({ authUid, identityKey, rosterIds, searchKeys, ...user }) => user),
    profile: ownDocument(profiles, (profile) => ({ ...profile, photos: heldPhotoKeys(profile) })),
    'daily-allowance': ownDocument(dailyCounters),
  },
  async erase(server, userId) {
    await server.db.runTransaction(async (transaction) => {
      const member = await readMember(server, userId, transaction);
      if (!member) return;
      const user = { ...member.user, hiddenNumbers: [] };
      await saveMember(server, transaction, member, { ...member, user, profile: null });
    });
    await erasePairs(server, userId);
    await dailyCounters(server).doc(userId).delete();
    await rates(server).doc(userId).delete();
  },
};
