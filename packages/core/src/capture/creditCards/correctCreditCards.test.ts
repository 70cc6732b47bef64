import { findWallet } from '@safi/core/ledger';
import { deriveId, type Wallet } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_NOW, type TestInbox } from '@safi/core/testing';
import { getBalanceStatus, getNetWorth, planMergeWallets } from '@safi/core/wallets';

import type { Alert } from '../alerts/alert';
import { planAutoPost } from '../intake/planIngestAlerts';
import { needsCardKind } from '../newWallets/buildWallet';
import { planAddWalletForCapture } from '../newWallets/planCaptureWallet';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { planCardKind } from './correctCreditCards';

const PURCHASE = buildTestAlert('PoS\nBy:9185 ;Visa\nAmount:EGP 259\nAt:ZARA\nBalance:EGP 22,241');
const STATEMENT = buildTestAlert(
  'Your card 9185 statement: total due EGP 2,759.00, minimum due EGP 140.00, due 09/02/2027',
  60,
);
const SALARY = buildTestAlert('Your salary of EGP 9,000.00 was credited to account 2046. Balance EGP 11,000.00', -60);
/** The bank wallet that format version 1 made from `PURCHASE`. */
const TEXT_WALLET = buildTestWallet({
  id: deriveId('wallet', 'text'),
  openingBalanceMinor: 22_500_00,
  openingBalanceAt: PURCHASE.receivedAt,
  last4: ['9185'],
  senderPatterns: ['CIB'],
});
const ACCOUNT = buildTestWallet({ id: 'bank', last4: ['2046', '9185'], senderPatterns: ['CIB'] });

const replayTexts = (alerts: Alert[], wallet = TEXT_WALLET) => replayTestAlerts(alerts, { wallets: [wallet] });
const findCard = (inbox: TestInbox) => inbox.getData().wallets.find(({ last4 }) => last4.includes('9185'))!;

describe('a bank wallet with only a credit card', () => {
  test.each([
    ['a statement', STATEMENT.text],
    ['a purchase', 'Your credit card 9185 was charged EGP 80.00 at COSTA'],
    ['a labelled purchase', 'Credit Card Purchase\nBy:9185 ;Visa\nAmount:EGP 80\nAt:COSTA'],
    ['an Arabic purchase', 'شراء\nبطاقة ائتمانية: 9185\nمبلغ: 80 جنيه\nلدى: COSTA'],
    [
      "a repayment's arrival",
      'Thank you for your payment. EGP 500.00 has been credited to your card account # XXXX9185',
    ],
    [
      "another account's repayment",
      'Your account 3308 was debited EGP 500 for the payment of your credit card ending 9185',
    ],
  ])('becomes that card after %s', (_name, text) => {
    expect(findCard(replayTexts([PURCHASE, buildTestAlert(text, 60)]))).toMatchObject({
      id: TEXT_WALLET.id,
      type: 'card',
      cardKind: 'credit',
    });
  });

  test('counts as a debt in net worth', () => {
    const data = replayTexts([PURCHASE, STATEMENT]).getData();

    expect(getNetWorth(data, STATEMENT.receivedAt).totalMinor).toBe(-2759_00);
  });

  test('loses a typed starting balance that was its available credit', () => {
    const wallet = { ...TEXT_WALLET, id: 'typed' };

    expect(
      findWallet(replayTexts([PURCHASE, STATEMENT], wallet).getData(), 'typed')?.openingBalanceMinor,
    ).toBeUndefined();
  });

  test('keeps a typed starting balance that is other money', () => {
    const wallet = { ...TEXT_WALLET, id: 'typed', openingBalanceMinor: 4000_00 };

    expect(replayTexts([PURCHASE, STATEMENT], wallet).getTotals().typed).toBe(4000);
  });

  test('is corrected from stored texts, with no new one', () => {
    const inbox = replayTexts([PURCHASE, STATEMENT]);
    inbox.commitPlan(() => [{ collection: 'wallets', record: TEXT_WALLET }]);

    inbox.commitPlan(planAutoPost);

    expect(findCard(inbox).type).toBe('card');
  });
});

describe('a wallet with an account and a credit card', () => {
  test.each([
    ['lists both', ACCOUNT],
    ['lists no digits', { ...ACCOUNT, last4: [] }],
  ])('is separated when it %s', (_name, wallet) => {
    const inbox = replayTexts([SALARY, PURCHASE, STATEMENT], wallet);

    expect(inbox.getTotals()).toEqual({ income: 9000, spent: 259, bank: 11_000, [findCard(inbox).id]: -2759 });
  });

  test('needs no further change once it is separated', () => {
    expect(planAutoPost(replayTexts([SALARY, PURCHASE, STATEMENT], ACCOUNT).getData(), TEST_NOW)).toEqual([]);
  });

  test('is separated again after a merge', () => {
    const inbox = replayTexts([SALARY, PURCHASE, STATEMENT], ACCOUNT);
    const expectedTotals = inbox.getTotals();
    inbox.commitPlan((data) => planMergeWallets(data, { sourceId: findCard(inbox).id, targetId: 'bank' }));

    inbox.commitPlan(planAutoPost);

    expect(inbox.getTotals()).toEqual(expectedTotals);
  });
});

test.each([
  ["a credit card's fee", buildTestAlert('Your account 9185 was debited EGP 150.00 for your credit card annual fee')],
  ['an available limit', buildTestAlert('Your card 9185 was charged EGP 80.00 at COSTA. Available limit EGP 900.00')],
  ['an unconfirmed sender', { ...STATEMENT, sender: 'PRIZES' }],
])('an account stays whole after a text with %s', (_name, alert) => {
  expect(findCard(replayTexts([alert], ACCOUNT))).toMatchObject({ id: 'bank', type: 'bank' });
});

describe('a card that no text shows to be debit or credit', () => {
  function addFromReview(cardKind?: Wallet['cardKind']) {
    const inbox = replayTestAlerts([PURCHASE], { wallets: [] });
    inbox.commitPlan((data, now) => planAddWalletForCapture(data, listWaitingCaptures(data)[0]!.id, now, cardKind));
    return inbox;
  }

  test('has no balance and does not match the bank', () => {
    const inbox = replayTexts([PURCHASE]);

    expect(getBalanceStatus(inbox.getData(), findCard(inbox), TEST_NOW)).toMatchObject({
      balanceMinor: undefined,
      matchesBank: false,
    });
  });

  test('takes the stated balance once the user calls it a debit card', () => {
    const inbox = replayTexts([PURCHASE]);

    inbox.commitPlan((data, now) => planCardKind(data, { id: TEXT_WALLET.id, cardKind: 'prepaid' }, now));

    expect(inbox.getTotals()[TEXT_WALLET.id]).toBe(22_241);
  });

  test.each([
    [true, [PURCHASE]],
    [false, [PURCHASE, STATEMENT]],
    [false, [{ ...PURCHASE, text: PURCHASE.text.replace('Visa', 'mada') }]],
  ])('needsCardKind is %s in case %#', (expected, alerts) => {
    const data = replayTestAlerts(alerts, { wallets: [] }).getData();

    expect(needsCardKind(data, listWaitingCaptures(data)[0]!)).toBe(expected);
  });

  test('adds no wealth when it is added as a credit card', () => {
    expect(getNetWorth(addFromReview('credit').getData(), TEST_NOW).totalMinor).toBe(0);
  });

  test('is corrected by a later statement after a wrong answer', () => {
    const inbox = addFromReview('prepaid');

    inbox.receiveAlerts([STATEMENT]);

    expect(findCard(inbox).cardKind).toBe('credit');
  });
});
