import { getSpendingByMember, hasPro, type MemberSpending } from '@safi/core/account';
import {
  getDayProgress,
  listBudgetProgress,
  type BudgetProgress,
  type DayProgress,
  type SafeToSpend,
} from '@safi/core/budgets';
import { addDays, getInstant, type DateRange, type Instant, type LocalDate } from '@safi/core/calendar';
import { previewWaitingTexts } from '@safi/core/capture';
import { listBudgetedBillPayments, type Bill } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

import { listDayForecasts, listDueBills } from '../dayForecasts';
import { listOpenBills } from '../homeFigures';

/** Today included. Later figures would ignore too much unrecorded spending to be useful. */
export const TIMELINE_DAY_COUNT = 7;
const PAST_DAY_COUNT = 6;

/** The figures from `startsAt` on, if nothing is recorded until then. Amounts are in the ledger's currency. */
export interface WidgetFigures {
  startsAt: Instant;
  isPro: boolean;
  safeToSpend: SafeToSpend;
  dayProgress: DayProgress;
  /** The spending of the seven days that end with this one, oldest first. */
  dailySpentMinor: number[];
  /** The monthly target, then the category limits with the highest `spentRatio` first. */
  budgets: BudgetProgress[];
  /** The earliest card bill that is overdue or due soon. Unlike other bills, it is in none of the figures. */
  cardBill?: Bill;
  /** Who spent `dayProgress.spentMinor`, highest first. Empty in a personal ledger. */
  daySpenders: MemberSpending[];
  /** The same for the budgeted spending of the period. */
  periodSpenders: MemberSpending[];
}

export interface WidgetTimeline {
  /** Earliest first: one per midnight in the ledger's time zone, and one at the expiry of Pro. */
  entries: WidgetFigures[];
  expiresAt: Instant;
}

function listRankedBudgets(data: AccountData, period: DateRange): BudgetProgress[] {
  const getRank = ({ categoryId, spentRatio }: BudgetProgress): number =>
    categoryId === undefined ? Number.MAX_VALUE : spentRatio;
  return listBudgetProgress(data, period).sort((first, second) => getRank(second) - getRank(first));
}

function listSpenders(data: AccountData, range: DateRange, omittedIds?: ReadonlySet<string>): MemberSpending[] {
  return getSpendingByMember(data, range, 'budget', omittedIds).members.filter(({ spentMinor }) => spentMinor !== 0);
}

function getSpenders(
  data: AccountData,
  { date, period }: SafeToSpend,
): Pick<WidgetFigures, 'daySpenders' | 'periodSpenders'> {
  if (!data.ledger.isShared) return { daySpenders: [], periodSpenders: [] };
  const day = { startDate: date, endDate: date };
  const billPaymentIds = new Set(listBudgetedBillPayments(data, period, day).map(({ id }) => id));
  return { daySpenders: listSpenders(data, day, billPaymentIds), periodSpenders: listSpenders(data, period) };
}

export function getWidgetTimeline(data: AccountData, today: LocalDate): WidgetTimeline {
  const { timeZone } = data.ledger;
  const getMidnight = (dayIndex: number): Instant => getInstant(addDays(today, dayIndex), '00:00', timeZone);
  const proExpiresAt = data.entitlement?.proExpiresAt ?? 0;
  const preview = previewWaitingTexts(data, today);
  const days = listDayForecasts(data, addDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT + TIMELINE_DAY_COUNT, today).map(
    ({ safeToSpend }) => ({ safeToSpend, dayProgress: getDayProgress(preview, safeToSpend) }),
  );
  const spentAmounts = days.map(({ dayProgress }) => dayProgress.spentMinor);
  const cardBills = listOpenBills(data, today).filter(({ kind }) => kind === 'card');

  const entries = days.slice(PAST_DAY_COUNT).flatMap((day, dayIndex) => {
    const startsAt = getMidnight(dayIndex);
    const figures: WidgetFigures = {
      ...day,
      ...getSpenders(data, day.safeToSpend),
      startsAt,
      isPro: hasPro(data, startsAt),
      dailySpentMinor: spentAmounts.slice(dayIndex, dayIndex + PAST_DAY_COUNT + 1),
      budgets: listRankedBudgets(data, day.safeToSpend.period),
      cardBill: listDueBills(cardBills, day.safeToSpend.date)[0],
    };
    const isLastProDay = figures.isPro && proExpiresAt < getMidnight(dayIndex + 1);
    return isLastProDay ? [figures, { ...figures, startsAt: proExpiresAt, isPro: false }] : [figures];
  });
  return { entries, expiresAt: getMidnight(TIMELINE_DAY_COUNT) };
}
