import { planRate } from '@safi/core/ledger';
import { buildTestAlert, buildTestWallet, createTestInbox, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

// The profile's name is "Mona Adel".
const DAY_MINUTES = 24 * 60;
const WALLETS = [
  ...TEST_WALLETS,
  buildTestWallet({ id: 'usd', currency: 'USD', last4: ['6021'] }),
  buildTestWallet({ id: 'storeCard', name: 'Carrefour card', type: 'card', last4: ['8812'] }),
];
const TOP_UP = buildTestAlert('Wallet top-up of EGP 900.00 with card 7713', 1, 'VF-Cash');
const UNNAMED_CREDIT = buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash');

function buildTransfer(payee: string) {
  return buildTestAlert(`Transfer of EGP 900.00 was sent from your account 2046 to ${payee}`);
}

function buildPurchase(merchant: string) {
  return buildTestAlert(`Your card 7713 was charged EGP 900.00 at ${merchant}`);
}

function buildCredit(payer: string) {
  return buildTestAlert(`You received EGP 900.00 from ${payer}`, 1, 'VF-Cash');
}

function buildCardCredit(minute: number, last4 = '5590') {
  return buildTestAlert(`We received your payment of EGP 900.00 to your credit card ${last4}`, minute);
}

function createInboxWithRate() {
  const inbox = createTestInbox({ wallets: WALLETS });
  const rate = { asset: 'USD', currency: 'EGP', price: '50', date: '2020-01-01', source: 'alert' } as const;
  inbox.commitPlan((data) => [planRate(data.ledger.id, rate)]);
  return inbox;
}

describe.each([
  ["a sibling whose name has the user's consonants", buildTransfer('MENNA ADEL'), UNNAMED_CREDIT],
  ["a child whose name contains the user's", buildTransfer('OMAR MONA ADEL'), UNNAMED_CREDIT],
  [
    "a relative with the user's initial, days before a repayment",
    buildTransfer('M ADEL'),
    buildCardCredit(DAY_MINUTES),
  ],
  ['two people whose names have the same consonants', buildTransfer('MAHMOUD HUSSEIN'), buildCredit('MOHAMED HASSAN')],
  ['a friend on both sides', buildTransfer('KARIM AZIZ'), buildCredit('KARIM AZIZ')],
  ['a third party paid a minute before a repayment', buildTransfer('KARIM AZIZ'), buildCardCredit(1)],
  ['two people with one reference', buildTransfer('KARIM AZIZ. Ref FLAT101'), buildCredit('SARA NABIL. Ref FLAT101')],
  [
    "a friend's slightly smaller credit to the named account",
    buildTransfer('account 3308'),
    buildTestAlert('You received EGP 890.00 from KARIM AZIZ in your account 3308', 1, 'NBE'),
  ],
  [
    'a credit far from the exchange rate',
    buildTransfer('account 6021'),
    buildTestAlert('USD 2,400.00 was credited to your account 6021', 6),
  ],
  ['a foreign purchase with the funding card', buildTestAlert('Purchase of USD 12.99 with your card 7713'), TOP_UP],
  ['a known shop paid with the funding card', buildPurchase('CARREFOUR'), TOP_UP],
  ["a shop whose name contains the card's", buildPurchase('TLS VISA CENTER'), buildCardCredit(4 * DAY_MINUTES)],
  ['the shop that brands the card', buildPurchase('CARREFOUR'), buildCardCredit(DAY_MINUTES, '8812')],
  ["a customer of the card's bank", buildTransfer('KARIM AZIZ CIB'), buildCardCredit(4 * DAY_MINUTES)],
  ["a loan of the card's bank", buildTransfer('CIB LOAN INSTALLMENT'), buildCardCredit(DAY_MINUTES)],
])('%s', (_name, debit, credit) => {
  test.each([
    ['debit', [debit, credit]],
    ['credit', [credit, debit]],
  ])('does not pair when the %s arrives first', (_side, alerts) => {
    const inbox = createInboxWithRate();

    inbox.receiveAlerts(alerts);

    expect(inbox.listTransactions().length + inbox.listReviews().length).toBe(2);
  });
});

test.each([
  ["the user's initial", 'M ADEL'],
  ["the user's family name first", 'ADEL MONA'],
  ["the user's name with a title", 'MISS MONA ADEL'],
])('an instant transfer to %s pairs', (_name, payee) => {
  expect(replayTestAlerts([buildTransfer(payee), UNNAMED_CREDIT]).getTotals()).toEqual({ bank: -900, mobile: 900 });
});

test("a prepaid card's top-up pairs with a charge that adds words to its name", () => {
  const prepaidCard = buildTestWallet({ id: 'prepaid', name: 'Telda', type: 'card', senderPatterns: ['Telda'] });
  const alerts = [
    buildPurchase('TELDA APP LOAD'),
    buildTestAlert('Wallet top-up of EGP 900.00 was successful. Your balance is EGP 900.00', 1, 'Telda'),
  ];

  const inbox = replayTestAlerts(alerts, { wallets: [...TEST_WALLETS, prepaidCard] });

  expect(inbox.getTotals()).toEqual({ bank: -900, prepaid: 900 });
});

test('an exchange near the known rate pairs', () => {
  const inbox = createInboxWithRate();

  inbox.receiveAlerts([
    buildTransfer('account 6021'),
    buildTestAlert('USD 17.00 was credited to your account 6021', 1),
  ]);

  expect(inbox.getTotals()).toEqual({ bank: -900, usd: 17 });
});

test("a transfer with the card's digits replaces the earlier repayment of an unnamed card", () => {
  const alerts = [
    buildTestAlert('EGP 900.00 was debited from your account 2046 for your credit card payment'),
    buildCardCredit(4 * DAY_MINUTES),
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 3308 to card 5590', 4 * DAY_MINUTES + 1, 'NBE'),
  ];

  const joinedTransfers = replayTestAlerts(alerts)
    .listTransactions()
    .filter(({ matchedCaptureIds }) => matchedCaptureIds);

  expect(joinedTransfers).toMatchObject([{ walletId: 'savings', counterpartWalletId: 'card' }]);
});
