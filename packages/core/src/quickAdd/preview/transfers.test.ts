import { buildTestData, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { EMPTY_DRAFT } from '../draft';
import { listSourceWallets } from './listSourceWallets';
import { previewQuickAdd, type EntryRow } from './previewQuickAdd';

const data = buildTestData({
  wallets: [
    buildTestWallet({ id: 'main', name: 'Main' }),
    buildTestWallet({ id: 'savings', name: 'Savings' }),
    buildTestWallet({ id: 'card', name: 'Platinum', type: 'card' }),
  ],
});

const previewRow = (text: string) => previewQuickAdd(data, { ...EMPTY_DRAFT, text }, TEST_NOW)[0] as EntryRow;

test.each([
  ['paid my credit card 500', 'main', 'card'],
  ['paid 500 to my visa', 'main', 'card'],
  ['paid Platinum 500 from Savings', 'savings', 'card'],
  ['سداد فيزا ٥٠٠', 'main', 'card'],
  ['دفعت للفيزا ٥٠٠', 'main', 'card'],
  ['transfer 500 to Savings', 'main', 'savings'],
  ['pay off visa 500', 'main', 'card'],
  ['repaid visa 500', 'main', 'card'],
  ['put 500 in Savings', 'main', 'savings'],
  ['deposit 500 to Savings', 'main', 'savings'],
  ['حطيت ٥٠٠ في Savings', 'main', 'savings'],
  ['moved 500 to Main', 'savings', 'main'],
])('"%s" moves money from %s to %s', (text, walletId, counterpartWalletId) => {
  expect(previewRow(text).transaction).toMatchObject({
    type: 'transfer',
    amountMinor: 500_00,
    walletId,
    counterpartWalletId,
  });
});

test.each([
  ['paid 500 by card', 'expense'],
  ['paid visa 500 for shoes', 'expense'],
  ['دفعت ٥٠٠ بالفيزا', 'expense'],
  ['transfer 500 to Karim', 'expense'],
  ['deposit 500 by card', 'expense'],
  ['put 500 on my card', 'expense'],
  ['salary 9000 to Savings', 'income'],
  ['dad sent 500 to Savings', 'income'],
])('"%s" is an %s', (text, type) => {
  expect(previewRow(text).transaction.type).toBe(type);
});

test('a transfer with no source offers every other wallet', () => {
  expect(listSourceWallets(data, previewRow('paid my credit card 500')).map(({ name }) => name)).toEqual([
    'Main',
    'Savings',
    'Cash',
  ]);
});

test('a transfer that names its source asks nothing', () => {
  expect(listSourceWallets(data, previewRow('transfer 500 from Main to Savings'))).toEqual([]);
});

test.each(['pay off visa 500', 'put 500 in Savings'])('"%s" has no merchant', (text) => {
  expect(previewRow(text).transaction.merchant).toBeUndefined();
});
