import { useEffect, useRef } from 'react';

import { toast } from '@/components/ui/toast';

import { copyCode, useTexts } from './texts';

/** Shows each text that arrives while it is mounted, as the phone's own banner would. */
export function CodeToasts() {
  const { data, isFetchedAfterMount } = useTexts();
  const newest = data?.[0];
  const seenUntil = useRef<number>(null);

  useEffect(() => {
    if (!isFetchedAfterMount) return;
    if (newest && seenUntil.current !== null && newest.sentAt > seenUntil.current) {
      toast(newest.text, { title: `Text to ${newest.phone}`, onPress: () => copyCode(newest) });
    }
    seenUntil.current = newest?.sentAt ?? 0;
  }, [newest, isFetchedAfterMount]);

  return null;
}
