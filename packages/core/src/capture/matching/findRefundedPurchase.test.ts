import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planUnlinkRefund } from '../review/planMatchCorrections';

const DAY_MINUTES = 24 * 60;
const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 600.00 at JUMIA. Ref 771204');
const IMPLICIT_REFUND = buildTestAlert('You received EGP 600.00 from JUMIA in your account 2046', 900);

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

  expect(lastRefund?.amountMinor).toBe(30_000);
  expect(lastRefund?.refundOfId).toBeUndefined();
});

test('a reversal that repeats the reference of its purchase is not a duplicate', () => {
  const reversal = buildTestAlert('Reversal of EGP 600.00 at JUMIA on your card 7713. Ref 771204', 1);

  expect(replayTestAlerts([PURCHASE, reversal]).getTotals()).toEqual({});
});

test('a refund with no known purchase reduces spending', () => {
  expect(replayTestAlerts([buildRefund(150, 0)]).getTotals()).toEqual({ spent: -150, bank: 150 });
});

test('income that repeats the amount and merchant of a purchase is a refund', () => {
  expect(replayTestAlerts([PURCHASE, IMPLICIT_REFUND]).getTotals()).toEqual({});
});

test('a refund is recognized while its purchase still waits', () => {
  const [review] = replayTestAlerts([PURCHASE, IMPLICIT_REFUND], { autoPost: false }).listReviews();

  expect(review?.match?.kind).toBe('refund');
});

test('unlinking makes an inferred refund income', () => {
  const inbox = replayTestAlerts([PURCHASE, IMPLICIT_REFUND]);

  inbox.commitPlan((data) => planUnlinkRefund(data, inbox.listTransactions()[0]!.id));

  expect(inbox.getTotals()).toEqual({ spent: 600, income: 600 });
});

describe('a reversed withdrawal takes the cash back', () => {
  const withdrawal = buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713');
  const reversal = buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713 has been reversed', 1);

  test('when the withdrawal arrives first', () => {
    expect(replayTestAlerts([withdrawal, reversal]).getTotals()).toEqual({});
  });

  test('when the reversal arrives first', () => {
    expect(replayTestAlerts([reversal, withdrawal]).getTotals()).toEqual({});
  });

  test('when the user accepts the reversal first', () => {
    const inbox = replayTestAlerts([withdrawal, reversal], { autoPost: false });

    inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(reversal), now));
    inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(withdrawal), now));

    expect(inbox.getTotals()).toEqual({});
  });
});

describe('a refund with the amount of an own movement', () => {
  const withdrawal = buildTestAlert('ATM withdrawal of EGP 200.00 with your card 7713', 60);
  const unnamedRefundText = 'A refund of EGP 200.00 was credited to your card 7713';

  test('does not reverse a withdrawal when it names a shop', () => {
    const alerts = [PURCHASE, withdrawal, buildRefund(200, 900)];

    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 400, bank: -600, cash_EGP: 200 });
  });

  test('does not reverse a withdrawal of a month earlier', () => {
    const alerts = [PURCHASE, withdrawal, buildTestAlert(unnamedRefundText, 30 * DAY_MINUTES)];

    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 400, bank: -600, cash_EGP: 200 });
  });

  test('does not reverse a transfer that the other wallet received', () => {
    const alerts = [
      PURCHASE,
      buildTestAlert('Transfer of EGP 200.00 was sent from your account 2046', 60),
      buildTestAlert('You received EGP 200.00 in your wallet', 61, 'VF-Cash'),
      buildTestAlert(unnamedRefundText, 900),
    ];

    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 400, bank: -600, mobile: 200 });
  });
});

test('a foreign refund that states no billed amount uses the rate learned from its purchase', () => {
  const alerts = [
    buildTestAlert('Your card 7713 was charged USD 10.00 (EGP 510.00) at STEAM'),
    buildTestAlert('A refund of USD 4.00 from STEAM was credited to your card 7713', 900),
  ];

  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 306, bank: -306 });
});
