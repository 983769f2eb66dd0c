import { feature } from '../core/feature';
import { announceReply } from './announce';
import { deletePost } from './erase';
import { appreciate, follow } from './marks';
import { listMutes, mute, unmute } from './mutes';
import { personalData } from './personalData';
import { listThreads, openThread } from './read';
import { report } from './report';
import { oversee, setFlag, takeDown } from './staff';
import { withdrawFromLounge } from './withdraw';
import { edit, reply, startThread } from './write';

export const lounge = feature({
  operations: {
    'lounge.threads': listThreads,
    'lounge.thread': openThread,
    'lounge.start': startThread,
    'lounge.reply': reply,
    'lounge.edit': edit,
    'lounge.delete': deletePost,
    'lounge.appreciate': appreciate,
    'lounge.follow': follow,
    'lounge.report': report,
    'lounge.mute': mute,
    'lounge.unmute': unmute,
    'lounge.mutes': listMutes,
    'lounge.oversee': oversee,
    'lounge.pin': setFlag('pinned'),
    'lounge.lock': setFlag('locked'),
    'lounge.takeDown': takeDown,
  },
  jobs: [announceReply, withdrawFromLounge],
  personalData,
});
