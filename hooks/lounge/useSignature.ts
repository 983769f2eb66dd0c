import { useIncognito } from '@/hooks/incognito/useIncognito';
import { usePause } from '@/hooks/pause/usePause';

/** How a post that is written now will be signed. */
export function useSignature() {
  const [incognito, paused] = [useIncognito().on, usePause().on];
  if (incognito) return 'nameless';
  return paused ? 'paused' : 'named';
}
