import { deriveCaptureId, planAddWalletForCapture } from '@safi/core/capture';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { listUnknownWallets } from '../walletGroups';

const wallets = [
  buildTestWallet({
    last4: ['4417'],
    senderPatterns: ['CIB'],
    openingBalanceMinor: undefined,
    openingBalanceAt: TEST_NOW,
  }),
];

describe.each([true, false])('with autoPost %s', (autoPost) => {
  test('a first wallet with a blank balance takes it from past texts', () => {
    const alerts = [
      buildTestAlert('Your card 4417 was charged EGP 150.00 at UBER. Available balance EGP 26,349.25', -3000),
      buildTestAlert('Your card 4417 was charged EGP 300.00 at SEOUDI. Available balance EGP 26,049.25', -1500),
    ];

    expect(replayTestAlerts(alerts, { wallets, autoPost }).getTotals().bank).toBe(26_049.25);
  });

  test('a bank added from Review takes the balance in another of its waiting texts', () => {
    const alerts = [
      buildTestAlert('Your account 3308 was credited EGP 500.00 by transfer from KARIM SAID', 0, 'NBE'),
      buildTestAlert('Your card 3308 was charged EGP 450.00 at SEOUDI. Available balance EGP 9,550.00', 60, 'NBE'),
    ];
    const inbox = replayTestAlerts(alerts, { wallets, autoPost });

    inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(alerts[0]!), now));

    const added = inbox.getData().wallets.find(({ id }) => id !== 'bank')!;
    expect(inbox.getTotals()[added.id]).toBe(9_550);
  });
});

test('a credit card added from Review has an unknown debt', () => {
  const alert = buildTestAlert('Your credit card 9032 was charged EGP 80.00 at UBER. Available limit EGP 22,241.00');
  const inbox = replayTestAlerts([alert], { wallets: [{ ...wallets[0]!, openingBalanceMinor: 100_00 }] });

  inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(alert), now));

  expect(listUnknownWallets(inbox.getData())).toMatchObject([{ last4: ['9032'] }]);
});
