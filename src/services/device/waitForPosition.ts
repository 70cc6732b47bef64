import { reportError } from '@/diagnostics';
import type { Coordinates, PositionResult } from '../location';

export const POSITION_TIMEOUT_MS = 15_000;

/** expo-location has no timeout option, and rejects when location services are off. */
export function waitForPosition(pendingCoordinates: Promise<Coordinates>): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    pendingCoordinates
      .then(({ latitude, longitude }) => resolve({ status: 'found', coordinates: { latitude, longitude } }))
      .catch((error: unknown) => {
        reportError('getCurrentPosition', error);
        resolve({ status: 'unavailable' });
      })
      .finally(() => clearTimeout(timer));
  });
}
