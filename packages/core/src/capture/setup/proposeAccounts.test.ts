import { DAY_MS } from '@safi/core/calendar';
import type { Draft, Wallet } from '@safi/core/records';
import { buildTestData, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { listPastCaptures } from './pastCaptures';
import { proposeAccounts } from './proposeAccounts';
import { selectBankTexts } from './selectBankTexts';

type Message = [sender: string, text: string];

const DEBIT_CARD: Message = [
  'CIB',
  'Your debit card 4417 was charged EGP 140.00 at UBER. Available balance EGP 860.00',
];
const ACCOUNT: Message = ['CIB', 'EGP 500.00 was credited to your account 2210. Available balance EGP 1,360.00'];
const SAVINGS: Message = ['CIB', 'EGP 70.00 was credited to your account 5566. Available balance EGP 40,070.00'];
const CREDIT_CARD: Message = ['CIB', 'Your credit card 9032 was charged EGP 75.00 at CILANTRO'];
const PLAIN_CARD: Message = ['CIB', 'Card 6120 was charged EGP 340.00 at UBER. Balance EGP 8,400.00'];
const MOBILE_WALLET: Message = ['VF-Cash', 'You received EGP 200.00 in your wallet. Your balance is EGP 320.00'];

/** `messages` arrive two days apart. */
function listAccounts(messages: Message[], wallets: Draft<Wallet>[] = [], separateLast4: string[] = []) {
  const data = buildTestData({ wallets });
  const alerts = messages.map(([sender, text], index) => ({
    sender,
    text,
    channel: sender.startsWith('com.') ? ('notification' as const) : ('sms' as const),
    receivedAt: TEST_NOW - (messages.length - index) * 2 * DAY_MS,
  }));
  const { bankTexts } = selectBankTexts(data, listPastCaptures(alerts, { country: 'EG' }));
  return proposeAccounts(data, bankTexts, TEST_NOW, separateLast4);
}

function listDigits(messages: Message[]) {
  return listAccounts(messages).map(({ wallet }) => wallet.last4);
}

test('proposes a wallet of the right type for each account', () => {
  expect(listAccounts([DEBIT_CARD, CREDIT_CARD, MOBILE_WALLET]).map(({ wallet }) => wallet)).toMatchObject([
    { name: 'CIB ••4417', type: 'bank' },
    { name: 'CIB credit card ••9032', type: 'card' },
    { name: 'Vodafone Cash', type: 'mobile' },
  ]);
});

describe('a debit card', () => {
  test('joins the account whose balance it continues', () => {
    expect(listDigits([DEBIT_CARD, SAVINGS, ACCOUNT])).toEqual([['2210', '4417'], ['5566']]);
  });

  test("joins its bank's only account when no text states a balance", () => {
    const messages: Message[] = [
      ['CIB', 'Your debit card 4417 was charged EGP 140.00 at UBER'],
      ['CIB', 'Your salary of EGP 9,000.00 was credited to your account 2210'],
    ];

    expect(listDigits(messages)).toEqual([['2210', '4417']]);
  });

  test("stays apart when the account's balances ignore its purchases", () => {
    const messages: Message[] = [
      SAVINGS,
      ['CIB', 'Your debit card 4417 was charged EGP 140.00 at UBER'],
      ['CIB', 'EGP 30.00 was credited to your account 5566. Available balance EGP 40,100.00'],
    ];

    expect(listDigits(messages)).toEqual([['5566'], ['4417']]);
  });

  test('stays apart when the user says so', () => {
    expect(listAccounts([DEBIT_CARD, ACCOUNT], [], ['4417'])).toHaveLength(2);
  });
});

test.each<[string, Message]>([
  ['a text without digits', ['CIB', 'Your salary of EGP 9,000.00 was credited to your account']],
  ['a text with fewer digits', ['CIB', 'EGP 20.00 was credited to your account **210']],
  ["the bank's push", ['com.cibeg.ddc1.digitalbanking.live', 'EGP 20.00 was credited to your account 2210']],
  ['a text with no sender', ['', 'EGP 20.00 was credited to your account 2210']],
])('%s belongs to the account', (_, message) => {
  expect(listAccounts([ACCOUNT, message]).map(({ captures }) => captures.length)).toEqual([2]);
});

test('the same digits at two banks are two accounts', () => {
  expect(listAccounts([ACCOUNT, ['BanK-AlAhly', ACCOUNT[1]]])).toHaveLength(2);
});

describe('a card that its purchases do not describe', () => {
  test('is a question, and adds no wealth meanwhile', () => {
    expect(listAccounts([PLAIN_CARD])).toMatchObject([{ isCardKindUnknown: true, wallet: { cardKind: 'credit' } }]);
  });

  test.each([
    ['its statement', 'Your card 6120 statement: total due EGP 3,100.00, minimum due EGP 155.00, due on 25/01/2027'],
    ['its repayment', 'EGP 900.00 was debited from your account 2210 for the payment of your credit card ending 6120'],
  ])('is a credit card after %s', (_, text) => {
    expect(listAccounts([PLAIN_CARD, ['CIB', text]])[0]).toMatchObject({
      isCardKindUnknown: false,
      wallet: { type: 'card', last4: ['6120'] },
    });
  });
});

describe('an unlisted sender', () => {
  const listPurchases = (sender: string, digits: string) =>
    [60, 75, 90].map((amount): Message => [sender, `Your debit card ${digits} was charged EGP ${amount}.00 at UBER`]);

  test('is a bank when several texts name the same digits', () => {
    expect(listAccounts(listPurchases('NileTrust', '7788'))).toMatchObject([
      { wallet: { senderPatterns: ['NileTrust'] } },
    ]);
  });

  test('is a bank when its balances follow from its amounts', () => {
    const messages = [900, 800, 700].map((balance): Message => [
      'NileTrust',
      `You paid EGP 100.00 to UBER. Your balance is EGP ${balance}.00`,
    ]);

    expect(listAccounts(messages)).toHaveLength(1);
  });

  test("is a shop when it names another bank's card", () => {
    expect(
      listAccounts([DEBIT_CARD, ...listPurchases('QuickMart', '4417')]).map(({ captures }) => captures.length),
    ).toEqual([1]);
  });

  test('is no bank when it only repeats a balance', () => {
    const receipt: Message = ['SmileCare', 'You paid EGP 300.00 for your visit. Remaining balance EGP 0'];

    expect(listAccounts([receipt, receipt, receipt])).toEqual([]);
  });
});

test.each([
  ['its digits', DEBIT_CARD, { last4: ['4417'] }],
  ['its sender', MOBILE_WALLET, { senderPatterns: ['VF-Cash'] }],
])('an account is the existing wallet that has %s', (_, message, identifiers) => {
  expect(listAccounts([message], [buildTestWallet(identifiers)])).toMatchObject([{ existingWalletId: 'bank' }]);
});

test('a wallet with no identifier is suggested for one account only', () => {
  const otherBank: Message = ['BanK-AlAhly', 'Your debit card 7788 was charged EGP 60.00 at CARREFOUR'];

  const accounts = listAccounts([DEBIT_CARD, otherBank], [buildTestWallet({ name: 'Main' })]);

  expect(accounts.map(({ existingWalletId }) => existingWalletId)).toEqual(['bank', undefined]);
});

test("transfers with no digits do not make a busy debit card its bank's second account", () => {
  const messages: Message[] = [
    ['CIB', 'Your debit card 4417 was charged EGP 140.00 at UBER'],
    ['CIB', 'Your debit card 4417 was charged EGP 75.00 at CILANTRO'],
    ['CIB', 'Your salary of EGP 9,000.00 was credited to your account 2210'],
    ['CIB', 'Transfer of EGP 300.00 was sent to KARIM SAMY'],
  ];

  expect(listDigits(messages)).toEqual([['2210', '4417']]);
});

test('keeps a mobile wallet apart from an account when neither has a sender', () => {
  const accounts = listAccounts([
    ['', 'EGP 500.00 was credited to your account 2210'],
    ['', MOBILE_WALLET[1]],
  ]);

  expect(accounts.map(({ wallet }) => wallet)).toMatchObject([
    { name: 'Account ••2210', type: 'bank' },
    { name: 'Mobile wallet', type: 'mobile' },
  ]);
});
