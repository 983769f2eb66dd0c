import { createAccountStore, createStoredAccountStore } from './accountStore';

/** The last digits of each hidden number, by its key. The server has only the keys. */
export const useEndings = createStoredAccountStore<{ endings: Record<string, string> }>(
  'hiddenEndings',
  { endings: {} },
);

/** Outlives the screen, but is never stored, since it holds whole numbers. */
export const useTypedNumbers = createAccountStore({ typed: '' });
