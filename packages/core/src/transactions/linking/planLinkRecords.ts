import type { Instant } from '@safi/core/calendar';
import { buildLinkedRefund, planJoinTransactions } from '@safi/core/capture';
import { getMovementKind, getWalletAmount } from '@safi/core/ledger';
import { canSettleOccurrence, getLinkKey } from '@safi/core/plans';
import type { AccountData, RecordChange, Transaction } from '@safi/core/records';

import { canChangeTransaction, getChangeableTransaction, getRefundSplits } from '../editing/planUpdateTransaction';
import { exceedsUnrefundedAmount } from '../refunds';

const RECORD_LINK_KINDS = ['samePayment', 'transfer', 'refund'] as const;
export type RecordLinkKind = (typeof RECORD_LINK_KINDS)[number];

interface RecordLink {
  kind: RecordLinkKind;
  transactionId: string;
  otherId: string;
}

interface LinkCondition {
  acceptsSide: (transaction: Transaction) => boolean;
  /** For opposite directions, `first` is the debit. */
  acceptsPair: (data: AccountData, first: Transaction, second: Transaction) => boolean;
}

/** Compares the stated amounts if they share a currency, else those of the wallets if these do. */
function exceedsDebit(credit: Transaction, debit: Transaction): boolean {
  if (credit.currency === debit.currency) return credit.amountMinor > debit.amountMinor;
  const isSameWalletCurrency = (credit.billedCurrency ?? credit.currency) === (debit.billedCurrency ?? debit.currency);
  return isSameWalletCurrency && (getWalletAmount(credit) ?? 0) > (getWalletAmount(debit) ?? Infinity);
}

const LINK_CONDITIONS: Record<RecordLinkKind, LinkCondition> = {
  samePayment: {
    acceptsSide: ({ type, installmentPlanId }) => type !== 'adjustment' && installmentPlanId === undefined,
    acceptsPair: (_data, first, second) =>
      !first.link || !second.link || getLinkKey(first.link) === getLinkKey(second.link),
  },
  transfer: {
    acceptsSide: (transaction) => canSettleOccurrence(transaction) && transaction.counterpartWalletId === undefined,
    acceptsPair: (_data, debit, credit) => debit.walletId !== credit.walletId && !exceedsDebit(credit, debit),
  },
  refund: {
    acceptsSide: (transaction) =>
      getMovementKind(transaction) !== 'neutral' &&
      (transaction.direction === 'debit' || (!transaction.link && transaction.refundOfId === undefined)),
    acceptsPair: (data, purchase, credit) => !exceedsUnrefundedAmount(data, credit, purchase),
  },
};

/** Returns the kinds of link that `transaction` can be one side of. */
export function listRecordLinkKinds(transaction: Transaction): RecordLinkKind[] {
  return RECORD_LINK_KINDS.filter((kind) => LINK_CONDITIONS[kind].acceptsSide(transaction));
}

export function canLinkRecords(
  data: AccountData,
  kind: RecordLinkKind,
  first: Transaction,
  second: Transaction,
): boolean {
  const { acceptsSide, acceptsPair } = LINK_CONDITIONS[kind];
  const hasRequiredDirections = (first.direction === second.direction) === (kind === 'samePayment');
  if (first.id === second.id || !hasRequiredDirections) return false;
  if (![first, second].every((side) => canChangeTransaction(data, side) && acceptsSide(side))) return false;
  return first.direction === 'debit' ? acceptsPair(data, first, second) : acceptsPair(data, second, first);
}

/** Links two transactions of any age, on the user's word. Throws when they cannot take a link of `kind`. */
export function planLinkRecords(
  data: AccountData,
  { kind, transactionId, otherId }: RecordLink,
  now: Instant,
): RecordChange[] {
  const first = getChangeableTransaction(data, transactionId);
  const second = getChangeableTransaction(data, otherId);
  if (!canLinkRecords(data, kind, first, second))
    throw new RangeError(
      `transactionId "${transactionId}" and otherId "${otherId}" cannot take a link of kind "${kind}"`,
    );
  if (kind !== 'refund') return planJoinTransactions(data, first, second, now);
  const [purchase, refund] = first.direction === 'debit' ? [first, second] : [second, first];
  return [
    {
      collection: 'transactions',
      record: { ...buildLinkedRefund(data, refund, purchase), splits: getRefundSplits(refund, purchase) },
    },
  ];
}
