import { getSafeToSpend } from '@safi/core/budgets';
import { DAY_MS } from '@safi/core/calendar';
import type { Alert } from '@safi/core/capture';
import { getHomeFigures, getWidgetTimeline, listDayForecasts, listOpenBills } from '@safi/core/home';
import { findWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestBudget,
  buildTestWallet,
  replayTestAlerts,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';
import { planCardPayment } from '@safi/core/transactions';
import { getBalanceStatus, inferCreditLimit, planCorrectBalance } from '@safi/core/wallets';

import { findCardBill, listUnpaidCardBills } from './cardBill';
import { getCardCycle } from './cardCycle';
import { getNextCardBill } from './nextCardBill';

/** Day 0 is 15 January. */
const buildText = (day: number, text: string) => buildTestAlert(text, day * 24 * 60);
const buildStatement = (day: number, total: number, dueDate: string) =>
  buildText(
    day,
    `Your credit card 5590 statement is ready. Total due EGP ${total}.00, minimum due EGP 250.00, due date ${dueDate}.`,
  );
const buildPurchase = (day: number, amount: number) =>
  buildText(day, `Your credit card 5590 was charged EGP ${amount}.00 at ZARA.`);
const buildCardSide = (day: number, amount: number) =>
  buildText(day, `Thank you for your payment of EGP ${amount}.00 to your credit card 5590.`);
const buildAccountSide = (day: number, amount: number) =>
  buildText(day, `Your account 2046 was debited EGP ${amount}.00 for the payment of your credit card ending 5590`);
const STATEMENT = buildStatement(0, 5000, '09/02/2027');
const REMINDER = buildText(22, 'Reminder: your credit card 5590 payment of EGP 5000.00 is due on 09/02/2027.');

const BANK = buildTestWallet({ id: 'bank', last4: ['2046'], senderPatterns: ['CIB'] });
const CARD = buildTestWallet({
  id: 'card',
  name: 'Visa',
  type: 'card',
  last4: ['5590'],
  senderPatterns: ['CIB'],
  openingBalanceMinor: undefined,
});

const replayTexts = (alerts: Alert[], card: Partial<Wallet> = {}) =>
  replayTestAlerts(alerts, { wallets: [BANK, { ...CARD, ...card }], budgets: [buildTestBudget()] });
const getCard = (inbox: TestInbox) => findWallet(inbox.getData(), 'card')!;
const findBill = (inbox: TestInbox, today = '2027-02-07') => findCardBill(inbox.getData(), getCard(inbox), today);

describe('a statement text', () => {
  test('gives the total, the minimum and the dates', () => {
    expect(findBill(replayTexts([STATEMENT]))).toMatchObject({
      totalMinor: 5000_00,
      minimumMinor: 250_00,
      statementDate: '2027-01-15',
      dueDate: '2027-02-09',
      nextStatementDate: '2027-02-15',
    });
  });

  test('teaches the statement day and the due day', () => {
    const inbox = replayTexts([STATEMENT]);

    expect(getCardCycle(inbox.getData(), getCard(inbox))).toEqual({ statementDay: 15, dueDay: 9 });
  });

  test('replaces the unpaid bill before it', () => {
    const data = replayTexts([STATEMENT, buildStatement(31, 7200, '09/03/2027')]).getData();

    expect(listOpenBills(data, '2027-02-16')).toMatchObject([{ amountMinor: 7200_00, dueDate: '2027-03-09' }]);
  });

  test('is not replaced by an older one that is pasted later', () => {
    const paste = { ...buildStatement(3, 900, '09/01/2027'), channel: 'share' as const };

    expect(findBill(replayTexts([STATEMENT, paste]))?.totalMinor).toBe(5000_00);
  });

  test('gives the debt of a card with no limit, with later purchases', () => {
    expect(replayTexts([STATEMENT, buildPurchase(2, 300)]).getTotals().card).toBe(-5300);
  });

  test('puts later purchases on the next bill', () => {
    const inbox = replayTexts([buildPurchase(-1, 80), STATEMENT, buildPurchase(2, 300), buildCardSide(3, 1000)]);

    expect(getNextCardBill(inbox.getData(), findBill(inbox)!).totalMinor).toBe(300_00);
  });
});

describe('a reminder', () => {
  test('keeps the purchases since the statement in the debt', () => {
    expect(replayTexts([STATEMENT, buildPurchase(2, 300), REMINDER]).getTotals().card).toBe(-5300);
  });

  test('does not reopen a paid bill', () => {
    expect(findBill(replayTexts([STATEMENT, buildCardSide(5, 5000), REMINDER]))?.remainingMinor).toBe(0);
  });

  test('alone gives a bill with no statement date', () => {
    expect(findBill(replayTexts([REMINDER]))).toMatchObject({
      totalMinor: 5000_00,
      dueDate: '2027-02-09',
      statementDate: undefined,
    });
  });
});

describe('a repayment', () => {
  const SIDES: [string, Alert[]][] = [
    ["the card's text", [buildCardSide(5, 2000)]],
    ["the account's text", [buildAccountSide(5, 2000)]],
    ["the account's text, then the card's", [buildAccountSide(5, 2000), buildCardSide(6, 2000)]],
    ["the card's text, then the account's", [buildCardSide(5, 2000), buildAccountSide(5.01, 2000)]],
  ];
  const recordPayment = (inbox: TestInbox) => {
    const payment = { id: 'typed', walletId: 'bank', amountMinor: 2000_00, date: '2027-01-20', time: '11:50' };
    inbox.commitPlan((data, now) => planCardPayment(data, getCard(inbox), payment, now), TEST_NOW + 5 * DAY_MS);
  };

  test.each(SIDES)('from %s lowers the bill once', (_name, alerts) => {
    expect(findBill(replayTexts([STATEMENT, ...alerts]))?.remainingMinor).toBe(3000_00);
  });

  test.each(SIDES)('from %s is one transfer', (_name, alerts) => {
    expect(replayTexts([STATEMENT, ...alerts]).getTotals()).toEqual({ bank: -2000, card: -3000 });
  });

  test.each(SIDES)('from %s counts while it waits in Review', (_name, alerts) => {
    const inbox = replayTestAlerts([STATEMENT, ...alerts], { wallets: [BANK, CARD], autoPost: false });

    expect(findBill(inbox)?.remainingMinor).toBe(3000_00);
  });

  test.each(SIDES)('that the user recorded is not repeated by %s', (_name, alerts) => {
    const inbox = replayTexts([STATEMENT]);
    recordPayment(inbox);

    inbox.receiveAlerts(alerts);

    expect(inbox.getTotals()).toEqual({ bank: -2000, card: -3000 });
    expect(inbox.listReviews()).toEqual([]);
  });

  test('of less than the minimum leaves the rest of the minimum', () => {
    expect(findBill(replayTexts([STATEMENT, buildCardSide(5, 100)]))?.remainingMinimumMinor).toBe(150_00);
  });

  test('in two parts removes the bill from the open bills', () => {
    const data = replayTexts([STATEMENT, buildCardSide(5, 2000), buildCardSide(20, 3000)]).getData();

    expect(listOpenBills(data, '2027-02-07')).toEqual([]);
  });

  test('from before the statement does not count', () => {
    expect(findBill(replayTexts([buildCardSide(-2, 2000), STATEMENT]))?.paidMinor).toBe(0);
  });

  test('is not what a refund is', () => {
    const refund = buildText(4, 'A refund of EGP 400.00 from ZARA was credited to your credit card 5590.');

    expect(findBill(replayTexts([STATEMENT, refund]))?.paidMinor).toBe(0);
  });

  test('with no text follows from a corrected debt', () => {
    const inbox = replayTexts([STATEMENT]);

    inbox.commitPlan(
      (data, now) => planCorrectBalance(data, { walletId: 'card', balanceMinor: 0 }, now),
      TEST_NOW + DAY_MS,
    );

    expect(findBill(inbox)?.remainingMinor).toBe(0);
  });
});

describe('typed days', () => {
  const TYPED = { statementDay: 31, dueDay: 24, openingBalanceMinor: 0, cardKind: 'credit' } as const;

  test('estimate the bill from the debt on the statement day', () => {
    const inbox = replayTexts([buildPurchase(40, 700), buildPurchase(46, 90)], TYPED);

    expect(findBill(inbox, '2027-03-05')).toMatchObject({
      totalMinor: 700_00,
      statementDate: '2027-02-28',
      dueDate: '2027-03-24',
      isEstimate: true,
    });
  });

  test("yield to the bank's statement", () => {
    const inbox = replayTexts([buildPurchase(2, 700), buildStatement(18, 715, '25/02/2027')], TYPED);

    expect(findBill(inbox)).toMatchObject({ totalMinor: 715_00, dueDate: '2027-02-25', isEstimate: false });
  });

  test('give no bill while the debt is unknown', () => {
    expect(
      findBill(replayTexts([buildPurchase(2, 700)], { ...TYPED, openingBalanceMinor: undefined })),
    ).toBeUndefined();
  });
});

describe('the limit', () => {
  const PURCHASE = buildText(2, 'Your credit card 5590 was charged EGP 300.00 at ZARA. Available limit EGP 37,500.00');
  const LIMIT_TEXT = buildText(
    1,
    'The credit limit of your credit card 5590 is EGP 40,000.00. Available limit EGP 37,800.00',
  );
  const getStatus = (inbox: TestInbox) => getBalanceStatus(inbox.getData(), getCard(inbox), TEST_NOW + 3 * DAY_MS);

  test('is asked for, with no debt shown, while no text states it', () => {
    expect(getStatus(replayTexts([PURCHASE]))).toMatchObject({ balanceMinor: undefined, credit: { needsLimit: true } });
  });

  test('from one text serves the texts that state none', () => {
    expect(getStatus(replayTexts([LIMIT_TEXT, PURCHASE]))).toMatchObject({
      balanceMinor: -2500_00,
      credit: { limitMinor: 40_000_00, needsLimit: false },
    });
  });
});

describe('an unpaid bill', () => {
  const TODAY = '2027-02-07';
  const data = replayTexts([STATEMENT]).getData();
  const EXPECTED_BILL = { kind: 'card', name: 'Visa', amountMinor: 5000_00 };

  test('is due on Home', () => {
    expect(getHomeFigures(data, TODAY).dueBills).toMatchObject([EXPECTED_BILL]);
  });

  test("is in the brief's forecast", () => {
    expect(listDayForecasts(data, TODAY, 1)[0]?.dueBills).toMatchObject([EXPECTED_BILL]);
  });

  test('is in the widgets', () => {
    expect(getWidgetTimeline(data, TODAY).entries[0]?.cardBill).toMatchObject(EXPECTED_BILL);
  });

  test('is not set aside from safe-to-spend', () => {
    expect(getSafeToSpend(data, TODAY, listOpenBills(data, TODAY)).unpaidBillsMinor).toBe(0);
  });
});

test.each([
  [200, 1],
  [250, 0],
])('a repayment of %i against a minimum of 250 leaves %i overdue bills', (amount, expectedCount) => {
  const data = replayTexts([STATEMENT, buildAccountSide(3, amount)]).getData();

  expect(listUnpaidCardBills(data, '2027-02-10')).toHaveLength(expectedCount);
});

describe('inferCreditLimit', () => {
  const buildCharge = (day: number, available: number) =>
    buildText(day, `Your credit card 5590 was charged EGP 120.00 at ZARA. Available limit EGP ${available}.00`);
  const FIRST_CYCLE = [STATEMENT, buildCharge(3, 24_880)];
  const SECOND_STATEMENT = buildStatement(31, 5120, '09/03/2027');

  function inferFromTexts(alerts: Alert[]) {
    const inbox = replayTexts(alerts);
    return inferCreditLimit(inbox.getData(), getCard(inbox));
  }

  test('returns the debt plus the available credit when two statements agree', () => {
    expect(inferFromTexts([...FIRST_CYCLE, SECOND_STATEMENT, buildCharge(34, 24_760)])).toBe(30_000_00);
  });

  test('returns undefined when the statements disagree', () => {
    expect(inferFromTexts([...FIRST_CYCLE, SECOND_STATEMENT, buildCharge(34, 23_760)])).toBeUndefined();
  });

  test('returns undefined after one statement', () => {
    expect(inferFromTexts(FIRST_CYCLE)).toBeUndefined();
  });
});
