// Each half begins with a digit, which tells a code from the words around it in a pasted message.
const FIRST = '23456789';
const REST = '0123456789ACDEFGHJKMNPQRTVWXY';
const HALF = [FIRST, REST, REST, REST];
const IN_A_MESSAGE = /\b[2-9][A-Z\d]{3} ?\p{Pd} ?[2-9][A-Z\d]{3}\b/u;
const IN_A_SENTENCE = /\b[2-9][A-Z\d]{3} ?[2-9][A-Z\d]{3}\b/;

/** The letters that no code has, each read as what it looks like. */
const LOOKALIKES: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  B: '8',
  U: 'V',
};

export const CODE_LENGTH = 2 * HALF.length;

/** From at least eight random bytes. */
export const codeFrom = (bytes: Uint8Array) =>
  [...HALF, ...HALF]
    .map((choices, index) => choices[(bytes[index] ?? 0) % choices.length])
    .join('');

export const spellCode = (code: string) =>
  `${code.slice(0, HALF.length)}-${code.slice(HALF.length)}`;

/** The code in whatever was typed or pasted, or null if nothing there has the length of one. */
export function readCode(typed: string): string | null {
  const text = typed.normalize('NFKC').toUpperCase();
  const [found] = IN_A_MESSAGE.exec(text) ?? IN_A_SENTENCE.exec(text) ?? [text];
  const code = found
    .replace(/[^A-Z\d]/g, '')
    .replace(/[A-Z]/g, (letter) => LOOKALIKES[letter] ?? letter);
  return code.length === CODE_LENGTH ? code : null;
}
