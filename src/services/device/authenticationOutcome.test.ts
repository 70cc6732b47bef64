import { getAuthenticationOutcome } from './authenticationOutcome';

test('reports a success', () => {
  expect(getAuthenticationOutcome({ success: true })).toBe('success');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'lockedOut'],
  ['authentication_failed', 'failed'],
] as const)('maps %s to %s', (error, expectedOutcome) => {
  expect(getAuthenticationOutcome({ success: false, error })).toBe(expectedOutcome);
});

test('does not report a busy sensor as a phone without a screen lock', () => {
  expect(getAuthenticationOutcome({ success: false, error: 'not_available' })).toBe('failed');
});
