import { feature } from '../core/feature';
import { decide } from './decide';
import { queue, readCase } from './queue';
import { tellMember } from './tell';

export const reports = feature({
  operations: { 'reports.queue': queue, 'reports.case': readCase, 'reports.decide': decide },
  jobs: [tellMember],
});
