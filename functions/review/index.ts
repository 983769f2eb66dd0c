import { feature } from '../core/feature';
import { decide } from './decide';
import { overview } from './overview';
import { clearLapsedPresence, colleagues, open } from './presence';
import { find, queue } from './queue';

export const review = feature({
  operations: {
    'review.queue': queue,
    'review.find': find,
    'review.decide': decide,
    'review.open': open,
    'review.colleagues': colleagues,
    'review.overview': overview,
  },
  tidy: [clearLapsedPresence],
});
