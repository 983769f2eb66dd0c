import { t } from '@/i18n';
import { cleanLine, fold, lengthOf } from '../text';

const HIDDEN_WORD_LIMITS = { words: 100, letters: 40 } as const;

const EMOJI_VARIANTS = /\uFE0F|[\u{1F3FB}-\u{1F3FF}]/gu;

/** Folding leaves nothing of an emoji or a symbol, so those stand for themselves. */
const keyOf = (word: string) => fold(word) || word.replace(EMOJI_VARIANTS, '');

/** Whole words and phrases only, so that hiding "ass" does not hide "class". */
export function holdsHiddenWord(text: string, hiddenWords: string[]): boolean {
  // A dot or an apostrophe may lie inside a word ("y'all") or end one ("hey...you").
  const readings = [text, text.replace(/[.…'‘’]/g, ' '), text.replace(/[.…]/g, ' ')].map(
    (reading) => ` ${fold(reading)} `,
  );
  return hiddenWords.some((word) =>
    fold(word)
      ? readings.some((reading) => reading.includes(` ${keyOf(word)} `))
      : keyOf(word) !== '' && text.replace(EMOJI_VARIANTS, '').includes(keyOf(word)),
  );
}

/** Adds what was typed, which may be several entries between commas, or says why it cannot. */
export function addHiddenWords(
  hiddenWords: string[],
  typed: string,
): { words: string[] } | { problem: string } {
  const { words: mostWords, letters } = HIDDEN_WORD_LIMITS;
  const entries = typed
    .split(/[,;\n]/)
    .map(cleanLine)
    .filter(keyOf);
  if (entries.length === 0) return { problem: t('safety.words.blank') };
  if (entries.some((entry) => lengthOf(entry) > letters)) {
    return { problem: t('safety.words.tooLong', { max: letters }) };
  }
  const words = [...hiddenWords, ...entries].filter(
    (word, index, all) => all.findIndex((other) => keyOf(other) === keyOf(word)) === index,
  );
  if (words.length === hiddenWords.length) return { problem: t('safety.words.already') };
  if (words.length > mostWords) return { problem: t('safety.words.tooMany', { max: mostWords }) };
  return { words };
}
