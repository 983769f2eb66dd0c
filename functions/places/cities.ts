import { states } from 'states-us';
import { refuse } from '@/domain/errors';
import { haversineKm, snap, type Place, type Point } from '@/domain/geo';
import { readCityTable } from './cityTable';

export type Cities = Awaited<ReturnType<typeof readCityTable>>;
export type City = ReturnType<typeof cityAt>;

const NEIGHBOURHOOD = 'PPLX';

const stateNames = new Map(states.map(({ abbreviation, name }) => [abbreviation, name]));
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

let loading: Promise<Cities> | undefined;
export const loadCities = () => (loading ??= readCityTable());

function centreAt({ lats, lngs }: Cities, row: number): Point {
  return { lat: lats[row] ?? 0, lng: lngs[row] ?? 0 };
}

export function cityAt(cities: Cities, row: number) {
  const [name = '', country = '', adminCode = '', kind] = cities.labels[row]?.split('\t') ?? [];
  const [cityId = 0, population = 0] = [cities.ids[row], cities.populations[row]];
  return { cityId, name, country, adminCode, kind, population, centre: centreAt(cities, row) };
}

export const countryOf = ({ country }: City) => countryNames.of(country) ?? country;

export function placeOf(city: City, point = city.centre): Place {
  const state = city.country === 'US' ? stateNames.get(city.adminCode) : undefined;
  return { cityId: city.cityId, city: city.name, region: state ?? countryOf(city), ...snap(point) };
}

/** Names a position by its city. A larger city reaches farther, and no neighbourhood is named. */
export async function placeAt(point: Point): Promise<Place> {
  const snapped = snap(point);
  const cities = await loadCities();
  let best = { row: 0, remoteness: Infinity };
  cities.populations.forEach((population, row) => {
    const remoteness = haversineKm(snapped, centreAt(cities, row)) / Math.cbrt(population + 1);
    if (remoteness < best.remoteness && cityAt(cities, row).kind !== NEIGHBOURHOOD) {
      best = { row, remoteness };
    }
  });
  return placeOf(cityAt(cities, best.row), snapped);
}

export async function cityCentre(cityId: number): Promise<Place> {
  const cities = await loadCities();
  const row = cities.ids.indexOf(cityId);
  return row >= 0 ? placeOf(cityAt(cities, row)) : refuse('unknownCity');
}

/** The server's own account of a place that the app sends back, so a name cannot be forged. */
export async function confirmPlace({
  cityId,
  ...point
}: Point & { cityId: number }): Promise<Place> {
  const centre = await cityCentre(cityId);
  return haversineKm(centre, snap(point)) === 0 ? centre : placeAt(point);
}
