import { geohashForLocation } from 'geofire-common';
import { EARTH_RADIUS_KM, toRadians, type Point } from '../geo';
import { unique } from '../lists';

const PRECISION = 3;
// A 3-character geohash splits the globe into 128 rows and 256 columns.
const CELL_DEGREES = 180 / 128;

export function cellOf({ lat, lng }: Point): string {
  return geohashForLocation([lat, lng], PRECISION);
}

function cellCentres(from: number, to: number): number[] {
  const first = Math.floor(from / CELL_DEGREES);
  const length = Math.floor(to / CELL_DEGREES) - first + 1;
  return Array.from({ length }, (_, index) => (first + index + 0.5) * CELL_DEGREES);
}

/** Every cell that can hold someone whose distance rounds to `km` or less. */
export function cellsAround(centre: Point, km: number): string[] {
  const reach = (km + 0.5) / EARTH_RADIUS_KM;
  const latReach = reach / toRadians(1);
  const coversPole = Math.abs(centre.lat) + latReach >= 90;
  const lngReach = coversPole
    ? 180
    : Math.asin(Math.sin(reach) / Math.cos(toRadians(centre.lat))) / toRadians(1);

  const lats = cellCentres(centre.lat - latReach, centre.lat + latReach).filter(
    (lat) => Math.abs(lat) < 90,
  );
  const lngs = cellCentres(centre.lng - lngReach, centre.lng + lngReach).map(
    (lng) => ((lng + 540) % 360) - 180,
  );
  return unique(lats.flatMap((lat) => lngs.map((lng) => cellOf({ lat, lng }))));
}
