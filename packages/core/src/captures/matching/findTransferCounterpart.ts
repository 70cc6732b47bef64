import { DAY_MS, MINUTE_MS } from '../../calendar';
import { findWallet } from '../../ledger';
import type { Draft, Transaction } from '../../records';
import type { Batch } from '../batch/batch';
import { listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { hasNameConflict, includesName } from '../names/compareNames';
import { getGapMs, hasEqualAmount, hasSameReference, selectBestMatch, type TransactionMatch } from './match';
import { canBeOwnTransferSide, findSharedInstant, isConfirmedMovement, namesUser } from './transferSides';

const PAIR_WINDOW_MS = 10 * MINUTE_MS;
/** A card repayment pairs within this window. Any other pair is only suggested. */
export const LATE_PAIR_WINDOW_MS = 3 * DAY_MS;

/** A side may already name the wallet of `otherSide`, as long as no capture of that wallet has confirmed it. */
function isOpenSide(batch: Batch, side: Draft<Transaction>, otherSide: Draft<Transaction>): boolean {
  const { counterpartWalletId, captureId, link, splits, installmentPlanId, isRefund, type, categoryId } = side;
  if (link || splits || installmentPlanId || isRefund || type === 'adjustment' || categoryId === 'salary') return false;
  if (counterpartWalletId === undefined) return true;
  return counterpartWalletId === otherSide.walletId && captureId !== undefined && !isConfirmedMovement(batch, side);
}

/** Returns the transactions of an equal amount and the opposite direction in other wallets, within three days. */
export function listOppositeSides(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates = batch.transactions.listByKeys(
    listTransactionAmounts(stated),
    getRangeAround(stated.occurredAt, LATE_PAIR_WINDOW_MS),
  ),
): Draft<Transaction>[] {
  return candidates.filter(
    (candidate) =>
      candidate.direction !== stated.direction &&
      candidate.walletId !== stated.walletId &&
      getGapMs(stated, candidate) <= LATE_PAIR_WINDOW_MS &&
      hasEqualAmount(stated, candidate) &&
      isOpenSide(batch, stated, candidate) &&
      isOpenSide(batch, candidate, stated) &&
      findSharedInstant(batch.data, [stated, candidate]) !== undefined,
  );
}

function isCertainPair(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  // A typed entry stays what the user meant it to be.
  if (debit.captureId === undefined || credit.captureId === undefined) return false;
  if (debit.counterpartWalletId !== undefined || credit.counterpartWalletId !== undefined) return true;
  const isCardCredited = findWallet(batch.data, credit.walletId)?.type === 'card';
  const [isRepaymentSent, isRepaymentReceived] = [debit, credit].map(
    ({ captureId }) => batch.captures.findById(captureId)?.parsed?.isCardRepayment,
  );
  if (isRepaymentReceived || isRepaymentSent) return isRepaymentReceived === true || isCardCredited;
  // A statement row has no time of day.
  return debit.source !== 'import' && credit.source !== 'import' && getGapMs(debit, credit) <= PAIR_WINDOW_MS;
}

/** The bank may spell the user's own name in another script, or state a transfer as a bare debit. */
function isPlausiblePair(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  const isPurchase = debit.type === 'expense' && (debit.merchant !== undefined || debit.captureId === undefined);
  if (isPurchase) return false;
  if (includesName(debit.merchant, credit.merchant) || includesName(credit.merchant, debit.merchant)) return true;
  if (getGapMs(debit, credit) > PAIR_WINDOW_MS) return false;
  return !hasNameConflict(debit.merchant, credit.merchant) || namesUser(batch, debit) || namesUser(batch, credit);
}

function matchSides(
  batch: Batch,
  stated: Draft<Transaction>,
  transaction: Draft<Transaction>,
): TransactionMatch | undefined {
  if ([stated, transaction].some(({ captureId }) => batch.captures.findById(captureId)?.isMatchRejected))
    return undefined;
  const [debit, credit] = stated.direction === 'debit' ? [stated, transaction] : [transaction, stated];
  // With one reference on both sides, the person that they name is the user.
  const isOneTransfer = debit.type === 'transfer' && hasSameReference(debit, credit);
  if (isOneTransfer || (canBeOwnTransferSide(batch, debit, credit) && canBeOwnTransferSide(batch, credit, debit))) {
    return { kind: 'counterpart', isCertain: isCertainPair(batch, debit, credit), transaction };
  }
  return isPlausiblePair(batch, debit, credit) ? { kind: 'counterpart', isCertain: false, transaction } : undefined;
}

/** Returns the other side of an own transfer, top-up or card repayment. `candidates` defaults to the ledger. */
export function findTransferCounterpart(
  batch: Batch,
  stated: Draft<Transaction>,
  candidates?: Draft<Transaction>[],
): TransactionMatch | undefined {
  const matches = listOppositeSides(batch, stated, candidates).map((candidate) => matchSides(batch, stated, candidate));
  return selectBestMatch(matches, (candidate) => getGapMs(stated, candidate));
}
