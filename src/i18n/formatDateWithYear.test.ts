import { TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';

import { createDateFormatter } from './dateFormatter';

test('states the current year too', () => {
  const { formatDateWithYear } = createDateFormatter('en', TEST_TIME_ZONE, () => TEST_NOW);

  expect(formatDateWithYear('2027-12-08')).toBe('8 December 2027');
});
