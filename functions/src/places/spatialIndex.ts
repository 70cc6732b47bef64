import { SEARCH_RADIUS_KM } from '@safi/core/places';
import type { Coordinates } from '@safi/core/reference';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

interface Neighbor<Point> {
  point: Point;
  index: number;
  distanceKm: number;
}

/** Returns at most `maxCount` points within `SEARCH_RADIUS_KM` of `position`, nearest first. */
type FindNearest<Point> = (
  position: Coordinates,
  maxCount: number,
  isIncluded?: (index: number) => boolean,
) => Neighbor<Point>[];

export function calculateDistanceKm(first: Coordinates, second: Coordinates): number {
  return distance(first.longitude, first.latitude, second.longitude, second.latitude);
}

export function createSpatialIndex<Point extends Coordinates>(points: readonly Point[]): FindNearest<Point> {
  const tree = new KDBush(points.length);
  for (const { longitude, latitude } of points) tree.add(longitude, latitude);
  tree.finish();

  return (position, maxCount, isIncluded) =>
    around(tree, position.longitude, position.latitude, maxCount, SEARCH_RADIUS_KM, isIncluded).flatMap((index) => {
      const point = points[index];
      return point ? [{ point, index, distanceKm: calculateDistanceKm(position, point) }] : [];
    });
}
