import type { Alert } from '@safi/core/capture';
import { getHomeFigures, listOpenBills } from '@safi/core/home';
import {
  buildTestAlert,
  buildTestInstallmentPlan,
  buildTestRule,
  replayTestAlerts,
  type TestInbox,
} from '@safi/core/testing';
import { planNoticePayment } from '@safi/core/transactions';

import { listOfferedBills, planAnswerNotice } from './noticeBills';

const TODAY = '2027-01-15';
const buildNotice = (date: string, day = 0, sender = 'valU') =>
  buildTestAlert(`Your installment of EGP 840.00 is due on ${date}`, day * 24 * 60, sender);
const NOTICE = buildNotice('18/01/2027');
const buildCharge = (merchant: string) =>
  buildTestAlert(`Your card 7713 was charged EGP 840.00 at ${merchant}`, 3 * 24 * 60);
const listOffers = (inbox: TestInbox) => listOfferedBills(inbox.getData(), TODAY);

function answerNotice(status: 'accepted' | 'dismissed', laterAlerts: Alert[] = []) {
  const inbox = replayTestAlerts([NOTICE]);
  inbox.commitPlan(() => planAnswerNotice(listOffers(inbox)[0]!, status));
  inbox.receiveAlerts(laterAlerts);
  return inbox;
}

test.each([
  ['a buy-now-pay-later lender', NOTICE],
  ['a bank loan', buildTestAlert('Your personal loan installment of EGP 840.00 is due on 18/01/2027')],
])('the notice of %s is offered', (_name, alert) => {
  expect(listOffers(replayTestAlerts([alert]))).toMatchObject([{ amountMinor: 840_00, dueDate: '2027-01-18' }]);
});

test('two reminders of one payment are one offer', () => {
  expect(listOffers(replayTestAlerts([NOTICE, buildNotice('18/01/2027', 2)]))).toHaveLength(1);
});

test('a notice from an unconfirmed sender is not offered', () => {
  const alert = buildTestAlert('Your loan installment of EGP 840.00 is due on 18/01/2027', 0, 'QUIKLOAN');

  expect(listOffers(replayTestAlerts([alert]))).toEqual([]);
});

test('an offer is no bill', () => {
  expect(listOpenBills(replayTestAlerts([NOTICE]).getData(), TODAY)).toEqual([]);
});

test('a notice matches the installment plan with its amount and date', () => {
  const plan = buildTestInstallmentPlan({
    principalMinor: 2520_00,
    paymentCount: 3,
    startDate: '2027-01-20',
    anchorDay: 20,
  });

  expect(listOffers(replayTestAlerts([NOTICE], { installmentPlans: [plan] }))).toEqual([]);
});

test('a notice matches the rule with its amount and date', () => {
  const rule = buildTestRule({ name: 'Fridge', startDate: '2027-01-18', nextDate: '2027-01-18', anchorDay: 18 });
  const template = { ...rule.template, amountMinor: 840_00 };

  expect(listOffers(replayTestAlerts([NOTICE], { recurringRules: [{ ...rule, template }] }))).toEqual([]);
});

test('an accepted notice is set aside from safe-to-spend', () => {
  expect(getHomeFigures(answerNotice('accepted').getData(), TODAY).safeToSpend.unpaidBillsMinor).toBe(840_00);
});

test("an accepted lender's next notice is a bill with no question", () => {
  const data = answerNotice('accepted', [buildNotice('18/02/2027', 31)]).getData();

  expect(listOpenBills(data, '2027-02-15').map(({ dueDate }) => dueDate)).toEqual(['2027-01-18', '2027-02-18']);
});

test('a dismissed notice is not offered again', () => {
  expect(listOffers(answerNotice('dismissed', [buildNotice('18/01/2027', 2)]))).toEqual([]);
});

test("the lender's charge pays the bill", () => {
  expect(listOpenBills(answerNotice('accepted', [buildCharge('VALU')]).getData(), TODAY)).toEqual([]);
});

test("the lender's charge is not the day's ordinary spending", () => {
  const { dayProgress } = getHomeFigures(answerNotice('accepted', [buildCharge('VALU')]).getData(), '2027-01-18');

  expect(dayProgress).toMatchObject({ paidBillsMinor: 840_00, spentMinor: 0 });
});

test('a purchase of the same amount elsewhere does not pay the bill', () => {
  expect(listOpenBills(answerNotice('accepted', [buildCharge('CARREFOUR')]).getData(), TODAY)).toHaveLength(1);
});

test('a recorded payment of another amount pays the bill', () => {
  const inbox = replayTestAlerts([NOTICE]);
  const payment = { id: 'typed', walletId: 'bank', amountMinor: 900_00, date: TODAY, time: '11:00' };

  inbox.commitPlan((data, now) => planNoticePayment(data, listOffers(inbox)[0]!, payment, now));

  expect(listOpenBills(inbox.getData(), TODAY)).toEqual([]);
});

describe('notices with one lender, amount and date', () => {
  const buildOrderNotice = (shop: string, minute: number) =>
    buildTestAlert(`Your installment of EGP 840.00 for your order from ${shop} is due on 18/01/2027`, minute, 'valU');
  const ORDER_NOTICES = [buildOrderNotice('NAMSHI', 0), buildOrderNotice('DECATHLON', 60)];
  const listShops = (inbox: TestInbox) => listOffers(inbox).map(({ merchant }) => merchant);

  test('are one offer for each shop', () => {
    expect(listShops(replayTestAlerts(ORDER_NOTICES))).toEqual(['Namshi', 'Decathlon']);
  });

  test.each([
    ['repeats a shop', buildOrderNotice('Namshi', 24 * 60)],
    ['names no shop', buildNotice('18/01/2027', 1)],
  ])('gain no offer from a reminder that %s', (_name, reminder) => {
    expect(listOffers(replayTestAlerts([...ORDER_NOTICES, reminder]))).toHaveLength(2);
  });

  test('keep an answer that was given before the second arrived', () => {
    const inbox = replayTestAlerts(ORDER_NOTICES.slice(0, 1));
    inbox.commitPlan(() => planAnswerNotice(listOffers(inbox)[0]!, 'dismissed'));

    inbox.receiveAlerts(ORDER_NOTICES.slice(1));

    expect(listShops(inbox)).toEqual(['Decathlon']);
  });

  test.each([
    ['Decathlon bike', 'Namshi'],
    ['Shoes', 'Decathlon'],
  ])('leave one offer beside the plan "%s"', (name, expectedShop) => {
    const schedule = { principalMinor: 2520_00, paymentCount: 3, startDate: '2027-01-20', anchorDay: 20 };
    const installmentPlans = [buildTestInstallmentPlan({ ...schedule, name })];

    expect(listShops(replayTestAlerts(ORDER_NOTICES, { installmentPlans }))).toEqual([expectedShop]);
  });
});
