import { DAY_MS } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';

export const APPLICATION_ID = 'app.safi.mobile';
export const PRODUCT_IDS = { monthly: 'safi_pro_monthly', yearly: 'safi_pro_yearly' };
/** The end of the first period of a mock subscription. */
export const PERIOD_END = TEST_NOW + 30 * DAY_MS;
