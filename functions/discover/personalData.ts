import { ownRecords, type PersonalData } from '../core/personalData';
import { swipes } from '../pairs/collections';

/** Swipes are erased with their pairs. Whether a like is still `open` would tell how it was answered. */
export const personalData: PersonalData = {
  exports: {
    'likes-and-passes': ownRecords(swipes, 'fromId', ({ action, createdAt, undone }) => ({
      action,
      createdAt,
      undone,
    })),
  },
};
