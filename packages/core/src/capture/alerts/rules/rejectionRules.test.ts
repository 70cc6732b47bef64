import { analyzeAlert } from '../analysis/analyzeAlert';
import type { SenderKind } from '../classification/identifySender';
import { REJECTION_RULES } from './rejectionRules';
import { createEvidence } from './ruleTable';

const findRejection = (text: string, kind: SenderKind) =>
  REJECTION_RULES.findResult(createEvidence(analyzeAlert(text), { kind })) ?? 'accepted';

test.each([
  ['لم يتم خصم 50 جم من حسابك', 'declined'],
  ['Spend AED 500 and get AED 50 back', 'promotion'],
  ['$50 will be debited on Friday', 'reminder'],
  ['رصيدك الحالي 50 ريال', 'balance'],
  ['Dalia requested £50', 'request'],
  ['Your refund of £50 is on its way', 'notice'],
  ['Your account 4410 was debited with fifty pounds', 'unparseable'],
  ['Reversal of failed purchase AED 50, card 4410', 'unparseable'],
  ['Tip added\nA $4.00 tip was included at Willow', 'unparseable'],
  ['Tip added: $4.00 at Willow', 'unparseable'],
  ['Willow Market\n$31.40\n2% Daily Cash', 'unparseable'],
  ['Dalia wants $50 for pizza', 'unparseable'],
  ['A payment of $50 to Dalia was skipped', 'unparseable'],
  ['You spent £50 in Willow today', 'unparseable'],
  ['Purchase of USD 10 converted to AED 36.70 at Willow on card 4410', 'unparseable'],
  ['Payment of £5 to Willow Post for your parcel was successful', 'unparseable'],
  ['Purchase of AED 50 at Willow was successful. Sorry for the late alert', 'unparseable'],
  ['Inactive account fee AED 50. Balance AED 900', 'unparseable'],
  ['ما تمت عملية الشراء بمبلغ 50 ريال', 'declined'],
  ["We've held your payment of £50 to Dalia", 'unparseable'],
  ['Your $50 refund from Willow has been issued', 'unparseable'],
])('rejects %j as %s', (text, reason) => {
  expect(findRejection(text, 'unknown')).toBe(reason);
});

test.each([
  'Your transfer of AED 50 failed and was refunded',
  '£50 at Tomorrow Bakery',
  'Will Smith sent you $50',
  'AED 50 was debited. Keep funds in your account to avoid declined payments',
])('does not reject %j', (text) => {
  expect(findRejection(text, 'unknown')).toBe('accepted');
});

test("rejects a person's chat about money", () => {
  expect(findRejection('I sent you £20 mate', 'person')).toBe('notice');
});
