import { useEffect, useState } from 'react';
import { cleanLine } from '@/domain/text';
import { useCall } from '@/hooks/server/useCall';

const TYPING_PAUSE = 200;

/** Asks the server once the typing pauses. `query` is what the results are for. */
export function useCitySearch(typed: string) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(cleanLine(typed)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const results = useCall('places.search', query ? { query } : null, {
    keepPrevious: true,
    staleTime: Infinity,
  });
  return { query, results };
}
