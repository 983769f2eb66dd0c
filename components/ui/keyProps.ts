import type { Hotkeys } from '@/hooks/ui/useHotkeys';

/** Props that let a focused control answer keys. Only the web twin has any to give. */
export const keyProps: (keys: Hotkeys) => object = () => ({});
