import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  getAmountIn,
  getBalanceChange,
  getOccurredAt,
  indexByTransaction,
  isOwnMovement,
  listBankTexts,
  listTextPartitions,
  listWalletTransactions,
} from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

/** The longest time between a repayment leaving its account and reaching the card. */
const MAX_CLEARING_MS = 7 * DAY_MS;

/** A refund or cashback is no repayment: most banks credit it to the next statement. */
export function isRepayment(transaction: Transaction, cardId: string): boolean {
  const isTransfer = isOwnMovement(transaction) || transaction.type === 'transfer';
  return isTransfer && !transaction.isRefund && getBalanceChange(transaction, cardId) > 0;
}

/** A repayment takes the time of the card's own text, where it has one. */
function listRecordedAmounts(data: AccountData, card: Wallet, startAt: Instant): number[] {
  const interval = { startAt: startAt - MAX_CLEARING_MS, endAt: Infinity };
  const textByTransactionId = indexByTransaction(listBankTexts(data, card, interval.startAt));
  return listWalletTransactions(data, card.id, interval)
    .filter((transaction) => isRepayment(transaction, card.id))
    .filter((transaction) => (textByTransactionId.get(transaction.id) ?? transaction).occurredAt > startAt)
    .map((transaction) => getBalanceChange(transaction, card.id));
}

const listWaitingRepayments = memoizeByPartition(({ records }: MonthPartition<Capture>) =>
  records.filter(
    ({ state, parsed, isSenderUnconfirmed }) => state === 'pending' && parsed?.isCardRepayment && !isSenderUnconfirmed,
  ),
);

function listWaitingAmounts(data: AccountData, card: Wallet, startAt: Instant): number[] {
  return listTextPartitions(data, card, startAt)
    .flatMap((partition) => listWaitingRepayments(partition))
    .filter(({ walletId, parsed }) => walletId === card.id || card.last4.includes(parsed?.counterpartLast4 ?? ''))
    .filter((capture) => getOccurredAt(capture, data.ledger.timeZone) > startAt)
    .flatMap(({ parsed }) => getAmountIn(card, parsed) ?? []);
}

/**
 * Returns what was repaid to `card` after `startAt`, in its currency. A text that waits in Review counts too, unless
 * another repayment has its amount: the two may be one payment.
 */
export function sumRepayments(data: AccountData, card: Wallet, startAt: Instant): number {
  const recordedAmounts = listRecordedAmounts(data, card, startAt);
  const waitingAmounts = listWaitingAmounts(data, card, startAt).filter((amount) => !recordedAmounts.includes(amount));
  return sumBy([...recordedAmounts, ...new Set(waitingAmounts)], (amountMinor) => amountMinor);
}

/** Returns the wallet from which `card` was last repaid. */
export function findRepaymentWalletId(data: AccountData, card: Wallet): string | undefined {
  const [latest] = listWalletTransactions(data, card.id, { startAt: -Infinity, endAt: Infinity })
    .filter((transaction) => transaction.counterpartWalletId !== undefined && isRepayment(transaction, card.id))
    .sort((first, second) => second.occurredAt - first.occurredAt);
  return latest?.walletId === card.id ? latest.counterpartWalletId : latest?.walletId;
}
