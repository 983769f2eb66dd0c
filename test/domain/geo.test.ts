import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsAround } from '@/domain/discover/cells';
import { haversineKm, snap, wholeKm } from '@/domain/geo';
import { ATLANTA, HOUSTON } from '../support/samples';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

test('distance is the nearest whole km, and at least 1', () => {
  expect(wholeKm(ATLANTA, HOUSTON)).toBe(1128);
  expect(wholeKm(ATLANTA, ATLANTA)).toBe(1);
  expect(wholeKm({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBe(22);
});

test('neighbors on one block are stored at the same position', () => {
  expect(snap({ lat: 33.7512, lng: -84.3871 })).toEqual(snap({ lat: 33.7489, lng: -84.3839 }));
});

test('snapping moves a position less than 1 km, and a snapped one not at all', () => {
  fc.assert(
    fc.property(point, (exact) => {
      expect(haversineKm(exact, snap(exact))).toBeLessThan(1);
      expect(snap(snap(exact))).toEqual(snap(exact));
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('the cells around a point hold everyone in range, at the poles and the date line too', () => {
  fc.assert(
    fc.property(point, degrees(3), degrees(6), (centre, north, east) => {
      const other = {
        lat: Math.max(-90, Math.min(90, centre.lat + north)),
        lng: ((centre.lng + east + 540) % 360) - 180,
      };
      expect(cellsAround(centre, wholeKm(centre, other))).toContain(cellOf(other));
    }),
    { seed: 3, numRuns: 1000 },
  );
});
