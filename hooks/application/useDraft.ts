import { useEffect } from 'react';
import { answersOf, NO_ANSWERS, type Answers, type Draft } from '@/domain/application/draft';
import { useMe, useOwnDocument } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { saveOwnDocument } from '@/services/ownDocuments';
import { useConnection } from '@/store/connection';
import { useUnsavedDraft } from '@/store/draft';

const TYPING_PAUSE = 600;

export function changeDraft(changes: Draft): void {
  useUnsavedDraft.setState(({ unsaved }) => ({ unsaved: { ...unsaved, ...changes } }));
}

/** What was last submitted, under the saved draft, under what was typed since. Shaped as a query. */
export function useDraft() {
  const saved = useOwnDocument<Draft>('drafts');
  const profile = useMyProfile();
  const { unsaved } = useUnsavedDraft();
  const waiting = [saved, profile].find(({ data }) => data === undefined);
  const { error, isPaused, refetch } = waiting ?? saved;
  const submitted = profile.data ? answersOf(profile.data) : NO_ANSWERS;
  const draft: Answers & Draft = { ...submitted, ...saved.data, ...unsaved };
  return { data: waiting ? undefined : draft, error, isPaused, refetch };
}

export function useDraftSaving(): void {
  const { id } = useMe();
  const { unsaved } = useUnsavedDraft();
  const online = useConnection((connection) => connection.online);

  useEffect(() => {
    if (!unsaved || !online) return;
    const forget = () => {
      if (useUnsavedDraft.getState().unsaved === unsaved)
        useUnsavedDraft.setState({ unsaved: null });
    };
    // After a failure the edits stay on the device, and go with the next save or with Submit.
    const save = () => saveOwnDocument(`drafts/${id}`, unsaved).then(forget, () => undefined);
    const timer = setTimeout(save, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [id, online, unsaved]);
}
