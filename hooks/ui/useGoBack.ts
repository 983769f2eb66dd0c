import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** After a reload or a link there is no history, so back leads to `fallback`. */
export function useGoBack(fallback: Href) {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallback)),
    [router, fallback],
  );
}
