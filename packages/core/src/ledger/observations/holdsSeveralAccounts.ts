import { sumBy } from '@safi/core/primitives';
import { memoizeByPartition, type Draft, type Wallet } from '@safi/core/records';

import type { BankText } from './bankText';
import { continuesBalance } from './orderBankTexts';
import { getMonthTexts, listTextPartitions, type BalanceData } from './walletTexts';

const EVIDENCE_MONTH_COUNT = 3;
/** One step alone can come from two texts whose stated times are out of order. */
const MIN_SEPARATE_STEP_COUNT = 2;

/** Counts the texts that continue the balance last stated for their own digits, past a balance stated for other digits. */
const countSeparateSteps = memoizeByPartition((texts: readonly BankText[]) => {
  const balanceByLast4 = new Map<string, number>();
  let previousMinor: number | undefined;
  let stepCount = 0;
  for (const text of texts) {
    const last4 = text.capture.parsed?.last4;
    if (text.statedMinor === undefined || last4 === undefined) continue;
    if (continuesBalance(text, balanceByLast4.get(last4)) && !continuesBalance(text, previousMinor)) stepCount += 1;
    // Digits whose text continues the previous balance share that account, as a debit card does.
    if (continuesBalance(text, previousMinor)) {
      for (const [digits, balanceMinor] of balanceByLast4)
        if (balanceMinor === previousMinor) balanceByLast4.set(digits, text.statedMinor);
    }
    balanceByLast4.set(last4, text.statedMinor);
    previousMinor = text.statedMinor;
  }
  return stepCount;
});

/** True when recent texts show that the wallet's digits belong to several accounts, so that no text states its balance. */
export function holdsSeveralAccounts(data: BalanceData, wallet: Draft<Wallet>): boolean {
  if (wallet.last4.length < 2) return false;
  const partitions = listTextPartitions(data, wallet).slice(0, EVIDENCE_MONTH_COUNT);
  const stepCount = sumBy(partitions, (partition) => countSeparateSteps(getMonthTexts(data, wallet, partition)));
  return stepCount >= MIN_SEPARATE_STEP_COUNT;
}
