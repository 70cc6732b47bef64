import type { ParsedAlert } from '@safi/core/records';
import { buildTestData, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { chooseCategoryId } from '../routing/routeCapture';
import { planCategoryRule } from './categoryRules';

const BRANCH_RULE = {
  id: 'old',
  merchantKey: 'carrefourcitystars',
  merchant: 'Carrefour City Stars',
  categoryId: 'gifts',
};

function buildPayment(merchant: string, type: ParsedAlert['type'] = 'expense'): ParsedAlert {
  return { type, merchant, direction: 'debit', amountMinor: 10_000, currency: 'EGP', spans: [] };
}

function correctCategory(payment: ParsedAlert, categoryId: string, account = createTestAccount()) {
  account.commitChanges(planCategoryRule(account.getData(), payment, categoryId), TEST_NOW);
  return account.getData();
}

test("prefers the user's correction to a trade word", () => {
  const data = correctCategory(buildPayment('Nour Pharmacy'), 'personal');

  expect(chooseCategoryId(data, buildPayment('Nour Pharmacy'))).toBe('personal');
});

test('carries a correction over to another branch and spelling', () => {
  const data = correctCategory(buildPayment('Nour Pharmacy'), 'personal');

  expect(chooseCategoryId(data, buildPayment('El Noor Pharmacy Haram'))).toBe('personal');
});

test('does not carry a correction over to a person with a longer name', () => {
  const data = correctCategory(buildPayment('Tawfik Zahran', 'transfer'), 'housing');

  expect(chooseCategoryId(data, buildPayment('Tawfik Zahrani', 'transfer'))).toBe('other');
});

test("guesses no category from a person's name in a transfer", () => {
  expect(chooseCategoryId(buildTestData(), buildPayment('Samir Butcher', 'transfer'))).toBe('other');
});

describe("a version 1 rule under one branch's key", () => {
  test.each(['Carrefour City Stars', 'Carrefour'])('applies to %s', (merchant) => {
    expect(chooseCategoryId(buildTestData({ merchantRules: [BRANCH_RULE] }), buildPayment(merchant))).toBe('gifts');
  });

  test("outranks the brand's rule at that branch", () => {
    const brandRule = { id: 'brand', merchantKey: 'carrefour', merchant: 'Carrefour', categoryId: 'food' };
    const data = buildTestData({ merchantRules: [BRANCH_RULE, brandRule] });

    expect(chooseCategoryId(data, buildPayment('Carrefour City Stars'))).toBe('gifts');
  });

  test('is replaced by a later correction', () => {
    const payment = buildPayment('Carrefour City Stars');
    const data = correctCategory(payment, 'food', createTestAccount({ merchantRules: [BRANCH_RULE] }));

    expect(chooseCategoryId(data, payment)).toBe('food');
  });
});
