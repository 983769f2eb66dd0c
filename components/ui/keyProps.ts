import type { Hotkeys } from '@/hooks/ui/useHotkeys';

/** Props that let a focused control answer keys. Only the web twin gives some. */
export const keyProps: (keys: Hotkeys) => object = () => ({});
