import { findWallet } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { hasNameConflict, includesName } from '../names/compareNames';
import { isSamePerson } from '../names/isSamePerson';
import { listOppositeSides, PAIR_WINDOW_MS } from './listOppositeSides';
import { getGapMs, hasSameReference, selectBestMatch, type TransactionMatch } from './match';
import { canBeOwnTransferSide, isStatedRepayment, namesUser, orderSides } from './transferSides';

function isCertainPair(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  // A typed entry stays what the user meant it to be.
  if (debit.captureId === undefined || credit.captureId === undefined) return false;
  if (debit.counterpartWalletId !== undefined || credit.counterpartWalletId !== undefined) return true;
  const isCardCredited = findWallet(batch.data, credit.walletId)?.type === 'card';
  if (isStatedRepayment(batch, credit)) return true;
  if (isStatedRepayment(batch, debit)) return isCardCredited;
  // A statement row has no time of day.
  return debit.source !== 'import' && credit.source !== 'import' && getGapMs(debit, credit) <= PAIR_WINDOW_MS;
}

function canBeOwnTransfer(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  const isOwnDebit = canBeOwnTransferSide(batch, debit, credit);
  const isOwnCredit = canBeOwnTransferSide(batch, credit, debit);
  if (debit.type !== 'transfer' || !hasSameReference(debit, credit)) return isOwnDebit && isOwnCredit;
  // With one reference, a single named person is the user. Two people can both quote a flat or an invoice number.
  const namesOnePerson =
    !hasNameConflict(debit.merchant, credit.merchant) || isSamePerson(debit.merchant, credit.merchant);
  return isOwnDebit || isOwnCredit || namesOnePerson;
}

/** The bank may spell the user's own name in another script, or state a transfer as a bare debit. */
function isPlausiblePair(batch: Batch, debit: Draft<Transaction>, credit: Draft<Transaction>): boolean {
  const isPurchase = debit.type === 'expense' && (debit.merchant !== undefined || debit.captureId === undefined);
  if (isPurchase) return false;
  if (includesName(debit.merchant, credit.merchant) || includesName(credit.merchant, debit.merchant)) return true;
  if (isSamePerson(debit.merchant, credit.merchant)) return true;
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
  const [debit, credit] = orderSides(stated, transaction);
  if (canBeOwnTransfer(batch, debit, credit)) {
    return { kind: 'counterpart', verdict: isCertainPair(batch, debit, credit) ? 'same' : 'ask', transaction };
  }
  return isPlausiblePair(batch, debit, credit) ? { kind: 'counterpart', verdict: 'ask', transaction } : undefined;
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
