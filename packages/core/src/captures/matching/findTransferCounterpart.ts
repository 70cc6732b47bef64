import { DAY_MS, MINUTE_MS } from '../../calendar';
import { findWallet } from '../../ledger';
import type { Draft, Transaction } from '../../records';
import type { Batch } from '../batch/batch';
import { listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { hasNameConflict } from '../names';
import { getGapMs, hasEqualAmount, selectBestMatch, type TransactionMatch } from './match';
import { canBeOwnTransferSide, findSharedInstant } from './transferSides';

const PAIR_WINDOW_MS = 10 * MINUTE_MS;
/** A card repayment pairs within this window. Any other pair is only suggested. */
export const LATE_PAIR_WINDOW_MS = 3 * DAY_MS;

function isUnpairedSide(batch: Batch, side: Draft<Transaction>): boolean {
  const { counterpartWalletId, link, splits, installmentPlanId, isRefund, type, categoryId } = side;
  if (counterpartWalletId || link || splits || installmentPlanId || isRefund) return false;
  return type !== 'adjustment' && categoryId !== 'salary' && !batch.captures.findById(side.captureId)?.isMatchRejected;
}

function isCertainPair(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  const isCardCredited = findWallet(batch.data, credit.walletId)?.type === 'card';
  const [isRepaymentSent, isRepaymentReceived] = [debit, credit].map(
    ({ captureId }) => batch.captures.findById(captureId)?.parsed?.isCardRepayment,
  );
  if (isRepaymentReceived || isRepaymentSent) return isRepaymentReceived === true || isCardCredited;
  // A statement row has no time of day, and a typed entry is what the user meant it to be.
  const areBothAlerts = [debit, credit].every(
    ({ captureId, source }) => captureId !== undefined && source !== 'import',
  );
  return areBothAlerts && getGapMs(debit, credit) <= PAIR_WINDOW_MS;
}

/** The bank may spell the user's own name in another script, or state a transfer as a bare debit. */
function isPlausiblePair(debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  const isPurchase = debit.type === 'expense' && (debit.merchant !== undefined || debit.captureId === undefined);
  return !isPurchase && getGapMs(debit, credit) <= PAIR_WINDOW_MS && !hasNameConflict(debit.merchant, credit.merchant);
}

function matchSides(
  batch: Batch,
  stated: Draft<Transaction>,
  transaction: Draft<Transaction>,
): TransactionMatch | undefined {
  if (stated.direction === transaction.direction || stated.walletId === transaction.walletId) return undefined;
  if (!hasEqualAmount(stated, transaction)) return undefined;
  if (!isUnpairedSide(batch, stated) || !isUnpairedSide(batch, transaction)) return undefined;
  if (findSharedInstant(batch.data, [stated, transaction]) === undefined) return undefined;

  const [debit, credit] = stated.direction === 'debit' ? [stated, transaction] : [transaction, stated];
  if (canBeOwnTransferSide(batch, debit, credit) && canBeOwnTransferSide(batch, credit, debit)) {
    return { kind: 'counterpart', isCertain: isCertainPair(batch, debit, credit), transaction };
  }
  return isPlausiblePair(debit, credit) ? { kind: 'counterpart', isCertain: false, transaction } : undefined;
}

/** Returns the other side of an own transfer, top-up or card repayment. `candidates` defaults to the ledger. */
export function findTransferCounterpart(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates = batch.transactions.listByKeys(
    listTransactionAmounts(stated),
    getRangeAround(stated.occurredAt, LATE_PAIR_WINDOW_MS),
  ),
): TransactionMatch | undefined {
  const matches = candidates
    .filter((candidate) => getGapMs(stated, candidate) <= LATE_PAIR_WINDOW_MS)
    .map((candidate) => matchSides(batch, stated, candidate));
  return selectBestMatch(matches, (candidate) => getGapMs(stated, candidate));
}
