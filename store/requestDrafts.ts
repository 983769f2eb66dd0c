import { createStoredAccountStore } from './accountStore';

const MOST_DRAFTS = 20;

const useDrafts = createStoredAccountStore<{ drafts: { toId: string; text: string }[] }>(
  'requestDrafts',
  { drafts: [] },
);

export const useRequestDraft = (toId: string) =>
  useDrafts(({ drafts }) => drafts.find((draft) => draft.toId === toId)?.text ?? '');

export function saveRequestDraft(toId: string, text: string): void {
  useDrafts.setState(({ drafts }) => {
    const others = drafts.filter((draft) => draft.toId !== toId);
    return { drafts: text ? [{ toId, text }, ...others].slice(0, MOST_DRAFTS) : others };
  });
}
