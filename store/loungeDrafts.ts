import type { Topic } from '@/domain/lounge/post';
import { createStoredAccountStore } from './accountStore';

export interface Words {
  topic?: Topic;
  title: string;
  body: string;
}

export interface Draft extends Words {
  /** New with each change, so that a retry posts once and changed words are never taken for a retry. */
  id: string;
}

export const useLoungeDrafts = createStoredAccountStore<Record<string, Draft | undefined>>(
  'loungeDrafts',
  {},
);
