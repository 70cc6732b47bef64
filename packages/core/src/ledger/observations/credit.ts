import type { Instant } from '@safi/core/calendar';
import { memoizeByPartition, type Draft, type Wallet } from '@safi/core/records';

import { sumBalanceChanges } from '../balanceChanges';
import { getAmountIn, type BankText } from './bankText';
import { getMonthTexts, listTextPartitions, type BalanceData } from './walletTexts';

/** What the figure in a wallet's texts measures. */
export type StatedKind = 'funds' | 'availableCredit' | 'debt';

/** Returns the limit in force at `instant`. The first limit also covers the time before it. */
export function getCreditLimit(
  { creditLimits = [] }: Pick<Wallet, 'creditLimits'>,
  instant: Instant = Infinity,
): number | undefined {
  return (creditLimits.findLast(({ startAt }) => startAt <= instant) ?? creditLimits[0])?.amountMinor;
}

/** The limit that a text states outranks the wallet's. */
export function getTextCreditLimit(wallet: Draft<Wallet>, { capture, occurredAt }: BankText): number | undefined {
  return getAmountIn(wallet, (capture.parsed ?? capture.notice)?.creditLimit) ?? getCreditLimit(wallet, occurredAt);
}

function namesCredit({ capture: { parsed, notice } }: BankText): boolean {
  const { isCreditCard = false, availableLimit, creditLimit } = parsed ?? notice ?? {};
  const statesLimit = (availableLimit ?? creditLimit) !== undefined && !parsed?.isDebitCard;
  return isCreditCard || statesLimit || notice?.kind === 'cardStatement';
}

const readCardEvidence = memoizeByPartition((texts: readonly BankText[]) => {
  function countSteps(sign: number): number {
    return texts.filter(({ statedMinor, changeMinor }, index) => {
      const previousMinor = texts[index - 1]?.statedMinor;
      return changeMinor && previousMinor !== undefined && statedMinor === previousMinor + sign * changeMinor;
    }).length;
  }
  return {
    isCredit: texts.some(namesCredit),
    isDebit: texts.some(({ capture }) => capture.parsed?.isDebitCard),
    firstStatedText: texts.find(({ statedMinor }) => statedMinor !== undefined),
    /** Positive when purchases mostly raise the stated figure, and negative when they lower it. */
    debtScore: countSteps(-1) - countSteps(1),
  };
});

function equalsRecordedBalance(data: BalanceData, wallet: Draft<Wallet>, text: BankText): boolean {
  const { id, openingBalanceMinor = 0, openingBalanceAt } = wallet;
  const changeMinor = sumBalanceChanges(data, id, { startAt: openingBalanceAt - 1, endAt: text.occurredAt });
  return text.statedMinor !== 0 && text.statedMinor === openingBalanceMinor + changeMinor;
}

/**
 * A card is a credit card unless evidence shows that it holds the user's money: its texts call it a debit card, it
 * opened with money on it, or the first balance of its first or last month equals the sum of its transactions.
 */
export function isCreditWallet(data: BalanceData, wallet: Draft<Wallet>): boolean {
  if (wallet.type !== 'card') return false;
  if (wallet.cardKind !== undefined) return wallet.cardKind === 'credit';
  const { openingBalanceMinor = 0 } = wallet;
  if (openingBalanceMinor < 0 || getCreditLimit(wallet) !== undefined) return true;
  const statedTexts: BankText[] = [];
  for (const partition of listTextPartitions(data, wallet)) {
    const { isCredit, isDebit, firstStatedText } = readCardEvidence(getMonthTexts(data, wallet, partition));
    if (isCredit || isDebit) return isCredit;
    if (firstStatedText) statedTexts.push(firstStatedText);
  }
  const outerTexts = [...statedTexts.slice(0, 1), ...statedTexts.slice(-1)];
  return openingBalanceMinor === 0 && !outerTexts.some((text) => equalsRecordedBalance(data, wallet, text));
}

/** One step alone can be a misread direction. */
const MIN_DEBT_SCORE = 2;
const MAX_EVIDENCE_TEXT_COUNT = 50;

/** A credit card's figure is its available credit, unless its purchases raise it. */
export function getStatedKind(data: BalanceData, wallet: Draft<Wallet>): StatedKind {
  if (!isCreditWallet(data, wallet)) return 'funds';
  let debtScore = 0;
  let textCount = 0;
  for (const partition of listTextPartitions(data, wallet)) {
    const texts = getMonthTexts(data, wallet, partition);
    debtScore += readCardEvidence(texts).debtScore;
    textCount += texts.length;
    if (Math.abs(debtScore) >= MIN_DEBT_SCORE || textCount >= MAX_EVIDENCE_TEXT_COUNT) break;
  }
  return debtScore >= MIN_DEBT_SCORE ? 'debt' : 'availableCredit';
}

/** Returns a credit card's latest text that states its available credit. */
export function findAvailableCreditText(data: BalanceData, wallet: Draft<Wallet>): BankText | undefined {
  if (getStatedKind(data, wallet) !== 'availableCredit') return undefined;
  for (const partition of listTextPartitions(data, wallet)) {
    const text = getMonthTexts(data, wallet, partition).findLast(({ statedMinor }) => statedMinor !== undefined);
    if (text) return text;
  }
  return undefined;
}
