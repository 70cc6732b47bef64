import type { Instant } from '@safi/core/calendar';

export type TestOutcome = 'passed' | 'noToken' | 'revokedToken' | 'offline' | 'noPermission' | 'unknown';

export interface TestResult {
  outcome: TestOutcome;
  testedAt: Instant;
}
