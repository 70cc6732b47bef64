import { budgetAlertLogSchema, getBudgetKey, evaluateBudgetAlerts, type BudgetProgress } from '@safi/core/budgets';
import { getLocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { createDeepLinkUrl } from '@/navigation/deepLinks';
import { defineLocalValue } from '@/preferences/localValue';
import type { DeviceServices } from '@/services/deviceServices';
import type { LocalNotification } from '@/services/pushService';
import type { MessageContext } from './reminder';

type BudgetServices = Pick<DeviceServices, 'push' | 'storage' | 'clock'>;

const alertLogByLedger = defineLocalValue('budgetAlertLogs', z.record(z.string(), budgetAlertLogSchema), {});
const mutex = new Mutex();

function buildNotification(data: AccountData, budget: BudgetProgress, context: MessageContext): LocalNotification {
  const { t, formatter, areAmountsHidden } = context;
  const { id: ledgerId, isShared, currency } = data.ledger;
  const hasOtherLedgers = data.ledgers.length > 1;
  const ledgerName = isShared ? data.ledger.name : hasOtherLedgers && t('sharedLedger.personal');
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
    url: createDeepLinkUrl({ target: 'budgets', ledgerId: hasOtherLedgers ? ledgerId : undefined }),
  };
}

/**
 * Logs the states of `data` and returns the new ones. The first log of a ledger has none: its states were restored.
 * Without `canNotify`, a new state stays out of the log, so it is returned by a later call.
 */
async function logBudgetStates(
  { storage, clock }: BudgetServices,
  data: AccountData,
  canNotify = true,
): Promise<BudgetProgress[]> {
  const { ledger, profile } = data;
  const log = (await alertLogByLedger.readValue(storage, profile.id))[ledger.id];
  const { alerts, nextLog } = evaluateBudgetAlerts(data, getLocalDate(clock.getNow(), ledger.timeZone), log ?? {});
  if (log && alerts.length > 0 && !canNotify) return [];
  if (JSON.stringify(nextLog) !== JSON.stringify(log))
    await alertLogByLedger.updateValue(storage, profile.id, (logs) => ({ ...logs, [ledger.id]: nextLog }));
  return log ? alerts : [];
}

/** Shows one notification for each budget of `data` that reached a new state. */
export function notifyBudgetChanges(
  services: BudgetServices,
  data: AccountData,
  context: MessageContext,
  signal: AbortSignal,
): Promise<void> {
  return mutex.runExclusive(async () => {
    if (signal.aborted) return;
    const alerts = await logBudgetStates(services, data, (await services.push.getPermission()) === 'granted');
    await Promise.all(alerts.map((budget) => services.push.showNotification(buildNotification(data, budget, context))));
  });
}

/** Runs `restoreRecords`, such as the commit of a backup file, and sends no notification for the states it brings. */
export function restoreWithoutBudgetNotifications(
  services: BudgetServices,
  restoreRecords: () => Promise<AccountData>,
): Promise<void> {
  return mutex.runExclusive(async () => {
    await logBudgetStates(services, await restoreRecords());
  });
}
