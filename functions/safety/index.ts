import { reportSchema } from '@/domain/safety/schema';
import { idSchema } from '@/domain/schemas';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { block, blocked, unblock } from './blocks';
import { fileReport } from './fileReport';
import { eraseExpiredChats, pastMatches } from './pastMatches';
import { eraseExpiredRequests, pastRequests, reportPastRequest } from './pastRequests';
import { personalData } from './personalData';

const report = operation({
  access: 'member',
  input: reportSchema.extend({ targetId: idSchema }),
  hourlyLimit: 60,
  turn: ({ targetId }) => `cases/${targetId}`,
  run: (server, complaint, caller) => fileReport(server, caller, complaint),
});

export const safety = feature({
  operations: {
    'safety.block': block,
    'safety.unblock': unblock,
    'safety.blocked': blocked,
    'safety.report': report,
    'safety.pastMatches': pastMatches,
    'safety.pastRequests': pastRequests,
    'safety.reportPastRequest': reportPastRequest,
  },
  tidy: [eraseExpiredChats, eraseExpiredRequests],
  personalData,
});
