import { POSITION_TIMEOUT_MS, waitForPosition } from './waitForPosition';

jest.useFakeTimers();

test('keeps only the latitude and longitude', async () => {
  const reading = { latitude: 30, longitude: 31, altitude: 20 };

  expect(await waitForPosition(Promise.resolve(reading))).toEqual({
    status: 'found',
    coordinates: { latitude: 30, longitude: 31 },
  });
});

test('is unavailable when location services are off', async () => {
  expect(await waitForPosition(Promise.reject(new Error('disabled')))).toEqual({ status: 'unavailable' });
});

test('is unavailable after the timeout', async () => {
  const pendingResult = waitForPosition(new Promise(() => undefined));

  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await pendingResult).toEqual({ status: 'unavailable' });
});
