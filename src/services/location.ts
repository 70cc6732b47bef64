import type { PermissionControl } from './permission';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** `unavailable`: location services are off, or no position arrived before the timeout. */
export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService extends PermissionControl {
  /** Prompts for the permission when needed. */
  getCurrentPosition: () => Promise<PositionResult>;
}
