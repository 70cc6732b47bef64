import { addDays, addMonths, getLocalDate, type DateRange } from '@safi/core/calendar';
import { findWallet, getTransactionsInRange, sumTransactionEffects } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type RecordChange, type Transaction } from '@safi/core/records';

/** The transaction that represents what the user spent in their first month before joining. */
export const PRIOR_SPENDING_ID = 'priorSpending';

/** A history counts as reaching the sign-up when its last record is at most this much older. */
const MAX_HISTORY_AGE_DAY_COUNT = 7;

/** Another card's history shows only a part of the user's spending. */
function isCoveredByHistory(
  data: AccountData,
  estimate: Transaction,
  transactions: readonly Transaction[],
  { startDate, endDate }: DateRange,
): boolean {
  const minLastDate = addDays(endDate, -MAX_HISTORY_AGE_DAY_COUNT);
  const dates = transactions
    .filter(({ captureId, source }) => captureId !== undefined || source === 'import')
    .filter(({ walletId }) => walletId === estimate.walletId || findWallet(data, walletId)?.type !== 'card')
    .map(({ localDate }) => localDate);
  return dates.some((date) => date <= startDate) && dates.some((date) => date > startDate && date >= minLastDate);
}

/**
 * Lowers the typed "Spent so far" by the spending that the ledger has for the same days, and deletes it once nothing
 * is left or a bank's history covers those days. Pass `deletedEstimate` to restore it when those records are removed.
 */
export function planPriorSpending(data: AccountData, deletedEstimate?: Transaction): RecordChange[] {
  const estimate = deletedEstimate ?? findInPartitions(data.transactions, PRIOR_SPENDING_ID);
  if (!estimate || estimate.splits || (estimate.deleted && !estimate.isFullyItemized)) return [];
  const signedUpAt = data.profile.createdAt;
  const range = { startDate: estimate.localDate, endDate: getLocalDate(signedUpAt, data.ledger.timeZone) };
  const transactions = getTransactionsInRange(data, { ...range, startDate: addMonths(range.startDate, -1) }).filter(
    ({ id, occurredAt }) => id !== PRIOR_SPENDING_ID && occurredAt < signedUpAt,
  );
  const transactionsInRange = transactions.filter(({ localDate }) => localDate >= range.startDate);
  const itemizedMinor = Math.max(0, sumTransactionEffects(transactionsInRange, estimate.currency).spentMinor);
  const amountMinor = estimate.amountMinor + (estimate.itemizedMinor ?? 0) - itemizedMinor;

  const isFullyItemized = amountMinor <= 0 || isCoveredByHistory(data, estimate, transactions, range);
  const isUpToDate = isFullyItemized ? estimate.deleted : !estimate.deleted && amountMinor === estimate.amountMinor;
  if (isUpToDate) return [];
  const record = isFullyItemized
    ? { ...estimate, isFullyItemized, deleted: true }
    : { ...estimate, amountMinor, itemizedMinor, isFullyItemized, deleted: false };
  // A generated change cannot restore a deleted record.
  return [{ collection: 'transactions', record, isGenerated: !estimate.deleted }];
}
