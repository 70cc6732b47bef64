import { MINUTE_MS } from '@safi/core/calendar';

import { subscribeToMinutes } from './subscribeToMinutes';

const MIDNIGHT = Date.parse('2027-01-25T00:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: MIDNIGHT - 5000 }));
afterEach(() => jest.useRealTimers());

test('calls the listener at the start of each minute', () => {
  const callInstants: number[] = [];
  subscribeToMinutes(Date.now, () => callInstants.push(Date.now()));

  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(callInstants).toEqual([MIDNIGHT, MIDNIGHT + MINUTE_MS]);
});

test('leaves no timer after unsubscribing', () => {
  const unsubscribe = subscribeToMinutes(Date.now, jest.fn());
  jest.advanceTimersByTime(MINUTE_MS);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
