import type { Draft } from '@/domain/application/draft';
import { createStoredAccountStore } from './accountStore';

/** Edits to the application that the server has yet to confirm. They outlast a restart. */
export const useUnsavedDraft = createStoredAccountStore<{ unsaved: Draft | null }>('draft', {
  unsaved: null,
});
