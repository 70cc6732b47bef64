import { getSpentAmount, hasHistoryFor } from '@safi/core/budgets';
import { countDaysBetween, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { getWaitingSummary } from '@safi/core/capture';
import { getHomeFigures, listOpenBills } from '@safi/core/home';
import { getLedgerAmount, isLedgerOwner } from '@safi/core/ledger';
import { detectRepeatingCharges, isMonthly, sumBills } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getSummary } from '../report';
import { getReportRange } from '../reportRange';
import { getCashFlow } from '../trends';
import { listBudgetSteps } from './budgetSteps';
import { PRIORITY_BY_KIND, type CoachStep } from './coachStep';
import { listFlagSteps } from './flagSteps';

const MAX_STEP_COUNT = 8;
const MAX_STEP_COUNT_PER_KIND = 2;
const MIN_FEE_RATIO = 0.005;
/** Later in the month, the previous month's surplus may already be spent or saved. */
const SURPLUS_DAY_COUNT = 10;

function listBillSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const bills = listOpenBills(data, today).filter(({ dueDate }) => dueDate < today);
  if (bills.length === 0) return [];
  return [{ kind: 'overdueBills', amountMinor: sumBills(bills), count: bills.length, action: { type: 'openBills' } }];
}

function listInboxSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const { waitingCount } = getWaitingSummary(data);
  if (waitingCount === 0 || data.ledger.isShared) return [];
  const amountMinor = getHomeFigures(data, today).safeToSpend.waitingMinor;
  return [{ kind: 'waitingCaptures', amountMinor, count: waitingCount, action: { type: 'openInbox' } }];
}

function listQuarterSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const { range, totals } = getSummary(data, 'quarter', today);
  const feesMinor = getSpentAmount(totals, 'fees');
  const steps: CoachStep[] = [];
  if (totals.missingRateCount > 0) {
    const action = { type: 'listTransactions', filter: { range, isRateMissing: true } } as const;
    steps.push({ kind: 'missingRates', amountMinor: 0, count: totals.missingRateCount, action });
  }
  if (feesMinor > Math.max(0, totals.spentMinor * MIN_FEE_RATIO)) {
    steps.push({
      kind: 'fees',
      amountMinor: feesMinor,
      action: { type: 'listTransactions', filter: { range, categoryId: 'fees' } },
    });
  }
  return steps;
}

function listSubscriptionSteps(data: AccountData, today: LocalDate): CoachStep[] {
  if (!isLedgerOwner(data)) return [];
  return detectRepeatingCharges(data, today)
    .filter(
      ({ status, kind, ruleId, hasPriceRise }) =>
        status === 'active' && ruleId === undefined && !(hasPriceRise && kind === 'subscription'),
    )
    .filter((payment) => isMonthly(payment) && payment.merchant !== '' && !payment.isInPlan)
    .flatMap(({ merchant, charges: [latest] }) => {
      const amountMinor = getLedgerAmount(latest, data.ledger.currency);
      if (amountMinor === undefined) return [];
      return {
        kind: 'untrackedSubscription',
        amountMinor,
        merchant,
        action: { type: 'createRule', transactionId: latest.id },
      };
    });
}

function listSurplusSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const range = getReportRange('lastMonth', today, data);
  const { netMinor } = getCashFlow(data, range);
  if (netMinor <= 0 || !hasHistoryFor(data, range) || countDaysBetween(range.endDate, today) > SURPLUS_DAY_COUNT)
    return [];
  return [{ kind: 'surplus', amountMinor: netMinor, action: { type: 'createTransfer' } }];
}

function compareSteps(first: CoachStep, second: CoachStep): number {
  return PRIORITY_BY_KIND[first.kind] - PRIORITY_BY_KIND[second.kind] || second.amountMinor - first.amountMinor;
}

/** Returns the next steps that the user is allowed to take, most important first. */
export function listCoachSteps(data: AccountData, now: Instant): CoachStep[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  const steps = [
    ...listBillSteps(data, today),
    ...listFlagSteps(data, today),
    ...listInboxSteps(data, today),
    ...listBudgetSteps(data, today),
    ...listQuarterSteps(data, today),
    ...listSubscriptionSteps(data, today),
    ...listSurplusSteps(data, today),
  ];
  return [...groupBy(steps, ({ kind }) => kind).values()]
    .flatMap((group) => group.sort(compareSteps).slice(0, MAX_STEP_COUNT_PER_KIND))
    .sort(compareSteps)
    .slice(0, MAX_STEP_COUNT);
}
