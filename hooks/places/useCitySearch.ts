import { cleanLine } from '@/domain/text';
import { useCall } from '@/hooks/server/useCall';
import { useSettled } from '@/hooks/ui/useSettled';

const TYPING_PAUSE = 200;

/** Asks the server once the typing pauses. `query` is what the results are for. */
export function useCitySearch(typed: string) {
  const query = useSettled(cleanLine(typed), TYPING_PAUSE) ?? '';
  const results = useCall('places.search', query ? { query } : null, {
    keepPrevious: true,
    staleTime: Infinity,
  });
  return { query, results };
}
