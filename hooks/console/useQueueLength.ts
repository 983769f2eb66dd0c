import { LONGEST_COUNT, type Queue } from '@/domain/staff/queues';
import { useCall } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';

/** How many wait in a queue, live, with the figure to show for it. */
export function useQueueLength(queue: Queue | undefined) {
  useFeed(queue ?? null, 'staff.counts');
  const { data: counts } = useCall('staff.counts', {});
  const count = (queue && counts?.[queue]) ?? 0;
  return { count, figure: count > LONGEST_COUNT ? `${LONGEST_COUNT}+` : String(count) };
}
