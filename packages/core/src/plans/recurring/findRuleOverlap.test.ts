import { buildTestRule, createRuleAccount, runCatchUp } from '@safi/core/testing';

import { findRuleOverlap } from './findRuleOverlap';

const RENT = buildTestRule();

test.each([
  ['Rent', 'otherRule'],
  ['الإيجار', 'otherRule'],
  ['Shop rent', undefined],
])('a new rule named "%s" beside "Rent" gives %s', (name, expectedKind) => {
  expect(findRuleOverlap(createRuleAccount().getData(), 'new', { ...RENT, name })?.kind).toBe(expectedKind);
});

test('income does not overlap an expense of the same name', () => {
  const input = buildTestRule({}, { kind: 'income' });

  expect(findRuleOverlap(createRuleAccount().getData(), 'new', input)).toBeUndefined();
});

test.each([
  ['2027-02-05', 'recentPayment'],
  ['2027-02-27', undefined],
])('after a payment on 1 February, moving the next date to %s gives %s', (nextDate, expectedKind) => {
  const account = createRuleAccount();
  runCatchUp(account, '2027-02-02');

  expect(findRuleOverlap(account.getData(), 'rent', { ...RENT, nextDate })?.kind).toBe(expectedKind);
});
