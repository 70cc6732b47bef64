import { buildTestTransaction } from '@safi/core/testing';

import { proposeRule } from './proposeRule';

test('a rule from an old transaction starts after today on the same day of the month', () => {
  expect(proposeRule(buildTestTransaction({ localDate: '2026-10-31' }), '2027-01-31')).toMatchObject({
    nextDate: '2027-02-28',
    anchorDay: 31,
  });
});
