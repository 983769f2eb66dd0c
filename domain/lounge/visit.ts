import { MINUTE } from '../time';

/** A stay in the Lounge or in one thread. What came after `newSince` is marked for all of it. */
export interface Visit {
  newSince: number;
  seenAt: number;
}

const VISIT_ENDS_AFTER = 10 * MINUTE;

export function continueVisit(last: Visit | undefined, now: number, firstSince = now): Visit {
  if (!last) return { newSince: firstSince, seenAt: now };
  const hasEnded = now - last.seenAt > VISIT_ENDS_AFTER;
  return { newSince: hasEnded ? last.seenAt : last.newSince, seenAt: now };
}
