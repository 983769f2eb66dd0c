import { allowanceLeft, type Allowance, type DailyCounter } from '@/domain/member/allowance';
import { useMe, useOwnDocument } from './useMe';
import { useNow } from './useNow';

/** What the server's counter says is left today. `left` is null with no limit, and undefined until known. */
export function useAllowance(allowance: Allowance) {
  const { tier } = useMe();
  const { data: counter } = useOwnDocument<DailyCounter>('dailyCounters');
  const now = useNow(counter?.resetsAt);
  return {
    left: counter === undefined ? undefined : allowanceLeft(counter, allowance, tier, now),
    resetsAt: counter?.resetsAt,
  };
}
