import { getInstitution, MOBILE_OPERATORS } from '@safi/core/reference';
import { buildTestAlert, buildTestWallet, createTestInbox, replayTestAlerts } from '@safi/core/testing';

import { classifyOperatorText } from './operatorTexts';

const DEDUCTION = 'EGP 3.00 has been deducted from your balance. Your balance is EGP 11.20';

test.each([
  [DEDUCTION, 'airtime'],
  ['تم خصم 40 ريال لتجديد الباقة. رصيدك 9.15 ريال', 'airtime'],
  ['Recharge de 20 DH effectuée. Votre solde est de 24 DH', 'airtime'],
  ['تم خصم 30 جنيه لتجديد باقتك. رصيدك 4 جنيه. ادفع من فودافون كاش', 'airtime'],
  ['Your line was recharged with JOD 5.000 by Zain Cash. Your balance is JOD 5.300', 'airtime'],
  ['تم شحن خطك بمبلغ 50 جنيه. رصيد محفظتك الحالي 930 جنيه', 'wallet'],
  ['You sent QAR 200.00 to 55512345. Your Ooredoo Money balance is QAR 80.00', 'wallet'],
  ['You received EGP 500.00 in your wallet', 'wallet'],
  ['EGP 50.00 was paid from your wallet for a recharge', 'unclear'],
  [`${DEDUCTION}. Try Etisalat Cash`, 'unclear'],
])('classifies "%s" as %s', (text, expectedKind) => {
  expect(classifyOperatorText(text, false)).toBe(expectedKind);
});

test.each(['Etisalat', 'Vodafone', 'stc', 'ZainKSA', 'AD-du', 'Ooredoo', 'Umniah', 'inwi', 'T-Mobile'])(
  'an airtime text from %s is not stored',
  (sender) => {
    const inbox = createTestInbox({ wallets: [buildTestWallet({})] });

    expect(inbox.receiveAlerts([buildTestAlert(DEDUCTION, 0, sender)])).toEqual(['ignored']);
  },
);

test("an airtime text is not stored when a wallet has the operator's sender", () => {
  const inbox = createTestInbox({ wallets: [buildTestWallet({ type: 'mobile', senderPatterns: ['Etisalat'] })] });

  expect(inbox.receiveAlerts([buildTestAlert(DEDUCTION, 0, 'Etisalat')])).toEqual(['ignored']);
});

test("a wallet's text from the operator's sender posts to its mobile wallet", () => {
  const inbox = replayTestAlerts([buildTestAlert('You received EGP 500.00 in your wallet', 0, 'Vodafone')]);

  expect(inbox.listTransactions()).toMatchObject([{ walletId: 'mobile' }]);
});

test("the directory lists every operator's wallet", () => {
  const walletIds = MOBILE_OPERATORS.flatMap((operator) => Object.values(operator.walletIds ?? {}));

  expect(walletIds.filter((id) => !getInstitution(id))).toEqual([]);
});
