import type { Scenario } from '../automation/scenario';
import { buildQuestionRecords } from '../fixtures/questionRecords';

export const scenarios: Scenario[] = (
  ['repayment', 'ownName', 'billedAmount', 'release', 'debitCard', 'loanRepayment'] as const
).map((name) => ({
  name,
  account: 'empty',
  route: 'ReviewInbox',
  records: buildQuestionRecords(name),
}));
