import { MINUTE_MS } from '@safi/core/calendar';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService } from '../location';
import { createPermissionControl } from './permissionControl';
import { waitForPosition } from './waitForPosition';

/** The Android app has only the approximate location, which the system renews about every ten minutes. */
const CACHED_POSITION_LIMITS: Location.LocationLastKnownOptions =
  Platform.OS === 'android' ? { maxAge: 10 * MINUTE_MS } : { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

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
