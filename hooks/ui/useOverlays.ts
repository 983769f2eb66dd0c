import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, the topmost last. */
export const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useOverlayId(open: boolean) {
  const id = useId();
  useEffect(() => {
    if (!open) return;
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, open]);
  return id;
}
