import { buildDirectionsUrl } from './directionsUrl';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=33.573100,-7.589800'],
  ['android', 'geo:0,0?q=33.573100,-7.589800'],
] as const)('builds the maps URL for %s', (platform, expectedUrl) => {
  expect(buildDirectionsUrl(platform, { latitude: 33.5731, longitude: -7.5898 })).toBe(expectedUrl);
});
