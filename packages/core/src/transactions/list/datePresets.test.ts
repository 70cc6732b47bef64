import { buildTestData } from '@safi/core/testing';

import { getPresetRange } from './datePresets';

test.each([
  ['thisMonth', '2027-02-25', '2027-03-24'],
  ['lastMonth', '2027-01-25', '2027-02-24'],
  ['last7Days', '2027-02-24', '2027-03-02'],
  ['last3Months', '2026-12-25', '2027-03-24'],
  ['thisYear', '2027-01-01', '2027-12-31'],
] as const)('returns the range of %s for a month that starts on the 25th', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-02', buildTestData({}, { monthStartDay: 25 }))).toEqual({
    startDate,
    endDate,
  });
});
