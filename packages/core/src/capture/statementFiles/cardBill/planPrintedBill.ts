import type { Instant } from '@safi/core/calendar';
import { formatDecimal, type Money } from '@safi/core/money';
import type { Capture, Draft, RecordChange, Wallet } from '@safi/core/records';

import type { PrintedBill } from '../statement';

/** Stores an imported bill as a statement text is stored, so that both give the card's bill in the same way. */
export function planPrintedBill(
  { totalMinor, minimumMinor, creditLimitMinor, dueDate }: PrintedBill,
  { wallet, importId, closedAt }: { wallet: Wallet; importId: string; closedAt: Instant },
): RecordChange {
  const { currency } = wallet;
  const toMoney = (amountMinor: number | undefined): Money | undefined =>
    amountMinor === undefined ? undefined : { amountMinor, currency };
  const record: Draft<Capture> = {
    id: `${importId}_bill`,
    channel: 'import',
    sender: '',
    rawText: `${formatDecimal(totalMinor ?? minimumMinor ?? 0, currency)} ${currency} ${dueDate}`,
    receivedAt: closedAt,
    importId,
    walletId: wallet.id,
    state: 'informational',
    notice: {
      kind: 'cardStatement',
      isCreditCard: true,
      total: toMoney(totalMinor),
      minimum: toMoney(minimumMinor),
      creditLimit: toMoney(creditLimitMinor),
      dueDate,
    },
    confidence: 1,
    countsTowardQuota: false,
  };
  return { collection: 'captures', record };
}
