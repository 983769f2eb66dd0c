import { localServer } from '@/dev/hub/server';
import { DAY, HOUR } from '@/domain/time';
import { tally } from '@/functions/review/totals';

import { serverAt } from '../acting';

const DAYS = 90;
const APPLICANTS_BY_WEEKDAY = [6, 4, 2, 2, 3, 1, 3];

/** Only the totals of people who have come and gone: more apply as word spreads, and the waits shorten. */
export async function tallyPastSeason() {
  const batch = localServer.db.batch();
  for (let ago = 1; ago < DAYS; ago++) {
    const server = serverAt(ago * DAY);
    const usual = APPLICANTS_BY_WEEKDAY[new Date(server.now()).getUTCDay()] ?? 0;
    const submitted = 2 + Math.round((usual + (ago % 3)) * (1 - ago / DAYS));
    const rejected = ago % 4 === 0 ? 0 : 1;
    const changes_requested = ago % 2;
    tally(server, batch, {
      submitted,
      accepted: submitted - rejected - changes_requested,
      rejected,
      changes_requested,
      waited: Math.round(submitted * (11 + ago / 4 + ((ago * 5) % 8)) * HOUR),
    });
  }
  await batch.commit();
}
