import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Hotkeys } from '@/hooks/ui/useHotkeys';
import { useOverlays } from '@/hooks/ui/useOverlays';

const TAKES_EVERY_KEY = 'input, textarea, select, [contenteditable], [role="slider"]';
const TAKES_ENTER_AND_SPACE = 'button, a, [tabindex="0"]';

function isTaken({ key, target }: KeyboardEvent) {
  if (useOverlays.getState().ids.length > 0) return true;
  if (!(target instanceof Element)) return false;
  const presses = key === 'Enter' || key === ' ';
  return target.matches(TAKES_EVERY_KEY) || (presses && target.matches(TAKES_ENTER_AND_SPACE));
}

export function useHotkeys(hotkeys: Hotkeys) {
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    const listener = (event: KeyboardEvent) => {
      if (event.repeat || event.ctrlKey || event.metaKey || event.altKey || isTaken(event)) return;
      const handler = hotkeys[event.key] ?? hotkeys[event.key.toLowerCase()];
      if (!handler) return;
      event.preventDefault();
      handler();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [focused, hotkeys]);
}
