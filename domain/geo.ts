export interface Point {
  lat: number;
  lng: number;
}

/** A city from the server's list, with its centre or a snapped position near it. */
export interface Place extends Point {
  cityId: number;
  city: string;
  /** The state in the US, and the country elsewhere. */
  region: string;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_MILE = 1.609344;
const GRID_ROWS_PER_DEGREE = 100;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The only distance that is shown or filtered on. */
export function wholeKm(from: Point, to: Point): number {
  return Math.max(1, Math.round(haversineKm(from, to)));
}

/** Moves a position onto a grid of about 1 km, since a rounded distance alone can be triangulated. */
export function snap(point: Point): Point {
  const lat = Math.round(point.lat * GRID_ROWS_PER_DEGREE) / GRID_ROWS_PER_DEGREE;
  const columnsPerDegree = Math.max(1, Math.round(GRID_ROWS_PER_DEGREE * Math.cos(toRadians(lat))));
  const lng = Math.round(point.lng * columnsPerDegree) / columnsPerDegree;
  // Adding 0 turns -0 into 0.
  return { lat: lat + 0, lng: Number(lng.toFixed(4)) + 0 };
}
