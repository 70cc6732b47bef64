import { findWallet, getDebitedPrincipal } from '@safi/core/ledger';
import { listInstallmentProgress, type Installment } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';

import { getMoneyValuation, type Cutoff } from '../valuation';
import type { Holding } from './holding';

function isPaidAt({ isPaid, payment }: Installment, { instant }: Cutoff): boolean {
  return payment ? payment.occurredAt <= instant : isPaid;
}

/** Returns `owedMinor` less the part of the converted `purchase` that its wallet's balance already includes. */
export function subtractDebitedPrincipal(
  data: AccountData,
  owedMinor: number,
  purchase: Transaction | undefined,
  { instant }: Cutoff,
): number {
  const wallet = findWallet(data, purchase?.walletId);
  if (!purchase || !wallet || owedMinor <= 0) return owedMinor;
  return Math.max(0, owedMinor - getDebitedPrincipal(data, wallet, purchase, instant));
}

/** Returns what each plan owed at `cutoff`. A foreign plan needs Pro, like the wallet whose debit it replaces. */
export function listInstallmentHoldings(data: AccountData, cutoff: Cutoff): Holding[] {
  return listInstallmentProgress(data).flatMap(({ plan, purchase, status, installments, totalMinor }) => {
    if (status === 'cancelled' || (purchase && purchase.occurredAt > cutoff.instant)) return [];
    const paidInstallments = installments.filter((installment) => isPaidAt(installment, cutoff));
    const unpaidMinor = totalMinor - sumBy(paidInstallments, ({ amountMinor }) => amountMinor);
    const owedMinor = subtractDebitedPrincipal(data, unpaidMinor, purchase, cutoff);
    if (owedMinor <= 0 || paidInstallments.length === installments.length) return [];
    const { name, currency } = plan;
    const valuation = getMoneyValuation(data, { amountMinor: -owedMinor, currency }, cutoff.date);
    return { ...valuation, name, requiresPro: currency !== data.ledger.currency };
  });
}
