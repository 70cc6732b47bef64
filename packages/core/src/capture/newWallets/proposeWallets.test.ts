import { HOUR_MS } from '@safi/core/calendar';
import { getWalletBalance } from '@safi/core/ledger';
import type { Draft, Wallet } from '@safi/core/records';
import { buildTestData, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { createCapture } from '../intake/createCapture';
import { planIngestAlerts } from '../intake/planIngestAlerts';
import { planAcceptAll } from '../review/planAcceptCapture';
import { planWalletDecisions } from './planWalletDecisions';
import { proposeWallets } from './proposeWallets';

type Message = [sender: string, text: string];

const DEBIT_CARD: Message = [
  'CIB',
  'Your debit card 4417 was charged EGP 140.00 at UBER. Available balance EGP 860.00',
];
const ACCOUNT: Message = ['CIB', 'EGP 500.00 was credited to your account 2210. Available balance EGP 1,360.00'];
const CREDIT_CARD: Message = ['CIB', 'Your credit card 9032 was charged EGP 75.00 at CILANTRO'];
const MOBILE_WALLET: Message = ['VF-Cash', 'You received EGP 200.00 in your wallet. Your balance is EGP 320.00'];

/** One hour apart, oldest first. */
function buildAlerts(messages: Message[]) {
  return messages.map(([sender, text], index) => ({
    sender,
    text,
    channel: 'sms' as const,
    receivedAt: TEST_NOW - (messages.length - index) * HOUR_MS,
  }));
}

function listProposals(messages: Message[], wallets: Draft<Wallet>[] = []) {
  const results = buildAlerts(messages).map((alert) => createCapture(alert, { country: 'EG' }));
  const captures = results.flatMap((result) => (result.isKept ? [result.capture] : []));
  return proposeWallets(buildTestData({ wallets }), captures, TEST_NOW);
}

test('proposes a wallet of the right type for each account', () => {
  const wallets = listProposals([DEBIT_CARD, CREDIT_CARD, MOBILE_WALLET]).map(({ wallet }) => wallet);

  expect(wallets).toMatchObject([
    { name: 'CIB ••4417', type: 'bank' },
    { name: 'CIB ••9032', type: 'card' },
    { name: 'Vodafone Cash', type: 'mobile' },
  ]);
});

test('proposes one wallet for an account and its debit card', () => {
  expect(listProposals([DEBIT_CARD, ACCOUNT])).toMatchObject([{ textCount: 2, wallet: { last4: ['4417', '2210'] } }]);
});

test.each([
  ['its digits', DEBIT_CARD, { last4: ['4417'] }],
  ['its sender', MOBILE_WALLET, { senderPatterns: ['VF-Cash'] }],
])('proposes nothing for an account that a wallet identifies by %s', (_name, message, identifiers) => {
  expect(listProposals([message], [buildTestWallet(identifiers)])).toEqual([]);
});

test("proposes nothing for a shop's receipt", () => {
  expect(listProposals([['PizzaPlace', 'You paid EGP 250.00 for your order with card 4417']])).toEqual([]);
});

test('suggests a wallet with no identifier for one proposal only', () => {
  const otherBank: Message = ['BanK-AlAhly', 'Your debit card 7788 was charged EGP 60.00 at CARREFOUR'];

  const proposals = listProposals([DEBIT_CARD, otherBank], [buildTestWallet({ name: 'Main' })]);

  expect(proposals.map(({ likelyWalletId }) => likelyWalletId)).toEqual(['bank', undefined]);
});

test('a new wallet has the last stated balance after its texts are posted', () => {
  const account = createTestAccount();
  const { wallet } = listProposals([DEBIT_CARD, ACCOUNT])[0]!;
  account.commitChanges(planWalletDecisions(account.getData(), [{ wallet, targetWalletId: wallet.id }]), TEST_NOW);
  account.commitChanges(
    planIngestAlerts(account.getData(), buildAlerts([DEBIT_CARD, ACCOUNT]), TEST_NOW).changes,
    TEST_NOW,
  );

  account.commitChanges(planAcceptAll(account.getData(), TEST_NOW), TEST_NOW);

  expect(account.getData().transactions[0]?.records).toHaveLength(2);
  expect(getWalletBalance(account.getData(), wallet)).toBe(136_000);
});

test('an existing wallet gains the digits and keeps its balance', () => {
  const data = buildTestData({ wallets: [buildTestWallet({ openingBalanceMinor: 5000 })] });
  const { wallet } = listProposals([DEBIT_CARD])[0]!;

  expect(planWalletDecisions(data, [{ wallet, targetWalletId: 'bank' }])).toMatchObject([
    { record: { id: 'bank', last4: ['4417'], openingBalanceMinor: 5000 } },
  ]);
});
