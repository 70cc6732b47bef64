import type { Coordinates, LocationService } from '@/services/location';
import { createFakePermission, type FakePermission } from './fakePermission';

const CENTRAL_CAIRO: Coordinates = { latitude: 30.0444, longitude: 31.2357 };

export interface FakeLocation extends LocationService, FakePermission {
  /** With undefined, the position is `unavailable`. */
  setCoordinates: (coordinates: Coordinates | undefined) => void;
}

export function createFakeLocation(): FakeLocation {
  const permission = createFakePermission();
  let coordinates: Coordinates | undefined = CENTRAL_CAIRO;
  return {
    ...permission,
    getCurrentPosition: async () => {
      if (!(await permission.requestPermission())) return { status: 'denied' };
      return coordinates ? { status: 'found', coordinates } : { status: 'unavailable' };
    },
    setCoordinates: (nextCoordinates) => {
      coordinates = nextCoordinates;
    },
  };
}
