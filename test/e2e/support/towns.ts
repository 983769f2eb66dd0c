import { localServer } from '@/dev/hub/server';
import { haversineKm, type Place } from '@/domain/geo';
import { cityAt, loadCities, placeOf } from '@/functions/places/cities';

// Farther than the widest distance filter, with room to place people around each town.
const KM_APART = 400;

/** Counts in the database, so that no two workers, or two runs on one stack, share a number. */
function takeNumber() {
  const counter = localServer.db.doc('e2e/towns');
  return localServer.db.runTransaction(async (transaction) => {
    const taken: number = (await transaction.get(counter)).get('taken') ?? 0;
    transaction.set(counter, { taken: taken + 1 });
    return taken;
  });
}

/** A small, real town whose members no other test can meet in Discover. */
export async function claimTown() {
  const [number, cities] = await Promise.all([takeNumber(), loadCities()]);
  const towns: Place[] = [];
  for (const row of cities.ids.keys()) {
    const city = cityAt(cities, row);
    if (city.population > 60_000 || city.country === 'US' || !/^\w+$/.test(city.name)) continue;
    const place = placeOf(city);
    if (towns.every((town) => haversineKm(town, place) > KM_APART)) towns.push(place);
    if (towns.length > number) return place;
  }
  throw new Error('Every town on this database is taken. Start it over with --reset.');
}

export const kmNorthOf = (town: Place, km: number) => ({ ...town, lat: town.lat + km / 111.2 });
