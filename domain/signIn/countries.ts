import names from 'countries-list/minimal/countries.en.min.json';
import { getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { fold } from '../text';

export interface Country {
  code: CountryCode;
  name: string;
  /** Such as `+233`. */
  dial: string;
}

const NAMES: Record<string, string> = names;
const OTHER_NAMES: Partial<Record<CountryCode, string>> = {
  AE: 'uae',
  CD: 'drc',
  CI: 'cote divoire ivory coast',
  CV: 'cape cabo verde',
  GB: 'uk great britain england scotland wales',
  US: 'usa america',
};
const LISTED_FIRST: CountryCode[] = ['US', 'CA', 'GB', 'NG', 'GH', 'JM'];

/** A region that has no phone numbers of its own falls back to the United States. */
export function countryOf(region: string | null | undefined): Country {
  const code = region && isSupportedCountry(region) ? region : 'US';
  return { code, name: NAMES[code] ?? code, dial: `+${getCountryCallingCode(code)}` };
}

const alphabet = new Intl.Collator('en');
const COUNTRIES = [
  ...LISTED_FIRST.map(countryOf),
  ...Object.keys(NAMES)
    .filter((code) => isSupportedCountry(code) && !LISTED_FIRST.includes(code))
    .map(countryOf)
    .sort((a, b) => alphabet.compare(a.name, b.name)),
];

/** Finds by the start of any word of a name, by calling code or by ISO code. */
export function searchCountries(typed: string): Country[] {
  return COUNTRIES.filter(({ code, name, dial }) =>
    ` ${fold([name, code, dial, OTHER_NAMES[code]].join(' '))}`.includes(` ${fold(typed)}`),
  );
}
