import { analyzeAlert } from '../analysis/analyzeAlert';
import { isPersonalMessage } from './personalMessageRules';
import { createEvidence } from './ruleTable';

test.each([
  ['Paid the plumber £120 this morning', 'person'],
  ['دفعت 350 جنيه للسباك', 'person'],
  ['just spent $200 at costco', 'missing'],
  ['Mom sent you $50, did you get it?', 'missing'],
] as const)('treats %j with a sender of kind %s as personal', (text, senderKind) => {
  expect(isPersonalMessage(createEvidence(analyzeAlert(text), { kind: senderKind }))).toBe(true);
});

test.each([
  ['Card ending 4410: £12 spent at Willow', 'person'],
  ['Dalia sent you $20.00 for my half of lunch', 'missing'],
  ['دفعت 350 جنيه يا بطل', 'unknown'],
] as const)("treats %j with a sender of kind %s as a bank's", (text, senderKind) => {
  expect(isPersonalMessage(createEvidence(analyzeAlert(text), { kind: senderKind }))).toBe(false);
});
