import { buildTestAlert, replayTestAlerts } from '../../testing/testInbox';
import { deriveCaptureId, planAddWalletForCapture, planLinkWalletToCapture } from '../index';

const OLDER = buildTestAlert('Your card 4417 was charged EGP 100.00 at UBER. Available balance EGP 900.00');
const NEWER = buildTestAlert('Your card 4417 was charged EGP 50.00 at GOURMET. Available balance EGP 850.00', 60);

function addWallet() {
  const inbox = replayTestAlerts([OLDER, NEWER]);
  inbox.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(NEWER), now));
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
