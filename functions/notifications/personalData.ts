import { deleteAll } from '../core/firestore';
import { ownDocument, ownRecords, type PersonalData } from '../core/personalData';
import { devices, preferences } from './notify';

export const personalData: PersonalData = {
  exports: {
    settings: ownDocument(preferences),
    // A token works like a key to its device's notifications, and an export may be passed on.
    devices: ownRecords(devices, 'userId', ({ registeredAt }) => ({ registeredAt })),
  },
  async erase(server, userId) {
    await deleteAll(devices(server).where('userId', '==', userId));
    await preferences(server).doc(userId).delete();
  },
};
