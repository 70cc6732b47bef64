import { changeSchedule } from '@safi/core/ledger';
import { buildTestData } from '@safi/core/testing';

import { getPaymentDate } from './getPaymentDate';

const MONTHLY_DATA = buildTestData();
const ledger = changeSchedule(MONTHLY_DATA, { kind: 'lastWorkingDay', weekendDays: [5, 6] }, '2027-01-15');
const DATA = { ...MONTHLY_DATA, ledger };

test.each([
  ['2027-04-30', '2027-04-29'],
  ['2027-05-30', '2027-05-31'],
  ['2027-04-15', '2027-04-15'],
])('a salary due on %s is expected on %s by someone paid on the last working day', (dueDate, expected) => {
  expect(getPaymentDate(DATA, { categoryId: 'salary', dueDate })).toBe(expected);
});

test('a bill keeps its due date', () => {
  expect(getPaymentDate(DATA, { categoryId: 'housing', dueDate: '2027-04-30' })).toBe('2027-04-30');
});

test('a salary keeps its due date under another pay schedule', () => {
  expect(getPaymentDate(MONTHLY_DATA, { categoryId: 'salary', dueDate: '2027-04-30' })).toBe('2027-04-30');
});
