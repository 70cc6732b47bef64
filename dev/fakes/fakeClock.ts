import type { Instant } from '@safi/core/calendar';

import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setNow: (now: Instant) => void;
  advanceTime: (durationMs: number) => void;
}

/** Follows `getBaseTime` at an adjustable offset. Pass a constant for a stopped clock, `Date.now` for a running one. */
export function createFakeClock(getBaseTime: () => Instant): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => getBaseTime() + offsetMs,
    setNow: (now) => {
      offsetMs = now - getBaseTime();
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
