// Joiners (U+200C, U+200D) stay: emoji and several scripts need them.
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
const BLANK = /^[\s\p{Cf}\p{M}\u2800\u3164]*$/u;

function printable(text: string): string {
  const kept = text.replace(UNPRINTABLE, '').normalize('NFC');
  return BLANK.test(kept) ? '' : kept.trim();
}

export function cleanLine(text: string): string {
  return printable(text).replace(/\s+/g, ' ');
}

export function cleanParagraphs(text: string): string {
  return printable(text)
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}

/** Counts code points, so that a letter outside the basic plane is one character. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

const UNACCENTED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** The form in which text is searched: no case, accents or punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ.]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
