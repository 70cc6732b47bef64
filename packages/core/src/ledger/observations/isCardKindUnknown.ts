import { memoizeByPartition, type Draft, type ParsedAlert, type Wallet } from '@safi/core/records';

import type { BankText } from './bankText';
import { isMadeFromTexts } from './isMadeFromTexts';
import { getMonthTexts, listTextPartitions, type BalanceData } from './walletTexts';

/** True for a movement that a debit card and a credit card report in the same words. */
export function fitsEitherCardKind({ type, isRefund, isBareDebit, isDebitCard, isCreditCard }: ParsedAlert): boolean {
  return (type === 'expense' || isRefund === true) && !isBareDebit && !isDebitCard && !isCreditCard;
}

const readMonth = memoizeByPartition((texts: readonly BankText[]) => ({
  hasAccountText: texts.some(({ capture: { parsed } }) => parsed !== undefined && !fitsEitherCardKind(parsed)),
  hasCardBalance: texts.some(({ capture, statedMinor }) => capture.parsed?.last4 && statedMinor !== undefined),
}));

/**
 * True for a bank wallet that was made from texts which all fit a credit card too. The balance in those texts may be
 * available credit, so it does not count until a text or the user says which it is.
 */
export function isCardKindUnknown(data: BalanceData, wallet: Draft<Wallet>): boolean {
  const { type, cardKind, last4 } = wallet;
  if (type !== 'bank' || cardKind !== undefined || last4.length === 0 || !isMadeFromTexts(data, wallet)) return false;
  let hasCardBalance = false;
  for (const partition of listTextPartitions(data, wallet)) {
    const month = readMonth(getMonthTexts(data, wallet, partition));
    if (month.hasAccountText) return false;
    hasCardBalance ||= month.hasCardBalance;
  }
  return hasCardBalance;
}
