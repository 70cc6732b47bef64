import { buildTestAlert, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAddWalletForCapture, planLinkWalletToCapture } from './planCaptureWallet';

const OLDER = buildTestAlert('Your card 4417 was charged EGP 100.00 at UBER. Available balance EGP 900.00');
const NEWER = buildTestAlert('Your card 4417 was charged EGP 50.00 at GOURMET. Available balance EGP 850.00', 60);

function addWallet() {
  const inbox = replayTestAlerts([OLDER, NEWER]);
  inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(NEWER), now, 'prepaid'));
  return { inbox, wallet: inbox.getData().wallets.at(-1)! };
}

test('a new wallet takes the bank, digits and sender of the text', () => {
  expect(addWallet().wallet).toMatchObject({
    name: 'CIB ••4417',
    type: 'bank',
    last4: ['4417'],
    senderPatterns: ['CIB'],
  });
});

test("a new wallet reaches the bank's balance once its waiting texts follow", () => {
  const { inbox, wallet } = addWallet();

  expect(inbox.getTotals()).toEqual({ spent: 150, [wallet.id]: 850 });
});

test('waiting texts follow a linked card', () => {
  const inbox = replayTestAlerts([OLDER, NEWER], { autoPost: false });

  inbox.commitPlan((data, now) => planLinkWalletToCapture(data, deriveCaptureId(NEWER), 'bank', now));

  expect(inbox.listReviews().map(({ wallet }) => wallet?.id)).toEqual(['bank', 'bank']);
});

test('a withdrawal abroad does not give the new wallet its currency', () => {
  const withdrawal = buildTestAlert('ATM withdrawal of EUR 100.00 with your card 4417');
  const inbox = replayTestAlerts([withdrawal], { autoPost: false });

  inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(withdrawal), now));

  expect(inbox.listReviews()).toMatchObject([{ wallet: { currency: 'EGP' } }]);
});

describe('a text from a mobile wallet that has no wallet yet', () => {
  const wallets = TEST_WALLETS.filter(({ id }) => id !== 'mobile');
  const topUp = buildTestAlert('Wallet top-up of EGP 900.00 with card 7713', 0, 'VF-Cash');

  test('offers a new wallet', () => {
    expect(replayTestAlerts([topUp], { wallets }).listReviews()).toMatchObject([
      { question: { kind: 'wallet', newWalletName: 'Vodafone Cash' } },
    ]);
  });

  test('does not give the new wallet the digits of the funding card', () => {
    const inbox = replayTestAlerts([topUp], { wallets, autoPost: false });

    inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(topUp), now));

    expect(inbox.listReviews()).toMatchObject([{ wallet: { type: 'mobile', last4: [] } }]);
  });
});
