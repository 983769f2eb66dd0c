import type { CountryCode } from 'libphonenumber-js';
import { unique } from '../lists';
import { normalizePhone } from '../signIn/phone';

const ENTRY_BREAK = /[\n\r\t,;|]/;
const EXTENSION = /(?<=\d)\s*(?:extension|ext\.?|x|#)\s*\d{1,5}(?![\d.-])/gi;
const STRETCH = /\(?\+?[(\s]*\p{Nd}(?:[\p{Nd}\p{Pd}\p{Cf}\s()./−]*\p{Nd})?/gu;
const GROUP = /\P{Nd}*\p{Nd}+/gu;
const GROUPS_IN_A_NUMBER = [7, 6, 5, 4, 3, 2, 1];

/** The numbers that a stretch of digits is made of. None, unless they use up all of it. */
function numbersIn(stretch: string, country: CountryCode): string[] {
  const read = (typed: string) => normalizePhone(typed.replace(/^\W*00/, '+'), country);
  const whole = read(stretch);
  if (whole) return [whole];

  const groups = [...(stretch.match(GROUP) ?? [])];
  const phones: string[] = [];
  while (groups.length > 0) {
    const size = GROUPS_IN_A_NUMBER.find((count) => read(groups.slice(0, count).join('')));
    const phone = size && read(groups.splice(0, size).join(''));
    if (!phone) return [];
    phones.push(phone);
  }
  return phones;
}

/** The phone numbers in typed or pasted text, in E.164, and what could not be read as one. */
export function readNumbers(typed: string, country: CountryCode) {
  const phones: string[] = [];
  const unread: string[] = [];
  for (const entry of typed.normalize('NFKC').split(ENTRY_BREAK)) {
    const stretches = entry.replace(EXTENSION, ' and ').match(STRETCH) ?? [];
    const found = stretches.map((stretch) => numbersIn(stretch, country));
    const failed = stretches.filter((_, index) => found[index]?.length === 0);
    phones.push(...found.flat());
    unread.push(...(failed.length === stretches.length ? [entry] : failed));
  }
  return { phones: unique(phones), unread: unread.map((text) => text.trim()).filter(Boolean) };
}
