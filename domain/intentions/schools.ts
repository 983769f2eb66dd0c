import { fold } from '../text';
import { KNOWN_SCHOOLS } from './knownSchools';

const MOST_SCHOOLS = 3;

const SEPARATOR = /[,;:/|·•()+–—]|\s(?:-|@|at|from|then)\s/i;
const AND = /\s(?:and|&)\s/i;
const DEGREE_OR_YEAR =
  /^([abm][as]|[bm](ba|fa|sc|sn|sw|eng|arch)|mp[ah]|mdiv|[jm]d|(ph|ed|pharm)d|dds|dvm|ll[bm]|(bachelor|master)s?|degree|grad(uated?)?|alum\w*|\d+)$/;
const ENDING =
  /( university)?( (school|college) of .+| (law|med|medical|business|divinity))?( school| college)?$/;
const NAMED_IN_FULL =
  /\S (university|college|institute|conservatory|polytechnic)\b|^universi\w+ \S+ \S/;
const NO_SCHOOL =
  /^((some|no|in|still|community|junior|technical|state|online) )+(college|university)\b|^college of/;

const spelling = (name: string) =>
  fold(name)
    .replace(/\b(u|uni|univ)\b/g, 'university')
    .replace(/\b(the|and) /g, '');

const SHORT_NAMES = new Map(
  KNOWN_SCHOOLS.flatMap((names) => names.map((name) => [spelling(name), names[0]])),
);

function schoolNamed(typed: string): string | undefined {
  const words = typed.split(' ').filter((word) => word && !DEGREE_OR_YEAR.test(fold(word)));
  const name = words.join(' ');
  const spelled = spelling(name);
  const known = SHORT_NAMES.get(spelled) ?? SHORT_NAMES.get(spelled.replace(ENDING, ''));
  return known ?? (NAMED_IN_FULL.test(spelled) && !NO_SCHOOL.test(spelled) ? name : undefined);
}

/** "Spelman and Howard" is two schools, and "Johnson and Wales University" is one. */
function schoolsNamed(typed: string): (string | undefined)[] {
  const several = typed.split(AND).map(schoolNamed);
  return several.every(Boolean) ? several : [schoolNamed(typed) ?? several[0]];
}

const shortHash = (text: string) =>
  [...text].reduce((hash, letter) => (hash * 131 + letter.charCodeAt(0)) % 36 ** 5, 0).toString(36);

/** The schools in a typed education, by a short code that is the same for every usual spelling. */
export function schoolsIn(education: string): Map<string, string> {
  const names = education
    .split(SEPARATOR)
    .flatMap(schoolsNamed)
    .filter((name) => name !== undefined);
  return new Map(names.slice(0, MOST_SCHOOLS).map((name) => [shortHash(spelling(name)), name]));
}
