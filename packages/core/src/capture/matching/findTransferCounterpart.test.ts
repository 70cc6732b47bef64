import { DAY_MS } from '@safi/core/calendar';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_NOW, TEST_WALLETS } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { listPairSuggestions } from '../review/planMatchCorrections';

const DAY_MINUTES = 24 * 60;
const SENT = 'Transfer of EGP 900.00 was sent from your account 2046';
const RECEIVED = 'You received EGP 900.00 in your wallet';
const TOP_UP = 'Wallet top-up of EGP 900.00 with card 7713';
const REPAYMENT_SENT = 'EGP 900.00 was debited from your account 2046 for your credit card payment';
const REPAYMENT_RECEIVED = 'We received your payment of EGP 900.00 to your credit card 5590';
const BANK_TO_MOBILE = { bank: -900, mobile: 900 };

describe.each([
  ['a transfer', buildTestAlert(SENT), buildTestAlert(RECEIVED, 9, 'VF-Cash'), BANK_TO_MOBILE],
  [
    'a transfer with one reference',
    buildTestAlert(`${SENT}. Ref 550912`),
    buildTestAlert(`${RECEIVED}. Ref 550912`, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    "a transfer in the user's name",
    buildTestAlert(`${SENT} to MONA M ADEL`),
    buildTestAlert(RECEIVED, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer with one reference and an unknown name',
    buildTestAlert(`${SENT} to NOHA SAMIR. Ref 550912`),
    buildTestAlert('You received EGP 900.00 from NOHA SAMIR. Ref 550912', 5, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    "a transfer to another spelling of the user's name",
    buildTestAlert(`${SENT} to MUNA ADIL`),
    buildTestAlert(RECEIVED, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'an instant transfer with one name in two scripts',
    buildTestAlert(`${SENT} to MONA SAMIR`),
    buildTestAlert('تم استلام مبلغ 900 جنيه من منى سمير', 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'an instant transfer whose credit names the holder of the account',
    buildTestAlert(`${SENT} to account 3308`),
    buildTestAlert('You received EGP 900.00 from MONA SAMIR in your account 3308', 1, 'NBE'),
    { bank: -900, savings: 900 },
  ],
  [
    'a transfer to a masked name',
    buildTestAlert(`${SENT} to MONA A***`),
    buildTestAlert(RECEIVED, 9, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer to initials',
    buildTestAlert(`${SENT} to M*** A***`),
    buildTestAlert(RECEIVED, 9, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer to a handle',
    buildTestAlert(`${SENT} to monaadel19@instapay`),
    buildTestAlert(RECEIVED, 9, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer to a phone number',
    buildTestAlert(`${SENT} to 01055512345`),
    buildTestAlert(RECEIVED, 9, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer to an IBAN that ends in other digits',
    buildTestAlert(`${SENT} to EG120003000100000000123456789`),
    buildTestAlert('EGP 900.00 was credited to your account 3308', 9, 'NBE'),
    { bank: -900, savings: 900 },
  ],
  [
    "a transfer with each bank's own reference",
    buildTestAlert(`${SENT}. Ref 550912`),
    buildTestAlert(`${RECEIVED}. Ref 710044`, 9, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    "a slow transfer in the user's name",
    buildTestAlert(`${SENT} to MONA ADEL`),
    buildTestAlert(RECEIVED, 600, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a transfer with a fee',
    buildTestAlert(`${SENT}. Fee EGP 3.00`),
    buildTestAlert(RECEIVED, 1, 'VF-Cash'),
    { spent: 3, bank: -903, mobile: 900 },
  ],
  [
    'a transfer with two fees',
    buildTestAlert(`${SENT}. Fee EGP 3.00`),
    buildTestAlert(`${RECEIVED}. Fee EGP 1.00`, 1, 'VF-Cash'),
    { spent: 4, bank: -903, mobile: 899 },
  ],
  [
    'a top-up by card',
    buildTestAlert('Your card 7713 was charged EGP 900.00 at VODAFONE CASH'),
    buildTestAlert(TOP_UP, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a top-up whose debit names no shop',
    buildTestAlert('EGP 900.00 was debited from your card 7713'),
    buildTestAlert(TOP_UP, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    "a top-up charged under the operator's company name",
    buildTestAlert('Your card 7713 was charged EGP 900.00 at NILE PAYMENTS'),
    buildTestAlert(TOP_UP, 1, 'VF-Cash'),
    BANK_TO_MOBILE,
  ],
  [
    'a card repaid by an instant transfer to its holder',
    buildTestAlert(`${SENT} to MONA SAMIR`),
    buildTestAlert(REPAYMENT_RECEIVED, 1),
    { bank: -900, card: 900 },
  ],
  [
    'a card repayment over two days',
    buildTestAlert(REPAYMENT_SENT),
    buildTestAlert(REPAYMENT_RECEIVED, 2 * DAY_MINUTES),
    { bank: -900, card: 900 },
  ],
  [
    'a card repaid by transfer',
    buildTestAlert(SENT),
    buildTestAlert(REPAYMENT_RECEIVED, DAY_MINUTES),
    { bank: -900, card: 900 },
  ],
  [
    'a card repaid by a bare debit',
    buildTestAlert('EGP 900.00 was debited from your account 2046'),
    buildTestAlert(REPAYMENT_RECEIVED, DAY_MINUTES),
    { bank: -900, card: 900 },
  ],
  [
    'a bare debit and credit',
    buildTestAlert('EGP 900.00 was debited from your account 2046'),
    buildTestAlert('EGP 900.00 was credited to your account 3308', 1, 'NBE'),
    { bank: -900, savings: 900 },
  ],
  [
    'a next-day transfer that names both accounts',
    buildTestAlert(`${SENT} to account 3308`),
    buildTestAlert('EGP 900.00 was credited to your account 3308', DAY_MINUTES, 'NBE'),
    { bank: -900, savings: 900 },
  ],
])('%s', (_name, debit, credit, expected) => {
  test('is one movement when the debit arrives first', () => {
    expect(replayTestAlerts([debit, credit]).getTotals()).toEqual(expected);
  });

  test('is one movement when the credit arrives first', () => {
    expect(replayTestAlerts([credit, debit]).getTotals()).toEqual(expected);
  });
});

test.each([
  ['a purchase', 'Your card 7713 was charged EGP 900.00 at ZARA', RECEIVED, 1],
  ['a purchase that names no shop', 'Purchase of EGP 900.00 with your card 7713', RECEIVED, 1],
  ['a transfer to a third party', `${SENT} to KARIM AZIZ`, RECEIVED, 1],
  ['a transfer from a third party', SENT, 'You received EGP 900.00 from KARIM AZIZ', 1],
  ['a transfer after eleven minutes', SENT, RECEIVED, 11],
])('%s does not pair', (_name, debitText, creditText, minute) => {
  const alerts = [buildTestAlert(debitText), buildTestAlert(creditText, minute, 'VF-Cash')];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 900, income: 900, ...BANK_TO_MOBILE });
});

test("a top-up does not absorb the previous day's purchase with its funding card", () => {
  const alerts = [
    buildTestAlert('Purchase of EGP 900.00 with your card 7713'),
    buildTestAlert(TOP_UP, DAY_MINUTES, 'VF-Cash'),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 900, bank: -1800, mobile: 900 });
});

test('a top-up does not absorb an equal purchase five minutes earlier', () => {
  const alerts = [
    buildTestAlert('Your card 7713 was charged EGP 900.00 at ZARA'),
    buildTestAlert(TOP_UP, 5, 'VF-Cash'),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 900, bank: -1800, mobile: 900 });
});

test('a debit of the funding card a day after a top-up is suggested as its other side', () => {
  const alerts = [buildTestAlert(TOP_UP, 0, 'VF-Cash'), buildTestAlert(SENT, DAY_MINUTES)];

  expect(listPairSuggestions(replayTestAlerts(alerts).getData(), TEST_NOW + DAY_MS)).toHaveLength(1);
});

describe('a stated repayment replaces an equal transfer', () => {
  const transfer = buildTestAlert(SENT);
  const credit = buildTestAlert(REPAYMENT_RECEIVED, DAY_MINUTES);
  const repayment = buildTestAlert(REPAYMENT_SENT, DAY_MINUTES + 1);

  test.each([
    ['before', [transfer, credit, repayment]],
    ['after', [credit, transfer, repayment]],
  ])("that was filed %s the card's credit", (_name, alerts) => {
    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 900, bank: -1800, card: 900 });
  });
});

test('accepting one side pairs it with the nearest waiting side', () => {
  const credit = buildTestAlert(RECEIVED, 4, 'VF-Cash');
  const earlierDebit = buildTestAlert('Transfer of EGP 900.00 was sent from your account 3308', 0, 'NBE');
  const inbox = replayTestAlerts([earlierDebit, buildTestAlert(SENT, 3), credit], { autoPost: false });

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(credit), now));

  expect(inbox.getTotals()).toEqual(BANK_TO_MOBILE);
});

test('one debit pairs with one credit', () => {
  const secondCredit = buildTestAlert('EGP 900.00 was credited to your account 3308', 2, 'NBE');
  const alerts = [buildTestAlert(SENT), buildTestAlert(RECEIVED, 1, 'VF-Cash'), secondCredit];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ income: 900, savings: 900, ...BANK_TO_MOBILE });
});

test('a text, its notification and the other side are one transaction', () => {
  const notification = buildTestAlert('Transfer sent\nYou sent EGP 900.00', 0.5, 'CIB', 'notification');
  const inbox = replayTestAlerts([buildTestAlert(RECEIVED, 0, 'VF-Cash'), buildTestAlert(SENT, 0.2), notification]);

  expect(inbox.listTransactions()).toMatchObject([{ walletId: 'bank', counterpartWalletId: 'mobile' }]);
});

test('a transfer between currencies pairs through its billed amount', () => {
  const wallets = [...TEST_WALLETS, buildTestWallet({ id: 'usd', currency: 'USD', last4: ['6021'] })];
  const alerts = [
    buildTestAlert('Transfer of USD 100.00 (EGP 5,000.00) was sent from your account 2046'),
    buildTestAlert('USD 100.00 was credited to your account 6021', 1),
  ];

  expect(replayTestAlerts(alerts, { wallets }).getTotals()).toEqual({ bank: -5000, usd: 100 });
});

test.each([
  ['a withdrawal', 'ATM withdrawal of EGP 900.00 with your card 7713', { bank: -900, cash_EGP: 900 }],
  ['a cash deposit', 'Cash deposit of EGP 900.00 at ATM to your account 2046', { bank: 900, cash_EGP: -900 }],
])('%s is neither spending nor income', (_name, text, expected) => {
  expect(replayTestAlerts([buildTestAlert(text)]).getTotals()).toEqual(expected);
});

test('sides that straddle the opening balances stay apart, so the later one still counts', () => {
  const wallets = TEST_WALLETS.map((wallet) => ({ ...wallet, openingBalanceAt: TEST_NOW + DAY_MS }));
  const alerts = [buildTestAlert(REPAYMENT_SENT), buildTestAlert(REPAYMENT_RECEIVED, 2 * DAY_MINUTES)];

  expect(replayTestAlerts(alerts, { wallets }).getTotals()).toEqual({ card: 900 });
});

describe('with both sides waiting', () => {
  const credit = buildTestAlert(RECEIVED, 1, 'VF-Cash');
  const alerts = [buildTestAlert(SENT), credit];

  test('each card shows the one movement', () => {
    const expected = {
      match: { kind: 'counterpart' },
      transaction: { walletId: 'bank', counterpartWalletId: 'mobile' },
    };

    expect(replayTestAlerts(alerts, { autoPost: false }).listReviews()).toMatchObject([expected, expected]);
  });

  test('accepting one side posts both', () => {
    const inbox = replayTestAlerts(alerts, { autoPost: false });

    inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(credit), now));

    expect(inbox.getTotals()).toEqual(BANK_TO_MOBILE);
  });
});
