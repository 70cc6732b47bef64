import { analyzeAlert } from '../analysis/analyzeAlert';
import { findDirection } from './findDirection';
import { createEvidence } from '../rules/ruleTable';

const readDirection = (text: string) => findDirection(createEvidence(analyzeAlert(text), { kind: 'unknown' }));

test.each([
  ['تم تحويل 50 جم من حسابك', 'debit'],
  ['تم تحويل 50 جم إلى حسابك', 'credit'],
  ['Transfer\nFrom: 4410\nTo: Dalia Mansi\nSAR 50', 'debit'],
  ['Transfer\nFrom: Dalia Mansi\nTo: 4410\nSAR 50', 'credit'],
  ['Dalia sent you $50', 'credit'],
  ['Dalia received your $50 payment', 'debit'],
  ['$50 was charged to your card', 'debit'],
  ['OMR 5 debited at Willow has been reversed', 'credit'],
  ['Transfer EGP 50.00+', 'credit'],
])('is certain that %j is a %s', (text, direction) => {
  expect(readDirection(text)).toEqual({ direction, isCertain: true });
});

test.each([
  'Transfer of SAR 50',
  'AED 50 moved from your current account to your account 5520',
  'We received your payment of $50',
  'Your salary of AED 50 has been reversed',
  'Purchase EGP 50.00+',
])('is uncertain about %j', (text) => {
  expect(readDirection(text)).toMatchObject({ isCertain: false });
});
