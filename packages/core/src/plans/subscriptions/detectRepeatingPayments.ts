import { addMonths, countDaysBetween, getDayOfMonth, type LocalDate } from '@safi/core/calendar';
import { getLedgerAmount } from '@safi/core/ledger';
import { scaleAmount, type Money } from '@safi/core/money';
import { deriveId, memoizeByPartition, type AccountData, type Direction, type RecurringRule } from '@safi/core/records';

import { listRules } from '../recurring/ruleOccurrences';
import { listPayments } from '../schedule/payments';
import { isMonthly } from './cadences';
import { classifySeries, isPredictable, type RepeatingKind } from './classifySeries';
import { joinRenamedSeries } from './joinRenamedSeries';
import { listSeries } from './listSeries';
import { getNameKey, listPaymentsByPayee } from './payees';
import {
  getExpectedAmount,
  getExpectedDate,
  hasLapsed,
  hasVaryingAmount,
  type Series,
  type SeriesPayments,
} from './series';

const YEARLY_PERIOD_COUNTS = { weekly: 52, monthly: 12, yearly: 1 };

/** `amountMinor` is the latest payment's. Amounts are in the original currency, so a moving rate is no price rise. */
export interface RepeatingPayment extends Money, Pick<RecurringRule, 'frequency' | 'interval'> {
  id: string;
  kind: RepeatingKind;
  direction: Direction;
  /** Empty when the bank names nobody. */
  merchant: string;
  categoryId: string;
  /** `lapsed`: the next payment is later than its cadence allows, which is five days for a monthly one. */
  status: 'active' | 'lapsed' | 'dismissed';
  /** False for three monthly purchases of unlike amounts, which are listed but may be a coincidence. */
  isPredictable: boolean;
  hasVaryingAmount: boolean;
  /** The latest amount, or the median of the recent ones where it varies. */
  expectedAmountMinor: number;
  previousAmountMinor: number;
  hasPriceRise: boolean;
  yearlyCostMinor: number;
  /** In the ledger's currency; undefined when the exchange rate is missing. */
  yearlyLedgerMinor: number | undefined;
  nextChargeDate: LocalDate;
  charges: SeriesPayments;
  /** The recurring rule that covers it. */
  ruleId?: string;
  /** A gam'eya or an installment plan has its amount and its day. */
  isInPlan: boolean;
}

function isNearDay(dayOfMonth: number, date: LocalDate, { cadence }: Series): boolean {
  return [-1, 0, 1].some(
    (monthCount) =>
      Math.abs(countDaysBetween(addMonths(date, monthCount, dayOfMonth), date)) <= cadence.toleranceDayCount,
  );
}

/** A rule that the user typed has their own name for the payee, so its amount and day identify it too. */
function coversSeries({ id, name, template, frequency, anchorDay }: RecurringRule, series: Series): boolean {
  const [{ link, merchant, direction, currency, categoryId, amountMinor, localDate }] = series.payments;
  if (id === link?.id) return true;
  if (template.kind !== (direction === 'debit' ? 'expense' : 'income') || template.currency !== currency) return false;
  if (categoryId === 'salary' && template.categoryId === 'salary') return true;
  if (merchant !== undefined && getNameKey(template.merchant ?? name) === getNameKey(merchant)) return true;
  if (
    frequency !== series.cadence.frequency ||
    ![amountMinor, getExpectedAmount(series)].includes(template.amountMinor)
  )
    return false;
  if (merchant === undefined) return true;
  return template.merchant === undefined && isNearDay(anchorDay, localDate, series);
}

/** An unnamed payment that settles a rule takes the rule's name, so only the rule ties it to its series. */
function addRulePayments<Value extends Series>(data: AccountData, series: Value): Value {
  const [latest] = series.payments;
  const rule = latest.merchant === undefined && listRules(data).find((candidate) => coversSeries(candidate, series));
  if (!rule) return series;
  const laterPayments = listPayments(data, { kind: 'rule', sourceId: rule.id }).filter(
    ({ captureId, occurredAt }) => captureId !== undefined && occurredAt > latest.occurredAt,
  );
  return { ...series, payments: [...laterPayments, ...series.payments] as SeriesPayments };
}

function isInPlan(data: AccountData, series: Series): boolean {
  const [{ direction, amountMinor }] = series.payments;
  if (direction !== 'debit' || !isMonthly(series.cadence)) return false;
  const nextDate = getExpectedDate(series);
  const plans = [
    ...data.circles.filter(({ contributionMinor }) => contributionMinor === amountMinor),
    ...data.installmentPlans.filter(
      (plan) => scaleAmount(plan.principalMinor + plan.feeMinor, 1, plan.paymentCount) === amountMinor,
    ),
  ];
  return plans.some(({ startDate }) => isNearDay(getDayOfMonth(startDate), nextDate, series));
}

function describeSeries(data: AccountData, series: Series & { id: string }, today: LocalDate): RepeatingPayment {
  const { id, payments } = series;
  const { frequency, interval } = series.cadence;
  const [latest, previous] = payments;
  const { direction, amountMinor, currency } = latest;
  const kind = classifySeries(series);
  const isUsageBased = kind !== 'subscription' && hasVaryingAmount(series);
  const expectedAmountMinor = getExpectedAmount(series);
  const yearlyCostMinor = scaleAmount(
    isUsageBased ? expectedAmountMinor : amountMinor,
    YEARLY_PERIOD_COUNTS[frequency],
    interval,
  );
  const ledgerMinor = getLedgerAmount(latest, data.ledger.currency);
  const detectedStatus = hasLapsed(series, today) ? 'lapsed' : 'active';
  return {
    id,
    kind,
    direction,
    merchant: payments.find(({ merchant }) => merchant)?.merchant ?? '',
    categoryId: (payments.find(({ categoryId }) => categoryId !== 'other') ?? latest).categoryId,
    amountMinor,
    currency,
    frequency,
    interval,
    status: data.subscriptionDismissals.some((dismissal) => dismissal.id === id) ? 'dismissed' : detectedStatus,
    isPredictable: isPredictable(series, kind),
    hasVaryingAmount: hasVaryingAmount(series),
    expectedAmountMinor,
    previousAmountMinor: previous.amountMinor,
    hasPriceRise: direction === 'debit' && !isUsageBased && amountMinor > previous.amountMinor,
    yearlyCostMinor,
    yearlyLedgerMinor: ledgerMinor === undefined ? undefined : scaleAmount(yearlyCostMinor, ledgerMinor, amountMinor),
    nextChargeDate: getExpectedDate(series),
    charges: payments,
    ruleId: listRules(data).find((rule) => coversSeries(rule, series))?.id,
    isInPlan: isInPlan(data, series),
  };
}

/** Three monthly charges from one merchant are a subscription whatever their amounts. Other series need more evidence. */
function isEstablished(payment: RepeatingPayment): boolean {
  return (
    payment.isPredictable || (isMonthly(payment) && payment.merchant !== '' && payment.charges[0].type === 'expense')
  );
}

/**
 * Returns the income and payments that repeated in the last three years, of every status, ordered by their next date.
 * A series that consists only of a rule's payments is left out.
 */
export const detectRepeatingPayments = memoizeByPartition((data: AccountData, today: LocalDate): RepeatingPayment[] => {
  const paymentsByPayee = listPaymentsByPayee(data, today);
  const allSeries = [...paymentsByPayee].flatMap(([payeeKey, payments]) =>
    listSeries(payments)
      .filter((series) => series.payments.some(({ link }) => !link))
      .map((series, index) => {
        const [{ direction, merchant, currency }] = series.payments;
        // Stored dismissals refer to the id of a debit series.
        return { ...series, id: deriveId(direction === 'debit' ? getNameKey(merchant) : payeeKey, currency, index) };
      }),
  );
  return joinRenamedSeries(data, allSeries, paymentsByPayee)
    .map((series) => describeSeries(data, addRulePayments(data, series), today))
    .filter(isEstablished)
    .sort((first, second) => countDaysBetween(second.nextChargeDate, first.nextChargeDate));
});

/** Returns the subscriptions and the bills. */
export function detectRepeatingCharges(data: AccountData, today: LocalDate): RepeatingPayment[] {
  return detectRepeatingPayments(data, today).filter(({ direction }) => direction === 'debit');
}

export function detectSubscriptions(data: AccountData, today: LocalDate): RepeatingPayment[] {
  return detectRepeatingPayments(data, today).filter(({ kind }) => kind === 'subscription');
}
