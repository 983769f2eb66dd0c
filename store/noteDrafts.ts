import { createAccountStore } from './accountStore';

/** The notes that staff have begun, so that looking at another case loses none of them. */
export const useNoteDrafts = createAccountStore<Record<string, string>>({});

export const setNoteDraft = (id: string, text: string) => useNoteDrafts.setState({ [id]: text });
