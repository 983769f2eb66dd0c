import { feature } from '../core/feature';
import { log } from './log';
import { counts } from './queues';

export const staff = feature({ operations: { 'staff.counts': counts, 'staff.log': log } });
