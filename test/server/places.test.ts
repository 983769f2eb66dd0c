import { expect, test } from 'vitest';
import { confirmPlace, placeAt } from '@/functions/places/cities';
import { searchCities } from '@/functions/places/search';
import { ATLANTA, HOUSTON } from '../support/samples';

test.each([
  ['  ATLANTA ', 'Atlanta, Georgia'],
  ['atlanta tx', 'Atlanta, Texas'],
  ['Decatur, Georgia', 'Decatur, Georgia'],
  ['hous', 'Houston, Texas'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['Montréal', 'Montréal, Canada'],
  ['saint louis', 'St. Louis, Missouri'],
  ['Ft. Worth', 'Fort Worth, Texas'],
  ['port au prince', 'Port-au-Prince, Haiti'],
  ['NYC', 'New York City, New York'],
  ['london uk', 'London, United Kingdom'],
  ['Toronto, Ontario', 'Toronto, Canada'],
])('"%s" finds %s first', async (query, expected) => {
  const [{ city, region }] = await searchCities(query);
  expect(`${city}, ${region}`).toBe(expected);
});

test.each(['', '?!', 'zzqqxx'])('"%s" finds nothing', async (query) => {
  expect(await searchCities(query)).toEqual([]);
});

test('a position is snapped, and named by its city', async () => {
  expect(await placeAt({ lat: 33.78123, lng: -84.38321 })).toEqual({ ...ATLANTA, lat: 33.78 });
});

test('a city’s name cannot be claimed from somewhere else', async () => {
  expect(await confirmPlace(ATLANTA)).toEqual(ATLANTA);
  expect(await confirmPlace({ ...HOUSTON, cityId: ATLANTA.cityId })).toEqual(HOUSTON);
});
