import { unique } from '../lists';
import { fold } from '../text';

/** Spaces count for nothing, so that "Maryjane" finds Mary-Jane. */
export const searchKey = (typed: string) => fold(typed).replaceAll(' ', '');

/** Every search that finds this name: the beginnings of it, and of each word in it. */
export function searchKeysOf(name: string): string[] {
  const beginnings = (word: string) =>
    Array.from(word).map((_, index, letters) => letters.slice(0, index + 1).join(''));
  return unique([searchKey(name), ...fold(name).split(' ')].flatMap(beginnings));
}

/** No name holds a digit. */
export const isPhoneSearch = (typed: string) => /\p{Nd}/u.test(typed);
