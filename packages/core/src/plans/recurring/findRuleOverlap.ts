import { countDaysBetween } from '@safi/core/calendar';
import type { AccountData, RecurringRule, RuleTemplate, Transaction } from '@safi/core/records';

import { isNameOfBill } from '../schedule/billNames';
import { getDueDate } from '../schedule/dueDates';
import { listPayments } from '../schedule/payments';
import type { RuleInput } from './proposeRule';
import { listRules } from './ruleOccurrences';

type RuleOverlap = { kind: 'otherRule'; rule: RecurringRule } | { kind: 'recentPayment'; payment: Transaction };
type RuleOutline = Omit<RuleInput, 'template'> & { template: Pick<RuleTemplate, 'kind'> };

/** Returns the payment whose due date is under half a step of the schedule from `nextDate`. */
function findRecentPayment(
  data: AccountData,
  ruleId: string,
  { frequency, interval, nextDate }: RuleOutline,
): Transaction | undefined {
  return listPayments(data, { kind: 'rule', sourceId: ruleId }).find(({ link, localDate }) => {
    const stepDayCount = countDaysBetween(nextDate, getDueDate({ frequency, interval, startDate: nextDate }, 1));
    const gapDayCount = Math.abs(countDaysBetween(link?.dueDate ?? localDate, nextDate));
    return gapDayCount > 0 && gapDayCount < stepDayCount / 2;
  });
}

/** Returns the reason why saving `input` as the rule `ruleId` could count one payment twice. */
export function findRuleOverlap(data: AccountData, ruleId: string, input: RuleOutline): RuleOverlap | undefined {
  const rule = listRules(data)
    .filter(({ id, status, template }) => id !== ruleId && status === 'active' && template.kind === input.template.kind)
    .find(({ name }) => isNameOfBill(name, input.name) && isNameOfBill(input.name, name));
  if (rule) return { kind: 'otherRule', rule };
  const payment = findRecentPayment(data, ruleId, input);
  return payment && { kind: 'recentPayment', payment };
}
