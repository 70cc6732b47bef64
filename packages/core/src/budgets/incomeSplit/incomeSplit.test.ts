import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { projectSavings } from './projectSavings';
import { compareShares } from './shares';
import { planSaveSplit } from './splitSettings';

const DEPOSIT = { amountMinor: 1_000_00, currency: 'EGP' };

test('refuses shares that do not total 100', () => {
  expect(() => planSaveSplit(buildTestData(), { percents: { needs: 50, wants: 30, savings: 30 } })).toThrow(RangeError);
});

test('compares each share with the spending of its categories', () => {
  const data = buildTestData({
    transactions: [
      buildTestTransaction({ categoryId: 'housing', amountMinor: 6_000_00 }),
      buildTestTransaction({ categoryId: 'food', amountMinor: 2_500_00 }),
    ],
  });

  expect(compareShares(data, 10_000_00, { startDate: '2027-01-01', endDate: '2027-01-31' }).shares).toMatchObject([
    { name: 'needs', actualMinor: 6_000_00, deviationMinor: 1_000_00 },
    { name: 'wants', actualMinor: 2_500_00, deviationMinor: 0 },
    { name: 'savings', actualMinor: 1_500_00, deviationMinor: 500_00 },
  ]);
});

test('with no return the balance is the sum of the deposits', () => {
  expect(projectSavings(DEPOSIT, { returnPercent: '0', inflationPercent: '0' })[20]).toMatchObject({
    nominalMinor: 240_000_00,
    realMinor: 240_000_00,
  });
});

test('the projection equals month-by-month compounding', () => {
  let expected = 0;
  for (let monthIndex = 0; monthIndex < 120; monthIndex += 1) expected = expected * 1.08 ** (1 / 12) + 1_000_00;

  expect(projectSavings(DEPOSIT, { returnPercent: '8', inflationPercent: '0' })[10]?.nominalMinor).toBe(
    Math.round(expected / 100) * 100,
  );
});

test('inflation of 100% halves the real balance after a year', () => {
  expect(projectSavings(DEPOSIT, { returnPercent: '0', inflationPercent: '100' })[1]?.realMinor).toBe(6_000_00);
});

test('omits a balance that is not a safe integer', () => {
  expect(
    projectSavings({ ...DEPOSIT, amountMinor: 1e12 }, { returnPercent: '100', inflationPercent: '0' })[20],
  ).toBeUndefined();
});
