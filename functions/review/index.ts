import { feature } from '../core/feature';
import { decide } from './decide';
import { overview } from './overview';
import { clearLapsedPresence, colleagues, open } from './presence';
import { queue } from './queue';

export const review = feature({
  operations: {
    'review.queue': queue,
    'review.decide': decide,
    'review.open': open,
    'review.colleagues': colleagues,
    'review.overview': overview,
  },
  tidy: [clearLapsedPresence],
});
