import type { DevicePlatform } from '../deviceInfo';
import type { Coordinates } from '../location';

/** Android's `geo:` scheme opens whichever maps app the user has chosen. */
export function buildDirectionsUrl(platform: DevicePlatform, { latitude, longitude }: Coordinates): string {
  const destination = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  return platform === 'ios' ? `https://maps.apple.com/?daddr=${destination}` : `geo:0,0?q=${destination}`;
}
