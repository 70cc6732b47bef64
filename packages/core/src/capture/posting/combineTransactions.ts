import {
  buildTransaction,
  findWallet,
  getBalanceChange,
  getWalletAmount,
  isOwnMovement,
  rescaleSplits,
} from '@safi/core/ledger';
import { movementSchema, type AccountData, type Draft, type Movement, type Transaction } from '@safi/core/records';

import { hasEqualAmount } from '../matching/match';
import { hasExactTime, orderSides } from '../matching/transferSides';
import { isGenericType, type Posting } from './preparePosting';

const MOVEMENT_FIELDS = movementSchema.keyof().options;

/** Absent fields are present as undefined, so that spreading the result replaces a whole movement. */
export function pickMovement(source: Movement): Movement {
  return Object.fromEntries(MOVEMENT_FIELDS.map((field) => [field, source[field]])) as Movement;
}

export function isSameMovement(first: Movement, second: Movement): boolean {
  return MOVEMENT_FIELDS.every((field) => first[field] === second[field]);
}

/** Recomputes the local date and the converted amounts after a change of wallet, time or billed amount. */
export function rebuildTransaction(data: AccountData, transaction: Draft<Transaction>): Draft<Transaction> {
  const wallet = findWallet(data, transaction.walletId);
  if (!wallet) return transaction;
  return buildTransaction(data, {
    ...transaction,
    wallet,
    billedMinor: transaction.billedCurrency === wallet.currency ? transaction.billedMinor : undefined,
    counterpartWallet: findWallet(data, transaction.counterpartWalletId),
  });
}

function chooseBilledMinor(
  recorded: Draft<Transaction>,
  stated: Draft<Transaction>,
  { parsed }: Posting,
): number | undefined {
  if (stated.currency === recorded.currency) return parsed.billed ? stated.billedMinor : recorded.billedMinor;
  const isAlreadyEqual = getBalanceChange(stated, stated.walletId) === getBalanceChange(recorded, stated.walletId);
  return stated.currency === recorded.billedCurrency && !isAlreadyEqual ? stated.amountMinor : recorded.billedMinor;
}

/** Replaces the scheduled, held or roughly typed amount, wallet and date of `payment` with those that the bank states. */
export function confirmPayment(
  data: AccountData,
  payment: Draft<Transaction>,
  stated: Draft<Transaction>,
): Draft<Transaction> {
  const { walletId, amountMinor, currency, billedCurrency, billedMinor, feeMinor, fxRate, fxCurrency, occurredAt } =
    stated;
  const statedFields = {
    walletId,
    amountMinor,
    currency,
    billedCurrency,
    billedMinor,
    feeMinor,
    fxRate,
    fxCurrency,
    occurredAt,
  };
  return rebuildTransaction(data, {
    ...payment,
    ...statedFields,
    ...rescaleSplits(payment, amountMinor),
    counterpartAmountMinor: hasEqualAmount(payment, stated) ? payment.counterpartAmountMinor : undefined,
  });
}

/** Adds to `recorded` what another source states about the same side. A typed entry keeps its type. */
export function completeTransaction(
  data: AccountData,
  recorded: Draft<Transaction>,
  stated: Draft<Transaction>,
  posting: Posting,
): Draft<Transaction> {
  const isFromAlert = recorded.captureId !== undefined && recorded.source !== 'import';
  // A statement has the fee in the row or as a row of its own.
  const lacksFee = recorded.source !== 'import' && hasEqualAmount(recorded, stated);
  const canReclassify = recorded.captureId !== undefined && stated.source !== 'import' && !isOwnMovement(recorded);
  const { counterpartWalletId, counterpartAmountMinor, isOwnTransfer } = stated;
  const classification = {
    type: isGenericType(recorded.type) || isOwnMovement(stated) ? stated.type : recorded.type,
    isRefund: recorded.isRefund ?? stated.isRefund,
    counterpartWalletId,
    counterpartAmountMinor,
    isOwnTransfer,
  };
  return rebuildTransaction(data, {
    ...recorded,
    ...(canReclassify && classification),
    walletId: isFromAlert ? recorded.walletId : stated.walletId,
    occurredAt: hasExactTime(stated) && !isFromAlert ? stated.occurredAt : recorded.occurredAt,
    billedMinor: recorded.isBilledByUser ? recorded.billedMinor : chooseBilledMinor(recorded, stated, posting),
    feeMinor: recorded.feeMinor ?? (lacksFee ? stated.feeMinor : undefined),
    merchant: recorded.merchant ?? stated.merchant,
  });
}

/** Returns `recorded` as one movement from the debited wallet to the credited one. */
export function joinSides(
  data: AccountData,
  recorded: Draft<Transaction>,
  stated: Draft<Transaction>,
): Draft<Transaction> {
  const [debit, credit] = orderSides(recorded, stated);
  const creditedMinor = getWalletAmount(credit) === undefined ? undefined : getBalanceChange(credit, credit.walletId);
  // A transaction has one fee, so the part of the debit that never arrived moves out of the amount and into it.
  const isSingleCurrency =
    debit.currency === credit.currency && debit.billedCurrency === undefined && credit.billedCurrency === undefined;
  const amountMinor = isSingleCurrency
    ? Math.min(debit.amountMinor, Math.max(1, creditedMinor ?? 0))
    : debit.amountMinor;
  const feeMinor = (debit.feeMinor ?? 0) + debit.amountMinor - amountMinor;
  return rebuildTransaction(data, {
    ...recorded,
    ...pickMovement(debit),
    type: [debit.type, credit.type].find((type) => type === 'topup' || type === 'atm') ?? 'transfer',
    amountMinor,
    feeMinor: feeMinor > 0 ? feeMinor : undefined,
    occurredAt:
      recorded.captureId === undefined && recorded.counterpartWalletId ? recorded.occurredAt : debit.occurredAt,
    counterpartWalletId: credit.walletId,
    counterpartAmountMinor: creditedMinor && Math.max(0, creditedMinor),
    isOwnTransfer: undefined,
    inferredWalletId: undefined,
    // A transfer between own wallets pays no bill.
    link: recorded.link?.kind === 'rule' && !recorded.counterpartWalletId ? undefined : recorded.link,
  });
}

/** A refund takes the category of its purchase. The reversal of an own movement returns the money and is no refund. */
export function linkRefund(
  data: AccountData,
  refund: Draft<Transaction>,
  purchase: Draft<Transaction>,
): Draft<Transaction> {
  const { id: refundOfId, categoryId, isExcludedFromBudget, counterpartWalletId } = purchase;
  const linkedRefund = {
    ...refund,
    type: 'income' as const,
    isRefund: true,
    refundOfId,
    categoryId,
    shares: purchase.shares,
    isExcludedFromBudget,
  };
  if (!isOwnMovement(purchase)) return linkedRefund;
  return rebuildTransaction(data, {
    ...linkedRefund,
    type: 'transfer',
    isOwnTransfer: true,
    counterpartWalletId: counterpartWalletId === refund.walletId ? undefined : counterpartWalletId,
  });
}
