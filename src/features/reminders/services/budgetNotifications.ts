import { budgetAlertLogSchema, getBudgetKey, planBudgetAlerts, type BudgetProgress } from '@safi/core/budgets';
import { getLocalDate } from '@safi/core/calendar';
import { getCategory } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { createDeepLinkUrl } from '../../../navigation/deepLinks';
import { defineLocalValue } from '../../../preferences/localValue';
import type { DeviceServices } from '../../../services/deviceServices';
import type { LocalNotification } from '../../../services/pushService';
import type { MessageContext } from './reminder';

const alertLogByLedger = defineLocalValue('budgetAlertLogs', z.record(z.string(), budgetAlertLogSchema), {});
const mutex = new Mutex();

function buildNotification(data: AccountData, budget: BudgetProgress, context: MessageContext): LocalNotification {
  const { t, formatter, areAmountsHidden } = context;
  const { id: ledgerId, name: ledgerName, currency } = data.ledger;
  const { categoryId } = budget;
  const state = budget.state === 'over' ? 'over' : 'warning';
  const name = categoryId === undefined ? t('budgets.target') : formatter.formatName(getCategory(data, categoryId));
  const amounts = {
    spent: formatter.formatMoney(budget.spentMinor, currency),
    limit: formatter.formatMoney(budget.limitMinor, currency),
    difference: formatter.formatMoney(budget.remainingMinor, currency, { sign: 'never' }),
  };
  return {
    id: `budget_${ledgerId}_${getBudgetKey(categoryId)}_${state}`,
    channelId: 'budgets',
    title: formatter.formatDetails(t(`reminders.budget.${state}Title`, { name }), ledgerName),
    body: areAmountsHidden ? t('reminders.budget.hiddenBody') : t(`reminders.budget.${state}Body`, amounts),
    url: createDeepLinkUrl({ target: 'budgets' }),
  };
}

/**
 * Shows one notification for each budget of `data` that reached a new state.
 * The first call for a ledger on this phone only logs the states: they were restored, not reached.
 */
export function notifyBudgetChanges(
  { push, storage, clock }: Pick<DeviceServices, 'push' | 'storage' | 'clock'>,
  data: AccountData,
  context: MessageContext,
  signal: AbortSignal,
): Promise<void> {
  const { ledger, profile } = data;
  return mutex.runExclusive(async () => {
    const log = (await alertLogByLedger.read(storage, profile.id))[ledger.id];
    const { alerts, nextLog } = planBudgetAlerts(data, getLocalDate(clock.getNow(), ledger.timeZone), log ?? {});
    if (signal.aborted || (log && alerts.length === 0)) return;

    // Logging comes first, so that a failed write cannot repeat the notification after every change.
    await alertLogByLedger.update(storage, profile.id, (logs) => ({ ...logs, [ledger.id]: nextLog }));
    if (log) await Promise.all(alerts.map((budget) => push.showNotification(buildNotification(data, budget, context))));
  });
}
