import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { buildArchive } from '@/services/account/archive';
import { haptics } from '@/services/haptics';

/** The file lasts only while the screen is open, so no copy is left on the device by accident. */
export function useExport() {
  const [progress, setProgress] = useState(0);
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const { mutate, data, error, isPending } = useMutation({
    mutationFn() {
      attempt.current?.abort();
      attempt.current = new AbortController();
      setProgress(0);
      return buildArchive(setProgress, attempt.current.signal);
    },
  });
  const start = () => mutate(undefined, { onSuccess: () => haptics.success() });
  return { start, archive: data, error, progress: isPending ? progress : null };
}
