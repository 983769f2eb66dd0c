import { useMemo } from 'react';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/push';
import { showError } from '@/hooks/server/useChange';
import { useMe, useOwnDocument } from '@/hooks/session/useMe';
import { saveOwnDocument } from '@/services/ownDocuments';

/** `preferences` holds the defaults until `query` has loaded. */
export function usePreferences() {
  const { id } = useMe();
  const query = useOwnDocument<Partial<Preferences>>('preferences');
  const preferences = useMemo(() => ({ ...DEFAULT_PREFERENCES, ...query.data }), [query.data]);

  /** Resolves to whether it was saved. A failure is shown in a toast. */
  async function save(change: Partial<Preferences>): Promise<boolean> {
    try {
      await saveOwnDocument(`preferences/${id}`, change);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { query, preferences, save };
}
