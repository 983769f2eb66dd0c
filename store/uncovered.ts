import { createStoredAccountStore } from './accountStore';

const REMEMBERED = 200;

/** The ids of the latest messages whose covered photo the member has chosen to see. */
export const useUncovered = createStoredAccountStore<{ ids: string[] }>('uncovered', { ids: [] });

export function uncover(id: string): void {
  useUncovered.setState(({ ids }) => ({ ids: [...ids, id].slice(-REMEMBERED) }));
}
