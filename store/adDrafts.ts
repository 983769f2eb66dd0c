import type { AdForm } from '@/domain/ads/schema';
import { createAccountStore } from './accountStore';

/** Sponsor cards with unsaved changes, by their id or as `new`, so that closing the form loses nothing. */
export const useAdDrafts = createAccountStore<Partial<Record<string, AdForm>>>({});
