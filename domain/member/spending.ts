import moment from 'moment-timezone';
import type { Tier } from '../billing/entitlement';
import { refuse } from '../errors';
import { allowanceLeft, FREE_ALLOWANCE, type Allowance, type DailyCounter } from './allowance';
import type { User } from './user';

interface Spender {
  user: Pick<User, 'id' | 'timeZone'>;
  tier: Tier;
}

export const isTimeZone = (name: string) => moment.tz.names().includes(name);

/** A day keeps the midnight that it opened with and no date opens twice, so travel gains nothing. */
function counterAt(last: DailyCounter | null, user: Spender['user'], now: number): DailyCounter {
  if (last && now < last.resetsAt) return last;
  const today = moment.tz(now, user.timeZone);
  const day = last
    ? moment.max(today, moment.tz(last.localDate, user.timeZone).add(1, 'day'))
    : today;
  return {
    userId: user.id,
    localDate: day.format('YYYY-MM-DD'),
    resetsAt: day.clone().add(1, 'day').startOf('day').valueOf(),
    likesUsed: 0,
    dmsUsed: 0,
  };
}

/** The counter after one more like or direct message. Refuses when none is left. */
export function spend(
  last: DailyCounter | null,
  allowance: Allowance,
  { user, tier }: Spender,
  now: number,
): DailyCounter {
  const counter = counterAt(last, user, now);
  if (allowanceLeft(counter, allowance, tier, now) === 0) {
    const details = { limit: FREE_ALLOWANCE[allowance], resetsAt: counter.resetsAt };
    refuse(allowance === 'likesUsed' ? 'outOfLikes' : 'outOfDirectMessages', details);
  }
  return { ...counter, [allowance]: counter[allowance] + 1 };
}
