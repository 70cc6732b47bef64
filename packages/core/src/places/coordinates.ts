import type { Coordinates } from '@safi/core/reference';

export const SEARCH_RADIUS_KM = 25;

/** About 110 m: the precision of a position that leaves the phone. */
export const SEARCH_DECIMAL_COUNT = 3;

export function roundCoordinates({ latitude, longitude }: Coordinates, decimalCount: number): Coordinates {
  return { latitude: Number(latitude.toFixed(decimalCount)), longitude: Number(longitude.toFixed(decimalCount)) };
}

/** Returns radians clockwise from north. The flat approximation holds within `SEARCH_RADIUS_KM`. */
export function calculateBearing(origin: Coordinates, target: Coordinates): number {
  const eastDegrees = (target.longitude - origin.longitude) * Math.cos((origin.latitude * Math.PI) / 180);
  return Math.atan2(eastDegrees, target.latitude - origin.latitude);
}
