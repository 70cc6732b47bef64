import { analyzeAlert } from '../analysis/analyzeAlert';
import { createEvidence, type Evidence } from './ruleTable';
import { CREDIT_TYPE_RULES, DEBIT_TYPE_RULES } from './typeRules';

const readEvidence = (text: string): Evidence => createEvidence(analyzeAlert(text), { kind: 'unknown' });

test.each([
  ['تم خصم 50 جم عند CITY ATM12', { type: 'atm' }],
  ['سحب مبلغ 50 ريال من DUNE GROCERY', { type: 'expense' }],
  ['You sent $50 to Dalia', { type: 'transfer' }],
  ['EGP 50 was debited from your account 4410', { type: 'expense', isBareDebit: true }],
  ['A fee of AED 50 was charged', { type: 'expense', categoryId: 'fees' }],
  ['شحن رصيد جوال بمبلغ 50 ريال', { type: 'expense', categoryId: 'bills' }],
  ['تم خصم 50 درهم من حسابك لسداد بطاقتك', { type: 'transfer', isCardRepayment: true }],
])('classifies the debit %j', (text, expected) => {
  expect(DEBIT_TYPE_RULES.findResult(readEvidence(text))).toEqual(expected);
});

test.each([
  ['Salary of AED 50 was credited', { type: 'income', categoryId: 'salary' }],
  ['AED 50 from Willow was credited to your card', { type: 'income', isRefund: true }],
  ['إيداع نقدي 50 ريال', { type: 'income', isCashDeposit: true }],
  ['تم إيداع 50 جنيه في محفظتك', { type: 'topup' }],
  ['You received £50 from Dalia', { type: 'transfer' }],
  ['A payment of $50 to your credit card has posted', { type: 'transfer', isCardRepayment: true }],
])('classifies the credit %j', (text, expected) => {
  expect(CREDIT_TYPE_RULES.findResult(readEvidence(text))).toEqual(expected);
});
