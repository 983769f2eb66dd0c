import { ownRecords, type PersonalData } from '../core/personalData';
import { blocks } from '../pairs/collections';
import { reports } from './collections';

/** Blocks are erased with their pairs, and reports are kept. */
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
};
