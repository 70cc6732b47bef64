import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_WALLETS, type TestInbox } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import type { CaptureEdits } from '../posting/captureEdits';
import { planAcceptCapture } from '../review/planAcceptCapture';

const MONTH_MINUTES = 30 * 24 * 60;
const CARD_TEXT = buildCardText(0);
const ACCOUNT_TEXT = buildTestAlert('EGP 900.00 was debited from your account 2046 for your credit card payment', -5);
const SECOND_CARD = buildTestWallet({ id: 'amex', name: 'Amex', type: 'card', last4: ['1009'] });
const REPAID = { bank: -900, card: 900 };

function buildCardText(month: number) {
  return buildTestAlert('We received your payment of EGP 900.00 to your credit card 5590', month * MONTH_MINUTES);
}

function buildSavingsNotice(balance: number, minute: number) {
  return buildTestAlert(`The available balance of your account 3308 is EGP ${balance}.00`, minute, 'NBE');
}

function answerSource(inbox: TestInbox, edits: CaptureEdits) {
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(CARD_TEXT), now, edits));
  return inbox;
}

describe("with only the card's text, the source", () => {
  test.each([
    ['before', [buildSavingsNotice(5000, -60), buildSavingsNotice(4100, 60), CARD_TEXT]],
    ['after', [buildSavingsNotice(5000, -60), CARD_TEXT, buildSavingsNotice(4100, 60)]],
  ])('is the account whose gap fits, shown %s it', (_order, alerts) => {
    expect(replayTestAlerts(alerts).listTransactions()).toMatchObject([{ counterpartWalletId: 'savings' }]);
  });

  test('is the only account', () => {
    const wallets = TEST_WALLETS.filter(({ id }) => id !== 'savings');

    expect(replayTestAlerts([CARD_TEXT], { wallets }).getTotals()).toEqual(REPAID);
  });

  test('is a question with two accounts', () => {
    expect(replayTestAlerts([CARD_TEXT]).listReviews()).toMatchObject([{ question: { kind: 'repayment' } }]);
  });

  test('is remembered for earlier and later repayments', () => {
    const inbox = answerSource(replayTestAlerts([buildCardText(-3), CARD_TEXT]), { counterpartWalletId: 'bank' });

    inbox.receiveAlerts([buildCardText(1)]);

    expect(inbox.getTotals()).toEqual({ bank: -2700, card: 2700 });
  });

  test('is remembered as untracked', () => {
    const inbox = answerSource(replayTestAlerts([CARD_TEXT]), { isOwnTransfer: true });

    inbox.receiveAlerts([buildCardText(1)]);

    expect(inbox.getTotals()).toEqual({ card: 1800 });
  });

  test('moves from the remembered account to the one whose gap fits', () => {
    const inbox = answerSource(replayTestAlerts([CARD_TEXT]), { counterpartWalletId: 'bank' });

    inbox.receiveAlerts([
      buildSavingsNotice(5000, MONTH_MINUTES - 60),
      buildCardText(1),
      buildSavingsNotice(4100, MONTH_MINUTES + 60),
    ]);

    expect(inbox.listTransactions()[0]).toMatchObject({ counterpartWalletId: 'savings' });
  });

  test('moves from the remembered account to the one that sends a text', () => {
    const inbox = answerSource(replayTestAlerts([CARD_TEXT]), { counterpartWalletId: 'savings' });

    inbox.receiveAlerts([buildCardText(1), buildTestAlert(ACCOUNT_TEXT.text, MONTH_MINUTES + 60)]);

    expect(inbox.getTotals()).toEqual({ savings: -900, bank: -900, card: 1800 });
  });
});

describe("with only the account's text, the card", () => {
  test('is the only one', () => {
    expect(replayTestAlerts([ACCOUNT_TEXT]).getTotals()).toEqual(REPAID);
  });

  test('is untracked when the text has other digits', () => {
    const text = buildTestAlert(
      'Your account 2046 was debited EGP 900.00 for the payment of your credit card ending 1009',
    );

    expect(replayTestAlerts([text]).getTotals()).toEqual({ bank: -900 });
  });

  test('is the one whose issuer is the payee', () => {
    const text = buildTestAlert('You paid EGP 900.00 to AMEX by Direct Debit from your account 2046');

    expect(replayTestAlerts([text], { wallets: [...TEST_WALLETS, SECOND_CARD] }).getTotals()).toEqual({
      bank: -900,
      amex: 900,
    });
  });
});

test.each([
  ['account', [ACCOUNT_TEXT, CARD_TEXT]],
  ['card', [CARD_TEXT, ACCOUNT_TEXT]],
])("two texts answer each other's question when the %s's comes first", (_side, alerts) => {
  expect(replayTestAlerts(alerts, { wallets: [...TEST_WALLETS, SECOND_CARD] }).getTotals()).toEqual(REPAID);
});

test("a transfer in the user's name that fills another wallet's gap is not spending", () => {
  const transfer = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046 to MONA ADEL');

  const inbox = replayTestAlerts([buildSavingsNotice(5000, -60), transfer, buildSavingsNotice(5900, 60)]);

  expect(inbox.getTotals()).toEqual({ bank: -900, savings: 5900 });
});

describe('the only account', () => {
  const wallets = TEST_WALLETS.filter(({ id }) => id !== 'bank');

  test.each([
    ['before', [buildSavingsNotice(5000, -60), buildSavingsNotice(5000, 3000), CARD_TEXT]],
    ['after', [buildSavingsNotice(5000, -60), CARD_TEXT, buildSavingsNotice(5000, 3000)]],
  ])('is not the source of a repayment when its unchanged balance is shown %s it', (_order, alerts) => {
    const inbox = replayTestAlerts(alerts, { wallets });

    expect(inbox.listTransactions().map(({ counterpartWalletId }) => counterpartWalletId)).toEqual([undefined]);
  });

  test('stays the source while its bank can still book the repayment', () => {
    const inbox = replayTestAlerts([buildSavingsNotice(5000, -60), CARD_TEXT, buildSavingsNotice(5000, 60)], {
      wallets,
    });

    expect(inbox.listTransactions()).toMatchObject([{ counterpartWalletId: 'savings' }]);
  });
});
