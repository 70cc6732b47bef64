import { buildTestAlert, buildTestWallet, replayTestAlerts } from '@safi/core/testing';

test("a shop's credit with no digits goes to the card that paid, not to the same bank's account", () => {
  const wallets = [
    buildTestWallet({ id: 'bank', type: 'bank', last4: ['2046'], senderPatterns: ['CIB'] }),
    buildTestWallet({ id: 'card', type: 'card', last4: ['5590'], senderPatterns: ['CIB'] }),
  ];
  const alerts = [
    buildTestAlert('Your credit card 5590 was charged EGP 215.00 at ZARA', -3000, 'CIB'),
    buildTestAlert('You have a EGP 215.00 pending credit from ZARA', 0, 'CIB'),
  ];

  expect(replayTestAlerts(alerts, { wallets }).listTransactions()).toContainEqual(
    expect.objectContaining({ isRefund: true, walletId: 'card' }),
  );
});
