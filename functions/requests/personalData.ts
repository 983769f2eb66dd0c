import { ownRecords, type PersonalData } from '../core/personalData';
import { directMessages } from '../pairs/collections';

/** Direct messages are erased with their pairs. Their status would tell which were declined. */
export const personalData: PersonalData = {
  exports: {
    'direct-messages': ownRecords(directMessages, 'fromId', ({ text, sentAt }) => ({
      text,
      createdAt: sentAt,
    })),
  },
};
