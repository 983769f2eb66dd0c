import type { KeyboardEvent } from 'react';

/** Shift and Enter start a new line, and an input method's Enter only settles its word. */
export const sendOnEnter = (send: () => void) => ({
  onKeyPress(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});

// Here any scroll would count as a drag, and a new message would take the focus from the composer.
export const dismissOnDrag = {};
