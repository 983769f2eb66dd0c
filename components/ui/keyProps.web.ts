import type { KeyboardEvent } from 'react';
import type { Hotkeys } from '@/hooks/ui/useHotkeys';

export function keyProps(keys: Hotkeys) {
  return {
    onKeyDown(event: KeyboardEvent) {
      const handler = keys[event.key];
      if (!handler || event.target !== event.currentTarget) return;
      event.preventDefault();
      handler();
    },
  };
}
