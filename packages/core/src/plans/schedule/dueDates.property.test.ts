import { addDays } from '@safi/core/calendar';
import { frequencySchema } from '@safi/core/records';
import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { getDueDate, getNextDueDate } from './dueDates';

test('getNextDueDate skips no due date', () => {
  const scheduleArbitrary = fc.record({
    frequency: fc.constantFrom(...frequencySchema.options),
    interval: fc.integer({ min: 1, max: 12 }),
    startDate: fc.nat(1500).map((dayCount) => addDays('2024-01-01', dayCount)),
  });
  const property = fc.property(scheduleArbitrary, fc.nat(200), (schedule, index) => {
    expect(getNextDueDate(schedule, addDays(getDueDate(schedule, index), 1))).toBe(getDueDate(schedule, index + 1));
  });

  fc.assert(property, getPropertyParameters(500));
});
