import type { Instant } from '@safi/core/calendar';
import type { AccountData, Language } from '@safi/core/records';
import type { TestRecords } from '@safi/core/testing';

import type { AppRoute } from '../preview/appRoute';
import type { PreviewOptions } from '../preview/previewOptions';
import type { AppDriver } from './appDriver';

export interface ScenarioContext {
  language: Language;
  now: Instant;
  /** The account's seed data. Reading it throws for an account that has none. */
  readonly data: AccountData;
}

/**
 * One screenshot. Each file in dev/scenarios exports `scenarios: Scenario[]`.
 * `account` defaults to `pro`, `platform` to `ios` and `now` to `TEST_NOW`.
 */
export interface Scenario extends Pick<PreviewOptions, 'account' | 'gallery' | 'platform' | 'osVersion' | 'now'> {
  name: string;
  /** Added to the seed data. A record replaces the seed record that has its id. */
  records?: TestRecords | ((context: ScenarioContext) => TestRecords);
  /** Runs in the page before the app starts. It can use `window.safi`, but no import or outer variable. */
  prepareFakes?: () => Promise<void> | void;
  route?: AppRoute | ((context: ScenarioContext) => AppRoute);
  runSteps?: (driver: AppDriver, context: ScenarioContext) => Promise<void>;
  /** The viewport height in points, to show the whole of a scrolling screen. */
  height?: number;
}
