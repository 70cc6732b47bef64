import { addDays, type LocalDate } from '@safi/core/calendar';
import { splitIntoTokens } from '@safi/core/language';
import { getTransactionsInRange } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';

import { omitGenericBillWords } from '../schedule/billNames';
import { addPeriods } from './cadences';
import { isNearAmount, MAX_PRICE_CHANGE_RATIO } from './listSeries';
import { canRepeat, getPayeeKey, type PaymentsByPayee } from './payees';
import { getOldestPayment, type Series, type SeriesPayments } from './series';

const MIN_SHARED_WORD_LENGTH = 4;

function listPayeeWords({ merchant = '' }: Transaction): string[] {
  return splitIntoTokens(omitGenericBillWords(merchant)).filter(({ length }) => length >= MIN_SHARED_WORD_LENGTH);
}

function hasCategoryConflict(first: Transaction, second: Transaction): boolean {
  const categoryIds = [first.categoryId, second.categoryId];
  return (
    first.categoryId !== second.categoryId && !categoryIds.includes('other') && !categoryIds.includes('otherIncome')
  );
}

/** Takes two of three signs: the same amount, a shared word, and another source, since each words a payee its own way. */
function isSamePayee(earlier: Transaction, later: Transaction): boolean {
  if (later.direction !== earlier.direction || later.currency !== earlier.currency) return false;
  if (!isNearAmount(later, earlier, MAX_PRICE_CHANGE_RATIO) || hasCategoryConflict(earlier, later)) return false;
  const signs = [
    later.amountMinor === earlier.amountMinor,
    later.source !== earlier.source,
    listPayeeWords(later).some((word) => listPayeeWords(earlier).includes(word)),
  ];
  return signs.filter(Boolean).length >= 2;
}

function findRenamedPayment(
  data: AccountData,
  series: Series,
  paymentsByPayee: PaymentsByPayee,
): Transaction | undefined {
  const [latest] = series.payments;
  const { toleranceDayCount } = series.cadence;
  const dueDate: LocalDate = addPeriods(latest.localDate, series.cadence, 1);
  const range = { startDate: addDays(dueDate, -toleranceDayCount), endDate: addDays(dueDate, toleranceDayCount) };

  function isContinuation(payment: Transaction): boolean {
    const payeeKey = getPayeeKey(payment);
    // The second payment under the new name: two are too few to be a series of their own.
    if (payeeKey === getPayeeKey(latest)) return payment.amountMinor === latest.amountMinor;
    const firstPayment = paymentsByPayee.get(payeeKey)?.at(-1);
    return (firstPayment === payment || payment.merchant === undefined) && isSamePayee(latest, payment);
  }

  return getTransactionsInRange(data, range).find(
    (payment) => isNearAmount(payment, latest, MAX_PRICE_CHANGE_RATIO) && canRepeat(payment) && isContinuation(payment),
  );
}

/** Continues each series whose payee changed its name, as when the rent arrives by push instead of by statement. */
export function joinRenamedSeries<Value extends Series>(
  data: AccountData,
  allSeries: readonly Value[],
  paymentsByPayee: PaymentsByPayee,
): Value[] {
  const seriesByPayment = new Map(allSeries.flatMap((series) => series.payments.map((payment) => [payment, series])));
  const unusedSeries = new Set(
    [...allSeries].sort((first, second) => first.payments[0].occurredAt - second.payments[0].occurredAt),
  );

  function extendSeries(series: Value): Value {
    const payment = findRenamedPayment(data, series, paymentsByPayee);
    if (!payment) return series;
    const nextSeries = seriesByPayment.get(payment);
    if (nextSeries && (getOldestPayment(nextSeries.payments) !== payment || !unusedSeries.delete(nextSeries)))
      return series;
    const payments = [...(nextSeries?.payments ?? [payment]), ...series.payments] as SeriesPayments;
    return extendSeries({ ...series, payments });
  }

  return [...unusedSeries].flatMap((series) => (unusedSeries.delete(series) ? [extendSeries(series)] : []));
}
