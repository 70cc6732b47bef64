import { buildTestAlert, buildTestWallet, createTestInbox, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { planAutoPost, planIngestAlerts } from '../intake/planIngestAlerts';

const DAY_MINUTES = 24 * 60;
const FIRST = buildPurchase(40, 5000, 0);

function buildPurchase(amount: number, balance: number, minute: number, last4 = '7713') {
  return buildTestAlert(
    `Your debit card ${last4} was charged EGP ${amount}.00 at GOURMET. Available balance EGP ${balance}.00`,
    minute,
  );
}

function buildUnsureEntry(amount: number, balance: number | undefined, minute: number) {
  const text = `EGP ${amount}.00 Fawran entry, account 2046, on 15/01/2027`;
  return buildTestAlert(balance === undefined ? text : `${text}. Balance EGP ${balance}.00`, minute);
}

function replayInBothOrders(alerts: Alert[]) {
  return [
    ['in order', () => replayTestAlerts(alerts)],
    ['in reverse', () => replayTestAlerts([...alerts].reverse())],
  ] as const;
}

test.each([
  [4900, true],
  [4700, false],
])('a purchase of 100 that leaves %i is confirmed: %s', (balance, isBalanceConfirmed) => {
  const inbox = replayTestAlerts([FIRST, buildPurchase(100, balance, 60)], { autoPost: false });

  expect(inbox.listReviews()[0]).toMatchObject({ isBalanceConfirmed });
});

describe('direction', () => {
  test.each(replayInBothOrders([FIRST, buildUnsureEntry(300, 4700, 60)]))(
    'a falling balance makes a debit, %s',
    (_order, replayAlerts) => {
      expect(replayAlerts().getTotals()).toEqual({ spent: 340, bank: 4700 });
    },
  );

  test.each(replayInBothOrders([FIRST, buildUnsureEntry(300, 5300, 60)]))(
    'a rising balance makes a credit, %s',
    (_order, replayAlerts) => {
      expect(replayAlerts().getTotals()).toEqual({ spent: 40, income: 300, bank: 5300 });
    },
  );

  test('the balance outranks the wording', () => {
    expect(replayTestAlerts([FIRST, buildPurchase(300, 5300, 60)]).getTotals().income).toBe(300);
  });

  test('the wording holds again once the missing text arrives', () => {
    const credit = buildTestAlert('EGP 600.00 was credited to your account 2046. Available balance EGP 5600.00', 30);

    const inbox = replayTestAlerts([FIRST, buildPurchase(300, 5300, 60), credit]);

    expect(inbox.getTotals()).toEqual({ spent: 340, income: 600, bank: 5300 });
  });

  describe('of a format that states no balance', () => {
    const firstCredit = [FIRST, buildUnsureEntry(300, undefined, 10), buildPurchase(10, 5290, 20)];
    const unconfirmed = buildUnsureEntry(70, undefined, 50);

    test('is not taught by one text', () => {
      expect(replayTestAlerts([...firstCredit, unconfirmed]).listReviews()).toHaveLength(1);
    });

    test('is taught by two texts', () => {
      const secondCredit = [buildUnsureEntry(200, undefined, 30), buildPurchase(20, 5470, 40)];

      expect(replayTestAlerts([...firstCredit, ...secondCredit, unconfirmed]).getTotals().income).toBe(570);
    });

    test('is not taught once the balances showed both', () => {
      const secondCredit = [buildUnsureEntry(200, undefined, 30), buildPurchase(20, 5470, 35)];
      const debit = [buildUnsureEntry(400, undefined, 40), buildPurchase(35, 5035, 45)];

      expect(replayTestAlerts([...firstCredit, ...secondCredit, ...debit, unconfirmed]).listReviews()).toHaveLength(1);
    });
  });
});

describe('a second text of the same amount', () => {
  test('is the same payment while the balance is unchanged, also days later', () => {
    const alerts = [FIRST, buildPurchase(100, 4900, 60), buildPurchase(40, 5000, 9 * DAY_MINUTES)];

    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 140, bank: 4900 });
  });

  test('is a second payment when the balance falls again', () => {
    expect(replayTestAlerts([FIRST, buildPurchase(40, 4960, 0.5)]).getTotals().spent).toBe(80);
  });

  const credit = buildTestAlert('EGP 40.00 was credited to your account 2046', 30);

  test('stays a second payment when its own copy has the balance of the first', () => {
    const inbox = createTestInbox();
    const alerts = [FIRST, credit, buildPurchase(40, 5000, 60), buildPurchase(40, 5000, 300)];

    inbox.commitPlan((data, now) => planIngestAlerts(data, alerts, now).changes);

    expect(inbox.getTotals().spent).toBe(80);
  });

  test.each([
    ['before', [FIRST, credit, buildPurchase(40, 5000, 60)]],
    ['after', [FIRST, buildPurchase(40, 5000, 60), credit]],
  ])('is a second payment when a credit, filed %s it, restored the balance in between', (_order, alerts) => {
    expect(replayTestAlerts(alerts).getTotals().spent).toBe(80);
  });
});

describe('unknown digits', () => {
  test.each(replayInBothOrders([FIRST, buildPurchase(100, 4900, 60, '6204')]))(
    'join the wallet whose balance they continue, %s',
    (_order, replayAlerts) => {
      expect(
        replayAlerts()
          .getData()
          .wallets.find(({ id }) => id === 'bank')?.last4,
      ).toContain('6204');
    },
  );

  test("continue the user's starting balance", () => {
    const wallets = [buildTestWallet({ last4: ['2046'], senderPatterns: ['CIB'], openingBalanceMinor: 8000_00 })];

    expect(replayTestAlerts([buildPurchase(100, 7900, 0, '6204')], { wallets }).getTotals()).toEqual({
      spent: 100,
      bank: 7900,
    });
  });

  test('join the wallet whose gap they fill', () => {
    const purchase = buildTestAlert('Your card 6204 was charged EGP 75.00 at UBER', 30);

    expect(replayTestAlerts([FIRST, purchase, buildPurchase(25, 4900, 60)]).getTotals().spent).toBe(140);
  });

  test('with another balance are a question', () => {
    expect(replayTestAlerts([FIRST, buildPurchase(100, 720, 60, '6204')]).listReviews()).toMatchObject([
      { question: { kind: 'unknownLast4' } },
    ]);
  });

  test('of a credit card are not proposed under the account', () => {
    const [review] = replayTestAlerts([
      buildTestAlert('Your credit card 6204 was charged EGP 75.00 at UBER'),
    ]).listReviews();

    expect(review?.question).toMatchObject({ likelyWallet: undefined });
  });
});

describe('the wallet of a text that does not post', () => {
  test('is stored on a waiting text', () => {
    expect(replayTestAlerts([FIRST], { autoPost: false }).getTotals()).toEqual({ bank: 5000 });
  });

  test('is stored on a balance notice once the wallet exists', () => {
    const inbox = createTestInbox({ wallets: [] });
    inbox.receiveAlerts([buildTestAlert('The available balance of your account 2046 is EGP 5,000.00')]);
    inbox.commitPlan(() => TEST_WALLETS.map((record) => ({ collection: 'wallets', record })));

    inbox.commitPlan(planAutoPost);

    expect(inbox.getTotals()).toEqual({ bank: 5000 });
  });
});

test("a payment with no digits goes to the account when the card's balances exclude it", () => {
  const wallets = [
    buildTestWallet({ id: 'bank', type: 'bank', last4: ['2046'], senderPatterns: ['CIB'] }),
    buildTestWallet({ id: 'card', type: 'card', last4: ['5590'], senderPatterns: ['CIB'] }),
  ];
  const alerts = [
    buildTestAlert('Your credit card 5590 was charged EGP 100.00 at UBER. Available limit EGP 9,900.00', -60, 'CIB'),
    buildTestAlert('You paid EGP 340.00 to CITY WATER', 0, 'CIB'),
    buildTestAlert('Your credit card 5590 was charged EGP 200.00 at ZARA. Available limit EGP 9,700.00', 60, 'CIB'),
  ];

  expect(replayTestAlerts(alerts, { wallets }).listTransactions()).toContainEqual(
    expect.objectContaining({ amountMinor: 340_00, walletId: 'bank' }),
  );
});
