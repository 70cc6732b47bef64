import { isDateInRange, type LocalDate } from '@safi/core/calendar';
import { getPayPeriod } from '@safi/core/ledger';
import { localDateSchema, type AccountData } from '@safi/core/records';
import { z } from 'zod';

import { listBudgetProgress, type BudgetProgress } from './budgetProgress';
import { getBudgetKey } from './limits';

/** The last state above `ok` of each budget. It holds a date, not a period, so a change of pay schedule repeats no alert. */
export const budgetAlertLogSchema = z.record(
  z.string(),
  z.object({ state: z.enum(['warning', 'over']), date: localDateSchema }),
);
export type BudgetAlertLog = z.infer<typeof budgetAlertLogSchema>;

/**
 * Returns the budgets that reached a higher state than `log` has for this period, and the log of the current states.
 * A state that falls, after an undo or a raised limit, is logged without an alert, so that the next rise has one.
 */
export function evaluateBudgetAlerts(
  data: AccountData,
  today: LocalDate,
  log: BudgetAlertLog,
): { alerts: BudgetProgress[]; nextLog: BudgetAlertLog } {
  const period = getPayPeriod(data, today);
  const alerts: BudgetProgress[] = [];
  const nextLog: BudgetAlertLog = {};
  for (const budget of listBudgetProgress(data, period)) {
    const key = getBudgetKey(budget.categoryId);
    const entry = log[key];
    const loggedState = entry && isDateInRange(entry.date, period) ? entry.state : undefined;
    if (budget.state === 'ok') continue;
    if (budget.state !== loggedState && loggedState !== 'over') alerts.push(budget);
    nextLog[key] = { state: budget.state, date: today };
  }
  return { alerts, nextLog };
}
