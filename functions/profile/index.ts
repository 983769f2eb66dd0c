import { feature } from '../core/feature';
import { approve, refuseWithReason } from './decide';
import { dismissRefusals, edit } from './edit';
import { changes } from './queue';

export const profile = feature({
  operations: {
    'profile.edit': edit,
    'profile.dismissRefusals': dismissRefusals,
    'profile.changes': changes,
    'profile.approveChange': approve,
    'profile.refuseChange': refuseWithReason,
  },
});
