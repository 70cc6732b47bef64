import { getInstant, getLocalDate, getLocalTime } from './timeZone';

test.each([
  ['2026-04-23T21:59:00Z', 'Africa/Cairo', '2026-04-23 23:59'],
  ['2026-04-23T22:00:00Z', 'Africa/Cairo', '2026-04-24 01:00'],
  ['2026-10-29T20:59:00Z', 'Africa/Cairo', '2026-10-29 23:59'],
  ['2026-10-29T21:00:00Z', 'Africa/Cairo', '2026-10-29 23:00'],
  ['2026-09-26T13:59:00Z', 'Pacific/Auckland', '2026-09-27 01:59'],
  ['2026-09-26T14:00:00Z', 'Pacific/Auckland', '2026-09-27 03:00'],
  ['2026-11-01T05:30:00Z', 'America/New_York', '2026-11-01 01:30'],
  ['2026-11-01T06:30:00Z', 'America/New_York', '2026-11-01 01:30'],
])('%s in %s is %s', (isoTime, timeZone, expected) => {
  const instant = Date.parse(isoTime);

  expect(`${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`).toBe(expected);
});

test('getInstant moves a midnight that daylight saving skips to 01:00', () => {
  expect(getInstant('2026-04-24', '00:00', 'Africa/Cairo')).toBe(Date.parse('2026-04-23T22:00:00Z'));
});

test('getInstant uses the new offset after a daylight saving change', () => {
  expect(getInstant('2026-09-27', '08:30', 'Pacific/Auckland')).toBe(Date.parse('2026-09-26T19:30:00Z'));
});

test('a rejected zone name falls back to the device time zone', () => {
  const deviceNoon = new Date(2027, 0, 8, 12).getTime();

  expect(getLocalTime(deviceNoon, 'Unknown/Zone')).toBe('12:00');
});
