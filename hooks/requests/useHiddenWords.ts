import { useState } from 'react';
import { addHiddenWords } from '@/domain/requests/hiddenWords';
import { usePreferences } from '@/hooks/notifications/usePreferences';

export function useHiddenWords() {
  const { query, preferences, save } = usePreferences();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const words = preferences.hiddenWords;

  function type(text: string) {
    setTyped(text);
    setProblem(undefined);
  }

  async function add() {
    const added = addHiddenWords(words, typed);
    if ('problem' in added) return setProblem(added.problem);
    // The field clears at once, ready for the next word, and gets this one back if it is not saved.
    setTyped('');
    if (await save({ hiddenWords: added.words })) return;
    setTyped((since) => [typed, since].filter(Boolean).join(', '));
  }

  const remove = (word: string) => save({ hiddenWords: words.filter((other) => other !== word) });

  return { query, words, typed, problem, type, add, remove };
}
