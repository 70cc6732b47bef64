import { sumBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';
import { buildTestTransaction } from '@safi/core/testing';

import { getMovementKind, getTransactionEffect, sumTransactionEffects } from './spending';

function getEffect(overrides: Partial<Transaction>) {
  return getTransactionEffect(buildTestTransaction(overrides), 'EGP');
}

test.each<[string, string, Partial<Transaction>]>([
  ['a purchase', 'spending', {}],
  ['a transfer to another person', 'spending', { type: 'transfer' }],
  ['a circle contribution', 'spending', { link: { kind: 'circle', id: 'circle1' } }],
  ['an installment payment', 'spending', { link: { kind: 'installment', id: 'plan1' } }],
  ['a salary', 'income', { type: 'income', direction: 'credit' }],
  ['a transfer from another person', 'income', { type: 'transfer', direction: 'credit' }],
  ['a refund', 'refund', { type: 'income', direction: 'credit', isRefund: true }],
  ['a transfer between own wallets', 'neutral', { type: 'transfer', counterpartWalletId: 'card' }],
  ['a repayment of an untracked card', 'neutral', { type: 'transfer', isOwnTransfer: true }],
  ['a top-up', 'neutral', { type: 'topup', direction: 'credit' }],
  ['ATM cash', 'neutral', { type: 'atm' }],
  ['a balance adjustment', 'neutral', { type: 'adjustment' }],
  ['a loan', 'neutral', { link: { kind: 'debt', id: 'debt1' } }],
  ['a circle payout', 'neutral', { direction: 'credit', link: { kind: 'circlePayout', id: 'circle1' } }],
  ['a purchase converted to installments', 'neutral', { installmentPlanId: 'plan1' }],
])('%s is %s', (_description, expectedKind, overrides) => {
  expect(getMovementKind(buildTestTransaction(overrides))).toBe(expectedKind);
});

test('a refund reduces its category', () => {
  expect(getEffect({ direction: 'credit', isRefund: true }).spending).toEqual([
    { categoryId: 'food', amountMinor: -10_000 },
  ]);
});

test('the fee of an own movement is spending', () => {
  expect(getEffect({ type: 'atm', feeMinor: 500 }).spending).toEqual([{ categoryId: 'fees', amountMinor: 500 }]);
});

test('a foreign purchase counts its billed amount', () => {
  const effect = getEffect({ currency: 'USD', billedCurrency: 'EGP', billedMinor: 510_000 });

  expect(effect.spending).toEqual([{ categoryId: 'food', amountMinor: 510_000 }]);
});

test('a fee in a foreign wallet is converted at the rate of its transaction', () => {
  const effect = getEffect({ currency: 'USD', feeMinor: 200, fxRate: '50', fxCurrency: 'EGP' });

  expect(effect.spending).toContainEqual({ categoryId: 'fees', amountMinor: 10_000 });
});

test('an amount without an exchange rate is not counted', () => {
  expect(getEffect({ currency: 'USD' })).toEqual({ spending: [], incomeMinor: 0, isRateMissing: true });
});

test('a rate to a previous ledger currency is not used', () => {
  expect(getEffect({ currency: 'USD', fxRate: '3.75', fxCurrency: 'SAR' }).isRateMissing).toBe(true);
});

test('converted splits sum to the converted amount', () => {
  const splits = ['food', 'health', 'gifts'].map((categoryId) => ({ categoryId, amountMinor: 100 }));

  const effect = getEffect({ amountMinor: 300, currency: 'USD', billedCurrency: 'EGP', billedMinor: 10_000, splits });

  expect(effect.spending.map(({ amountMinor }) => amountMinor)).toEqual([3333, 3333, 3334]);
});

test.each<[string, Partial<Transaction>]>([
  ['a purchase with a fee', { feeMinor: 300 }],
  ['a refund', { type: 'income', direction: 'credit', isRefund: true }],
  ['income with a fee', { type: 'income', direction: 'credit', feeMinor: 300 }],
  ['a withdrawal with a fee', { type: 'atm', feeMinor: 300 }],
  ['a converted purchase', { currency: 'USD', fxCurrency: 'EGP', fxRate: '50', feeMinor: 300 }],
  ['a purchase with no rate', { currency: 'USD' }],
  ['a withdrawal whose fee has no rate', { type: 'atm', currency: 'USD', feeMinor: 300 }],
])('the sum of %s equals its effect', (_name, overrides) => {
  const { spending, incomeMinor, isRateMissing } = getEffect(overrides);

  expect(sumTransactionEffects([buildTestTransaction(overrides)], 'EGP')).toEqual({
    spentMinor: sumBy(spending, ({ amountMinor }) => amountMinor),
    incomeMinor,
    missingRateCount: Number(isRateMissing),
  });
});
