/** Keys are named as in `KeyboardEvent.key`, letters in lower case: `a`, `ArrowLeft`, `?`. */
export type Hotkeys = Partial<Record<string, () => void>>;

/** Phones have no hotkeys. The web twin does the work. */
export const useHotkeys: (hotkeys: Hotkeys) => void = () => undefined;
