import * as z from 'zod';
import { utcDate } from '@/domain/profile/age';
import { OVERVIEW_SPANS, sumOf, type DayTotals } from '@/domain/review/totals';
import { REPORT_REASONS } from '@/domain/safety/report';
import { DAY } from '@/domain/time';
import { readEach, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { openReports } from '../reports/queue';
import { countOf } from '../staff/count';
import { pendingApplications } from './queue';
import { reviewTotals } from './totals';

function countOpenReports(server: Server, staffId: string) {
  const open = openReports(server, staffId);
  return Promise.all(
    REPORT_REASONS.map(async (reason) => ({
      reason,
      count: await countOf(open.where('reason', '==', reason)),
    })),
  );
}

export const overview = operation({
  access: 'reviewer',
  input: z.object({ span: z.literal(OVERVIEW_SPANS) }),
  async run(server, { span }, caller) {
    const dates = Array.from({ length: span }, (_, ago) =>
      utcDate(server.now() - ago * DAY),
    ).reverse();
    const [stored, [oldest], byReason] = await Promise.all([
      readEach(reviewTotals(server), dates),
      readQuery(pendingApplications(server).orderBy('submittedAt').limit(1)),
      countOpenReports(server, caller.id),
    ]);
    return {
      days: dates.map((date, index): DayTotals => ({ date, ...sumOf([stored[index] ?? {}]) })),
      oldestSubmittedAt: oldest?.submittedAt ?? null,
      openReports: byReason,
    };
  },
});
