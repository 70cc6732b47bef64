import { buildTestAlert, replayTestAlerts } from '../../testing/testInbox';
import { planUnlinkRefund } from '../index';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 600.00 at JUMIA. Ref 771204');
const UNWORDED_REFUND = buildTestAlert('You received EGP 600.00 from JUMIA in your account 2046', 900);

function buildRefund(amount: number, minute: number) {
  return buildTestAlert(`A refund of EGP ${amount} from JUMIA was credited to your card 7713`, minute);
}

test.each([
  ['after', [PURCHASE, buildRefund(150, 900)]],
  ['before', [buildRefund(150, 900), PURCHASE]],
])('a partial refund filed %s its purchase links to it', (_name, alerts) => {
  const [refund, purchase] = replayTestAlerts(alerts).listTransactions();

  expect(refund).toMatchObject({ isRefund: true, refundOfId: purchase?.id, categoryId: purchase?.categoryId });
});

test('linked refunds never exceed their purchase', () => {
  const [lastRefund] = replayTestAlerts([PURCHASE, buildRefund(400, 900), buildRefund(300, 1800)]).listTransactions();

  expect([lastRefund?.amountMinor, lastRefund?.refundOfId]).toEqual([30_000, undefined]);
});

test('a reversal that repeats the reference of its purchase is not a duplicate', () => {
  const reversal = buildTestAlert('Reversal of EGP 600.00 at JUMIA on your card 7713. Ref 771204', 1);

  expect(replayTestAlerts([PURCHASE, reversal]).getTotals()).toEqual({});
});

test('a refund with no known purchase reduces spending', () => {
  expect(replayTestAlerts([buildRefund(150, 0)]).getTotals()).toEqual({ spent: -150, bank: 150 });
});

test('income that repeats the amount and merchant of a purchase is a refund', () => {
  expect(replayTestAlerts([PURCHASE, UNWORDED_REFUND]).getTotals()).toEqual({});
});

test('a refund is recognized while its purchase still waits', () => {
  const [review] = replayTestAlerts([PURCHASE, UNWORDED_REFUND], { autoPost: false }).listReviews();

  expect(review?.match?.kind).toBe('refund');
});

test('unlinking makes an inferred refund income', () => {
  const inbox = replayTestAlerts([PURCHASE, UNWORDED_REFUND]);

  inbox.commitPlan((data) => planUnlinkRefund(data, inbox.listTransactions()[0]!.id));

  expect(inbox.getTotals()).toEqual({ spent: 600, income: 600 });
});

test('a reversed withdrawal takes the cash back', () => {
  const alerts = [
    buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713'),
    buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713 has been reversed', 1),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({});
});

test('a foreign refund that states no billed amount uses the rate learned from its purchase', () => {
  const alerts = [
    buildTestAlert('Your card 7713 was charged USD 10.00 (EGP 510.00) at STEAM'),
    buildTestAlert('A refund of USD 4.00 from STEAM was credited to your card 7713', 900),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 306, bank: -306 });
});
