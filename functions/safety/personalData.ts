import { deleteAll } from '../core/firestore';
import { ownRecords, type PersonalData } from '../core/personalData';
import { blocks } from '../pairs/collections';
import { reports, sealedRequests } from './collections';

/** Blocks are erased with their pairs, reports are kept, and a sent request's seal runs its time. */
export const personalData: PersonalData = {
  exports: {
    blocked: ownRecords(blocks, 'blockerId', ({ blockedName = '', createdAt }) => ({
      firstName: blockedName,
      createdAt,
    })),
    // Whom it names could unmask a nameless post, and a reporter never hears the outcome.
    'reports-made': ownRecords(reports, 'reporterId', ({ reason, text, createdAt, state }) => ({
      reason,
      text,
      createdAt,
      handled: state !== 'open',
    })),
  },
  erase: (server, userId) => deleteAll(sealedRequests(server).where('toId', '==', userId)),
};
