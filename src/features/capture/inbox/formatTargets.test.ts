import { listFormatTargets, toggleMerchantWord } from './formatTargets';

const FIRST_WORD = { start: 0, end: 4 };
const AMOUNT = { start: 5, end: 7 };
const LAST_WORD = { start: 8, end: 12 };

test('an amount is one target with its currency', () => {
  expect(listFormatTargets('Out USD 75.50: SHOP', 'EGP')).toEqual([
    { kind: 'word', start: 0, end: 3 },
    { kind: 'amount', start: 4, end: 13, currency: 'USD' },
    { kind: 'other', start: 13, end: 14 },
    { kind: 'word', start: 15, end: 19 },
  ]);
});

test('a second word extends the merchant', () => {
  expect(toggleMerchantWord(LAST_WORD, FIRST_WORD, undefined)).toEqual({ start: 0, end: 12 });
});

test('a selected word clears the merchant', () => {
  expect(toggleMerchantWord(FIRST_WORD, FIRST_WORD, AMOUNT)).toBeUndefined();
});

test('the merchant never covers the amount', () => {
  expect(toggleMerchantWord(FIRST_WORD, LAST_WORD, AMOUNT)).toEqual(LAST_WORD);
});
