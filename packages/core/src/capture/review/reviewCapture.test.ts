import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { listTransactionCaptures } from './reviewCapture';

const FOREIGN_PURCHASE = buildTestAlert('Your card 7713 was charged USD 10.00 at STEAM');

test('money received from a personal number gets a warning and is not posted', () => {
  const alert = buildTestAlert('EGP 5,000.00 was credited to your account 2046', 0, '+20 100 555 0142');

  expect(replayTestAlerts([alert]).listReviews()).toMatchObject([{ isFromUnknownSender: true, isConfident: false }]);
});

test('flags a missing exchange rate', () => {
  expect(replayTestAlerts([FOREIGN_PURCHASE], { autoPost: false }).listReviews()).toMatchObject([
    { isRateMissing: true },
  ]);
});

test('lists the texts behind a transaction', () => {
  const inbox = replayTestAlerts([
    buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046'),
    buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash'),
  ]);

  expect(listTransactionCaptures(inbox.getData(), inbox.listTransactions()[0]!)).toMatchObject([
    { sender: 'CIB' },
    { sender: 'VF-Cash' },
  ]);
});

test('offers a credit card last as the wallet of a transfer', () => {
  const inbox = replayTestAlerts([buildTestAlert('Transfer of EGP 300.00 sent to KARIM AZIZ', 0, '')]);

  expect(inbox.listReviews()).toMatchObject([
    { question: { walletOptions: [{ id: 'bank' }, { id: 'savings' }, { id: 'mobile' }, { id: 'card' }] } },
  ]);
});
