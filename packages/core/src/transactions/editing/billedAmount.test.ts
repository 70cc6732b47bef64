import { buildTestAlert, buildTestTransaction, createTestInbox } from '@safi/core/testing';

import { planEditTransaction } from './planEditTransaction';

function createBilledInbox() {
  const fields = { id: 'foreign', merchant: 'Figma', currency: 'USD', amountMinor: 20_00, billedCurrency: 'EGP' };
  const inbox = createTestInbox({ transactions: [buildTestTransaction(fields)] });
  inbox.commitPlan((data, now) => planEditTransaction(data, 'foreign', { billedMinor: 1_030_00 }, now));
  return inbox;
}

test('a typed billed amount gives the next text its rate', () => {
  const inbox = createBilledInbox();

  inbox.receiveAlerts([buildTestAlert('Your card 7713 was charged USD 10.00 at GITHUB', 60)]);

  expect(inbox.getTotals().spent).toBe(1_545);
});

test('a full refund cancels a typed billed amount', () => {
  const inbox = createBilledInbox();

  inbox.receiveAlerts([buildTestAlert('USD 20.00 from FIGMA was refunded to your card 7713', 60)]);

  expect(inbox.getTotals()).toEqual({});
});
