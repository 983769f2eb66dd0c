import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE } from '@/domain/time';
import { serverNow } from '@/services/clock';

/** The server's time, renewed each minute and at `deadline`, so that what expires does so on screen. */
export function useNow(deadline = Infinity): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const next = Math.min(now + MINUTE, deadline > now ? deadline : Infinity);
    const timer = setTimeout(
      () => setNow(serverNow()),
      Math.min(MINUTE, Math.max(1, next - serverNow())),
    );
    return () => clearTimeout(timer);
  }, [now, deadline]);
  // Android's timers do not advance while the device sleeps.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) setNow(serverNow());
      }),
    [],
  );
  return now;
}
