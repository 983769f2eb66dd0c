import type { Place } from '@/domain/geo';
import { fold } from '@/domain/text';
import { cityAt, countryOf, loadCities, placeOf, type Cities, type City } from './cities';

const RESULTS = 8;
// A whole name outranks a longer one that starts the same, unless that city is this much larger.
const WHOLE_NAME_WEIGHT = 20;

const SHORT_FORMS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' }),
);
const NICKNAMES = new Map(
  Object.entries({
    atl: 'atlanta ga',
    dc: 'washington dc',
    la: 'los angeles ca',
    nola: 'new orleans',
    nyc: 'new york city',
    philly: 'philadelphia pa',
    sf: 'san francisco ca',
  }),
);
const OTHER_REGION_NAMES: Record<string, string> = {
  US: 'usa america',
  GB: 'uk britain',
  ENG: 'england',
  SCT: 'scotland',
  WLS: 'wales',
};

function spellOut(folded: string): string {
  return folded
    .split(' ')
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');
}

let searchNames: string[] | undefined;

function isIn(city: City, qualifiers: string[]): boolean {
  const { country, adminCode } = city;
  const names = [
    placeOf(city).region,
    countryOf(city),
    country,
    adminCode,
    OTHER_REGION_NAMES[country],
    OTHER_REGION_NAMES[adminCode],
  ];
  const known = fold(names.join(' ')).split(' ');
  return qualifiers.every((typed) => known.some((word) => word.startsWith(typed)));
}

function citiesNamed(cities: Cities, typed: string): City[] {
  searchNames ??= cities.labels.map((_, row) => spellOut(fold(cityAt(cities, row).name)));
  const spelled = spellOut(typed);
  const found: { city: City; weight: number }[] = [];
  searchNames.forEach((name, row) => {
    if (!name.startsWith(spelled) && !name.startsWith(typed) && name !== `the ${spelled}`) return;
    const city = cityAt(cities, row);
    found.push({ city, weight: city.population * (name === spelled ? WHOLE_NAME_WEIGHT : 1) });
  });
  return found.sort((a, b) => b.weight - a.weight).map(({ city }) => city);
}

/** Reads "sao paulo", "St. Louis" and "Decatur, GA": a name, then perhaps its state or country. */
export async function searchCities(query: string): Promise<Place[]> {
  const cities = await loadCities();
  const folded = fold(query);
  const words = folded ? (NICKNAMES.get(folded) ?? folded).split(' ') : [];

  let elsewhere: City[] = [];
  for (let length = words.length; length > 0; length--) {
    const named = citiesNamed(cities, words.slice(0, length).join(' '));
    const qualifiers = words.slice(length);
    const found = qualifiers.length > 0 ? named.filter((city) => isIn(city, qualifiers)) : named;
    if (found.length > 0) return found.slice(0, RESULTS).map((city) => placeOf(city));
    // The list names no provinces, so "Toronto, Ontario" is found by what precedes its comma.
    if (words.slice(0, length).join(' ') === fold(query.split(',')[0] ?? '')) elsewhere = named;
  }
  return elsewhere.slice(0, RESULTS).map((city) => placeOf(city));
}
