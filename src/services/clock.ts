import type { Instant } from '@safi/core/calendar';

export interface Clock {
  getNow: () => Instant;
}
