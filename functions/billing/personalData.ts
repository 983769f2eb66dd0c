import { ownDocument, ownRecords, type PersonalData } from '../core/personalData';
import { entitlements } from '../members/collections';
import { purchases } from './purchases';

/** It erases nothing: a plan stays with a closed account, and only deletion forfeits it. */
export const personalData: PersonalData = {
  exports: {
    subscription: ownDocument(entitlements),
    purchases: ownRecords(purchases, 'userId', ({ purchase }) => purchase),
  },
};
