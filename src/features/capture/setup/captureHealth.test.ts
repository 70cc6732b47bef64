import { DAY_MS } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';

import { getCaptureHealth, type CaptureHealthInput } from './captureHealth';

const NEW_PHONE = { choices: { packageNames: [] }, access: {}, lastArrivalAt: undefined, canHaveAutomation: false };
const SMS_CHOICES = { smsEnabledAt: 1, packageNames: [] };

test.each<[string, string, Partial<CaptureHealthInput>]>([
  ['notSetUp', 'an iPhone with no text', { canHaveAutomation: true }],
  ['notSetUp', 'a new Android phone whose texts came from the previous one', { lastArrivalAt: TEST_NOW }],
  ['working', 'a text six days ago', { canHaveAutomation: true, lastArrivalAt: TEST_NOW - 6 * DAY_MS }],
  ['silent', 'a text eight days ago', { canHaveAutomation: true, lastArrivalAt: TEST_NOW - 8 * DAY_MS }],
  ['working', 'SMS capture with no text yet', { choices: SMS_CHOICES, access: { smsPermission: 'granted' } }],
  ['accessLost', 'a revoked SMS permission', { choices: SMS_CHOICES, access: { smsPermission: 'denied' } }],
  ['accessLost', 'chosen apps without notification access', { choices: { packageNames: ['com.example.bank'] } }],
  [
    'listenerUnbound',
    'granted access with no connection',
    {
      choices: { packageNames: ['com.example.bank'] },
      access: { hasNotificationAccess: true, isListenerUnbound: true },
    },
  ],
  ['emptyRun', 'an automation that passed no text', { choices: { packageNames: [], emptyRunAt: TEST_NOW } }],
  [
    'working',
    'a text after an empty run',
    { choices: { packageNames: [], emptyRunAt: 1 }, canHaveAutomation: true, lastArrivalAt: TEST_NOW },
  ],
])('returns %s for %s', (expectedHealth, _name, overrides) => {
  expect(getCaptureHealth({ ...NEW_PHONE, ...overrides }, TEST_NOW)).toBe(expectedHealth);
});
