import { MINUTE_MS } from '@safi/core/calendar';
import * as Location from 'expo-location';

import type { LocationService } from '../location';
import { createPermissionControl } from './permissionControl';
import { waitForPosition } from './waitForPosition';

const CACHED_POSITION_LIMITS: Location.LocationLastKnownOptions = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

const permission = createPermissionControl(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

async function readCoordinates(): Promise<Location.LocationObjectCoords> {
  const position =
    (await Location.getLastKnownPositionAsync(CACHED_POSITION_LIMITS)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return position.coords;
}

export const deviceLocation: LocationService = {
  ...permission,
  getCurrentPosition: async () =>
    (await permission.requestPermission()) ? waitForPosition(readCoordinates()) : { status: 'denied' },
};
